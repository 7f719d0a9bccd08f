import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { mapColors } from '../constants/theme';

const COLUMN_EDGES = [-60, -8, 48, 92, 156, 204, 262, 308, 366, 420, 470];
const ROW_EDGES = [-60, -14, 38, 96, 140, 198, 248, 304, 352, 412, 470];
const STREET_MARGIN = 6;
const MAJOR_ROADS = 'M-40 176H96Q150 176 176 136L300-40M-40 250Q60 300 130 440M180 352H460';

function buildRectPath(left: number, top: number, right: number, bottom: number): string {
  return `M${left} ${top}H${right}V${bottom}H${left}Z`;
}

/** A block is a park, or two buildings whose proportions vary with its position. */
function buildBlockPaths(): { buildings: string; parks: string } {
  const paths = { buildings: '', parks: '' };
  COLUMN_EDGES.slice(1).forEach((columnEdge, column) => {
    ROW_EDGES.slice(1).forEach((rowEdge, row) => {
      const left = (COLUMN_EDGES[column] ?? 0) + STREET_MARGIN;
      const top = (ROW_EDGES[row] ?? 0) + STREET_MARGIN;
      const right = columnEdge - STREET_MARGIN;
      const bottom = rowEdge - STREET_MARGIN;
      const variation = (column * 7 + row * 5) % 11;
      const split = left + (right - left) * (0.3 + variation * 0.04);
      if (variation === 3) {
        paths.parks += buildRectPath(left, top, right, bottom);
      } else {
        paths.buildings += buildRectPath(left, top, split - 1, bottom - (variation % 3) * 7);
        paths.buildings += buildRectPath(split + 1, top + (variation % 4) * 5, right, bottom);
      }
    });
  });
  return paths;
}

const BLOCKS = buildBlockPaths();
const STREETS = [
  ...COLUMN_EDGES.map(x => `M${x} -60V470`),
  ...ROW_EDGES.map(y => `M-60 ${y}H470`),
].join('');

/** A decorative drawing of streets that fills its parent. It shows no real location. */
export const MapBackdrop = memo(function MapBackdropView() {
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
        <Rect width={400} height={400} fill={mapColors.land} />
        <G transform="rotate(-7 200 200)">
          <Path d={BLOCKS.buildings} fill={mapColors.building} />
          <Path d={BLOCKS.parks} fill={mapColors.park} />
          <Path d={STREETS} stroke={mapColors.street} strokeWidth={3} opacity={0.75} fill="none" />
          <Path
            d={MAJOR_ROADS}
            stroke={mapColors.majorRoad}
            strokeWidth={7}
            opacity={0.7}
            fill="none"
          />
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
