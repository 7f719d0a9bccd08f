import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import { MapBackdrop } from '../../../shared/components/MapBackdrop';
import { applyOpacity, colors, radii } from '../../../shared/constants/theme';
import type { LatLon } from '../../../shared/types/geo';
import { computeOffset } from '../utils/localPlane';

const SIZE = 84;
const DRAWING_SIZE = 58;
const MAX_MARKED_VERTEX_COUNT = 12;

function fitVertices(vertices: LatLon[]): { x: number; y: number }[] {
  const offsets = vertices.map(vertex => computeOffset(vertices[0] ?? vertex, vertex));
  const eastsM = offsets.map(offset => offset.eastM);
  const northsM = offsets.map(offset => offset.northM);
  const [west, east, south, north] = [
    Math.min(...eastsM),
    Math.max(...eastsM),
    Math.min(...northsM),
    Math.max(...northsM),
  ];
  const scale = DRAWING_SIZE / Math.max(east - west, north - south, Number.EPSILON);
  return offsets.map(({ eastM, northM }) => ({
    x: SIZE / 2 + (eastM - (west + east) / 2) * scale,
    y: SIZE / 2 - (northM - (south + north) / 2) * scale,
  }));
}

export function ShapeThumbnail({ vertices }: { vertices: LatLon[] }) {
  const points = fitVertices(vertices);
  return (
    <View aria-hidden style={styles.frame}>
      <MapBackdrop />
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Polygon
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill={applyOpacity(colors.tintMeasure, 0.22)}
          stroke={colors.tintMeasure}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {points.length <= MAX_MARKED_VERTEX_COUNT &&
          points.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={2.5} fill={colors.text} />
          ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, borderRadius: radii.inset, overflow: 'hidden' },
});
