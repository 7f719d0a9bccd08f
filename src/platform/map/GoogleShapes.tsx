import { useMemo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Circle, Polygon, Polyline } from 'react-native-maps';

import {
  getAccuracyStyle,
  getAreaStyle,
  listLineStrokes,
  orderLines,
  type Stroke,
} from '../../shared/map/marks/shapeStyles';
import type { MapLine, MapViewProps } from '../../shared/services/map';
import type { LatLon } from '../../shared/types/geo';
import { computeDistanceM } from '../../shared/utils/geodesy';
import { toLatLng } from './coordinates';

const Z_INDEX = { accuracy: 1, area: 2, guide: 3, line: 4 };
const MAX_IOS_DASH_COUNT = 2000;

/** Android measures dashes in pixels. iOS measures them in metres, and builds one span for each. */
function getDashPattern(
  { dashes, width }: Stroke,
  points: LatLon[],
  metersPerPoint: number,
): number[] | undefined {
  if (!dashes) {
    return undefined;
  }
  const dashLength = Math.max(dashes[0], width);
  const pattern = [dashLength, dashes[0] + dashes[1] - dashLength];
  if (Platform.OS !== 'ios') {
    return pattern.map(length => length * PixelRatio.get());
  }
  const lengthM = points.reduce(
    (sum, point, index) => sum + computeDistanceM(points[index - 1] ?? point, point),
    0,
  );
  const dashCount = lengthM / metersPerPoint / (dashes[0] + dashes[1]);
  const metersPerUnit = metersPerPoint * Math.max(1, dashCount / MAX_IOS_DASH_COUNT);
  return pattern.map(length => length * metersPerUnit);
}

function Line({ line, metersPerPoint }: { line: MapLine; metersPerPoint: number }) {
  const coordinates = useMemo(() => line.points.map(toLatLng), [line.points]);
  const isGuide = line.kind === 'guide';
  return listLineStrokes(line).map((stroke, index) => (
    <Polyline
      key={stroke.width}
      coordinates={coordinates}
      geodesic
      strokeColor={stroke.color}
      strokeWidth={stroke.width}
      // Android turns the dashes of a line with round caps into dots.
      lineCap={isGuide ? 'butt' : 'round'}
      lineJoin="round"
      lineDashPattern={getDashPattern(stroke, line.points, metersPerPoint)}
      zIndex={isGuide ? Z_INDEX.guide : Z_INDEX.line + index}
    />
  ));
}

type Props = Pick<MapViewProps, 'position' | 'lines' | 'circles' | 'polygons'> & {
  metersPerPoint: number;
};

/** Empty shapes are left out: the Android SDK throws on a polygon without points. */
export function GoogleShapes({
  position,
  lines = [],
  circles = [],
  polygons = [],
  metersPerPoint,
}: Props) {
  return (
    <>
      {position && (
        <Circle
          center={toLatLng(position)}
          radius={position.accuracyM}
          zIndex={Z_INDEX.accuracy}
          {...getAccuracyStyle(position)}
        />
      )}
      {circles.map(({ id, center, radiusM, color }) => (
        <Circle
          key={id}
          center={toLatLng(center)}
          radius={radiusM}
          zIndex={Z_INDEX.area}
          {...getAreaStyle(color)}
        />
      ))}
      {polygons
        .filter(({ vertices }) => vertices.length > 0)
        .map(({ id, vertices, color }) => (
          <Polygon
            key={id}
            coordinates={vertices.map(toLatLng)}
            geodesic
            tappable={false}
            zIndex={Z_INDEX.area}
            {...getAreaStyle(color)}
          />
        ))}
      {orderLines(lines)
        .filter(({ points }) => points.length > 1)
        .map(line => (
          <Line key={line.id} line={line} metersPerPoint={metersPerPoint} />
        ))}
    </>
  );
}
