import { useMemo } from 'react';
import { Path } from 'react-native-svg';

import type { MapLine, MapViewProps } from '../../services/map';
import type { LatLon } from '../../types/geo';
import {
  createLineData,
  createRingData,
  projectCircle,
  projectLine,
  projectRing,
  type WorldPath,
} from '../geometry/paths';
import type { MapScene } from '../geometry/scene';
import {
  type AreaStyle,
  getAccuracyStyle,
  getAreaStyle,
  listLineStrokes,
  orderLines,
} from '../marks/shapeStyles';

/** A moving camera mounts a new scene several times a second, and the projections outlive it. */
function cacheByPositions(
  project: (positions: LatLon[]) => WorldPath,
): (positions: LatLon[]) => WorldPath {
  const paths = new WeakMap<LatLon[], WorldPath>();
  return positions => {
    const path = paths.get(positions) ?? project(positions);
    paths.set(positions, path);
    return path;
  };
}

const getLinePath = cacheByPositions(projectLine);
const getRingPath = cacheByPositions(projectRing);

function Area({
  path,
  scene,
  areaStyle,
}: {
  path: WorldPath;
  scene: MapScene;
  areaStyle: AreaStyle;
}) {
  return (
    <Path
      d={createRingData(path, scene)}
      fill={areaStyle.fillColor}
      stroke={areaStyle.strokeColor}
      strokeWidth={areaStyle.strokeWidth}
      strokeLinejoin="round"
    />
  );
}

function Line({ line, scene }: { line: MapLine; scene: MapScene }) {
  const data = useMemo(() => createLineData(getLinePath(line.points), scene), [line.points, scene]);
  return listLineStrokes(line).map(({ color, width, dashes }) => (
    <Path
      key={width}
      d={data}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeDasharray={dashes}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ));
}

type Props = Pick<MapViewProps, 'position' | 'lines' | 'circles' | 'polygons'> & {
  scene: MapScene;
};

export function Shapes({ scene, position, lines = [], circles = [], polygons = [] }: Props) {
  return (
    <>
      {position && (
        <Area
          path={projectCircle(position, position.accuracyM)}
          scene={scene}
          areaStyle={getAccuracyStyle(position)}
        />
      )}
      {circles.map(({ id, center, radiusM, color }) => (
        <Area
          key={id}
          path={projectCircle(center, radiusM)}
          scene={scene}
          areaStyle={getAreaStyle(color)}
        />
      ))}
      {polygons.map(({ id, vertices, color }) => (
        <Area key={id} path={getRingPath(vertices)} scene={scene} areaStyle={getAreaStyle(color)} />
      ))}
      {orderLines(lines).map(line => (
        <Line key={line.id} line={line} scene={scene} />
      ))}
    </>
  );
}
