import type { FeatureCollection, Geometry, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection } from 'topojson-specification';
import landText from 'world-atlas/land-50m.json?raw';

import { toMapCamera } from '../../../src/shared/map/geometry/mercator';
import { projectLine, projectRing, type WorldPath } from '../../../src/shared/map/geometry/paths';
import { getFarCorner, type MapScene } from '../../../src/shared/map/geometry/scene';
import type { MapCamera } from '../../../src/shared/services/map';
import { computeDistanceM } from '../../../src/shared/utils/geodesy';
import buildingsText from '../../data/helsinki/buildings.geojson?raw';
import parksText from '../../data/helsinki/parks.geojson?raw';
import railText from '../../data/helsinki/rail.geojson?raw';
import roadsText from '../../data/helsinki/roads.geojson?raw';
import waterText from '../../data/helsinki/water.geojson?raw';

type MapProperties = { name?: string; class?: string };

export type MapFeature = MapProperties & { path: WorldPath };

type Collection = FeatureCollection<Geometry, MapProperties>;

function projectGeometry(geometry: Geometry): WorldPath[] {
  const toPositions = (coordinates: Position[]) =>
    coordinates.map(([lon = 0, lat = 0]) => ({ lat, lon }));
  switch (geometry.type) {
    case 'LineString':
      return [projectLine(toPositions(geometry.coordinates))];
    case 'Polygon':
      return geometry.coordinates.map(toPositions).map(projectRing);
    case 'MultiPolygon':
      return geometry.coordinates.flat().map(toPositions).map(projectRing);
    default:
      return [];
  }
}

/** Returns a getter that parses and projects a layer on first use. */
function createLayer(readCollection: () => Collection): () => MapFeature[] {
  let features: MapFeature[] | undefined;
  return () =>
    (features ??= readCollection().features.flatMap(({ geometry, properties }) =>
      projectGeometry(geometry).map(path => ({ ...properties, path })),
    ));
}

export const getBuildings = createLayer(() => JSON.parse(buildingsText));
export const getParks = createLayer(() => JSON.parse(parksText));
export const getRail = createLayer(() => JSON.parse(railText));
export const getRoads = createLayer(() => JSON.parse(roadsText));
export const getWater = createLayer(() => JSON.parse(waterText));
export const getLand = createLayer(() => {
  const topology = JSON.parse(landText);
  const land: GeometryCollection<MapProperties> = topology.objects.land;
  return feature(topology, land);
});

/** The area that the Helsinki layers cover. */
export const CITY_OUTLINE = projectRing([
  { lat: 60.1642, lon: 24.9352 },
  { lat: 60.1642, lon: 24.9534 },
  { lat: 60.1791, lon: 24.9534 },
  { lat: 60.1791, lon: 24.9352 },
]);

const CITY_CENTER = { lat: 60.1716, lon: 24.9443 };
const CITY_RADIUS_M = 1800;
const MAX_WORLD_ZOOM = 11;

export type MapContent = 'world' | 'city' | 'terrain';

export function chooseContent({ center, zoom }: MapCamera): MapContent {
  if (zoom < MAX_WORLD_ZOOM) {
    return 'world';
  }
  return computeDistanceM(center, CITY_CENTER) < CITY_RADIUS_M ? 'city' : 'terrain';
}

export function chooseSceneContent(scene: MapScene): MapContent {
  const { origin, zoom } = scene;
  const farCorner = getFarCorner(scene);
  return chooseContent(
    toMapCamera({ x: (origin.x + farCorner.x) / 2, y: (origin.y + farCorner.y) / 2, zoom }),
  );
}
