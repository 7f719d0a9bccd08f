import { useId } from 'react';
import { Path, Rect } from 'react-native-svg';

import { applyOpacity, colors, mapColors } from '../../../src/shared/constants/theme';
import { createLineData, createRingData } from '../../../src/shared/map/geometry/paths';
import type { MapScene } from '../../../src/shared/map/geometry/scene';
import {
  chooseSceneContent,
  CITY_OUTLINE,
  getBuildings,
  getLand,
  getParks,
  getRail,
  getRoads,
  getWater,
  type MapFeature,
} from './mapData';
import { Terrain } from './Terrain';

const SEA_COLOR = '#051A33';
const WORLD_LAND_COLOR = '#18233D';
const OUTSKIRT_STREETS = 'M2 0V200M96 0V200M0 2H170M0 116H170';
const OUTSKIRT_BUILDINGS =
  'M9 9H89V109H9ZM30 30H66V52H30ZM38 68H70V88H38ZM103 9H165V58H103ZM103 63H150V109H103ZM9 123H44V195H9ZM49 123H89V176H49ZM103 123H165V195H103ZM121 143H147V175H121Z';

/** Lowest first. `width` is in pt at zoom 16. */
const ROAD_STYLES = [
  { classes: ['path'], width: 0.6, color: applyOpacity(mapColors.street, 0.55) },
  { classes: ['service'], width: 1.4, color: applyOpacity(mapColors.street, 0.75) },
  { classes: ['pedestrian'], width: 3.5, color: mapColors.street },
  { classes: ['street', 'tertiary'], width: 5, color: mapColors.street },
  { classes: ['secondary', 'primary'], width: 7.5, color: mapColors.majorRoad },
];

function createAreasData(features: MapFeature[], scene: MapScene): string {
  return features.map(({ path }) => createRingData(path, scene)).join('');
}

function createLinesData(features: MapFeature[], classes: string[], scene: MapScene): string {
  return features
    .filter(feature => classes.includes(feature.class ?? ''))
    .map(({ path }) => createLineData(path, scene))
    .join('');
}

function WorldOutline({ scene }: { scene: MapScene }) {
  return (
    <>
      <Rect width={scene.width} height={scene.height} fill={SEA_COLOR} />
      <Path
        d={createAreasData(getLand(), scene)}
        fill={WORLD_LAND_COLOR}
        fillRule="evenodd"
        stroke={colors.borderStrong}
        strokeWidth={0.75}
        strokeLinejoin="round"
      />
    </>
  );
}

/** Faint, invented blocks around the extract, so that the city does not end at a hard edge. */
function Outskirts({ scene }: { scene: MapScene }) {
  const patternId = useId();
  const x = (CITY_OUTLINE.min.x - scene.origin.x) * scene.worldSize;
  const y = (CITY_OUTLINE.min.y - scene.origin.y) * scene.worldSize;
  return (
    <>
      <defs>
        <pattern
          id={patternId}
          width={170}
          height={200}
          patternUnits="userSpaceOnUse"
          patternTransform={`translate(${x} ${y}) scale(${2 ** (scene.zoom - 16)}) rotate(-3)`}
        >
          <Path d={OUTSKIRT_BUILDINGS} fill={mapColors.building} fillRule="evenodd" />
          <Path d={OUTSKIRT_STREETS} stroke={mapColors.street} strokeWidth={4} />
        </pattern>
      </defs>
      <Rect width={scene.width} height={scene.height} fill={`url(#${patternId})`} opacity={0.7} />
      <Path d={createRingData(CITY_OUTLINE, scene)} fill={mapColors.land} />
    </>
  );
}

function City({ scene }: { scene: MapScene }) {
  const widthScale = 1.8 ** (scene.zoom - 16);
  return (
    <>
      <Outskirts scene={scene} />
      <Path d={createAreasData(getParks(), scene)} fill={mapColors.park} fillRule="evenodd" />
      <Path d={createAreasData(getWater(), scene)} fill={mapColors.water} fillRule="evenodd" />
      <Path
        d={createAreasData(getBuildings(), scene)}
        fill={mapColors.building}
        fillRule="evenodd"
      />
      <Path
        d={createLinesData(getRail(), ['rail'], scene)}
        fill="none"
        stroke={mapColors.street}
        strokeWidth={0.7 * widthScale}
      />
      {ROAD_STYLES.map(({ classes, width, color }) => (
        <Path
          key={width}
          d={createLinesData(getRoads(), classes, scene)}
          fill="none"
          stroke={color}
          strokeWidth={width * widthScale}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </>
  );
}

export function BaseLayer({ scene }: { scene: MapScene }) {
  switch (chooseSceneContent(scene)) {
    case 'world':
      return <WorldOutline scene={scene} />;
    case 'city':
      return <City scene={scene} />;
    case 'terrain':
      return <Terrain scene={scene} />;
  }
}
