import { Path, Rect } from 'react-native-svg';

import { applyOpacity, colors, mapColors } from '../../../src/shared/constants/theme';
import { createLineData, createRingData } from '../../../src/shared/map/geometry/paths';
import type { MapScene } from '../../../src/shared/map/geometry/scene';
import { Graticule } from '../../../src/shared/map/grid/Graticule';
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

function City({ scene }: { scene: MapScene }) {
  const widthScale = 1.8 ** (scene.zoom - 16);
  return (
    <>
      <Graticule scene={scene} />
      <Path d={createRingData(CITY_OUTLINE, scene)} fill={mapColors.land} />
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
