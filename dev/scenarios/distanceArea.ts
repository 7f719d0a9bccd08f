import type { AppRuntime } from '../../src/core/runtime/appRuntime';
import { getMeasureStores } from '../../src/features/distance-area/store';
import { measureShape } from '../../src/features/distance-area/utils/measureShape';
import type { LatLon, NamedPosition } from '../../src/shared/types/geo';
import type { Scenario } from './scenario';

const DAY_MILLIS = 24 * 3600 * 1000;
const LONG_NAME = 'The lower field behind the old sauna, down to the shoreline';

function createPositions(...coordinates: [lat: number, lon: number][]): LatLon[] {
  return coordinates.map(([lat, lon]) => ({ lat, lon }));
}

function createPoint(
  lat: number,
  lon: number,
  name: string | null = null,
  altitudeM: number | null = null,
): NamedPosition {
  return { lat, lon, name, address: null, altitudeM };
}

const STATION_SQUARE = createPositions(
  [60.17186, 24.9433],
  [60.17191, 24.94479],
  [60.17096, 24.94491],
  [60.17062, 24.94446],
  [60.17058, 24.94344],
);
const PARK = createPositions(
  [60.1757, 24.9432],
  [60.1762, 24.9452],
  [60.1745, 24.9462],
  [60.1746, 24.9488],
  [60.1732, 24.9478],
  [60.1733, 24.9438],
);
const GARDEN = createPositions(
  [60.1664, 24.9392],
  [60.1662, 24.9396],
  [60.166, 24.9392],
  [60.16625, 24.9389],
);
const FIELD = createPositions(
  [60.3142, 24.5101],
  [60.3151, 24.5235],
  [60.3094, 24.5282],
  [60.3052, 24.5196],
  [60.3078, 24.5089],
);
const CROSSING = createPositions(
  [60.172, 24.9434],
  [60.172, 24.945],
  [60.1707, 24.9436],
  [60.1707, 24.9451],
);
const ISLANDS = createPositions([-16.1, 178.4], [-15.9, -179.6], [-17.2, -179.4], [-17.3, 178.5]);

const WALK = [
  createPoint(60.16952, 24.94545, 'My position', 18),
  createPoint(60.1732, 24.9462),
  createPoint(60.17039, 24.95212, 'Cathedral', 31),
];
const FLIGHTS = [
  createPoint(60.17, 24.94, LONG_NAME, 18),
  createPoint(51.51, -0.13, 'London', 11),
  createPoint(64.15, -21.94),
  createPoint(40.71, -74.01, 'New York', 10),
];

async function saveShapes(runtime: AppRuntime, outlines: Record<string, LatLon[]>): Promise<void> {
  for (const [index, [name, vertices]] of Object.entries(outlines).entries()) {
    const { status, areaM2, perimeterM } = measureShape(vertices);
    const createdAt = new Date(Date.now() - (index * 3 + 1) * DAY_MILLIS).toISOString();
    if (status === 'valid') {
      await getMeasureStores(runtime).shapes.put({
        id: `shape-${index}`,
        name,
        vertices,
        areaM2,
        perimeterM,
        createdAt,
      });
    }
  }
}

function showArea(points: LatLon[]): Scenario {
  return {
    routes: [{ name: 'Area' }],
    seed: async runtime => getMeasureStores(runtime).areaDraft.reset({ points, savedId: null }),
  };
}

function showDistance(points: NamedPosition[]): Scenario {
  return {
    routes: [{ name: 'Distance' }],
    seed: async runtime => getMeasureStores(runtime).distanceDraft.reset({ points, savedId: null }),
  };
}

const savedShapes: Scenario = {
  routes: [{ name: 'Area' }, { name: 'AreaShapes' }],
  seed: runtime =>
    saveShapes(runtime, {
      Rautatientori: STATION_SQUARE,
      'Kaisaniemi lawn': PARK,
      Allotment: GARDEN,
      [LONG_NAME]: ISLANDS,
    }),
};

const locationDenied: Scenario = {
  configure(phone) {
    phone.permissions.statuses.location = 'blocked';
  },
  steps: [{ press: 'Add my position' }],
};

export const seedDemo: Scenario['seed'] = async runtime => {
  await saveShapes(runtime, { Rautatientori: STATION_SQUARE, 'Kaisaniemi lawn': PARK });
  getMeasureStores(runtime).distanceDraft.reset({ points: WALK, savedId: null });
};

export const scenarios: Record<string, Scenario> = {
  area: showArea(STATION_SQUARE),
  areaEmpty: showArea([]),
  areaTwoPoints: {
    ...showArea([]),
    steps: [
      { waitMillis: 1000 },
      { tapAt: [90, 220] },
      { waitMillis: 600 },
      { tapAt: [250, 260] },
      { waitMillis: 600 },
    ],
  },
  areaCrossing: showArea(CROSSING),
  areaAntimeridian: showArea(ISLANDS),
  areaField: showArea(FIELD),
  areaAveraging: {
    ...showArea(STATION_SQUARE),
    steps: [{ press: 'Add my position' }, { waitForText: 'Stand still' }],
  },
  areaPointMenu: { ...showArea(STATION_SQUARE), steps: [{ press: 'Point 2' }] },
  areaSave: { ...showArea(STATION_SQUARE), steps: [{ press: 'Save' }] },
  areaSaved: {
    routes: [{ name: 'Area', params: { shapeId: 'shape-0' } }],
    seed: runtime => saveShapes(runtime, { [LONG_NAME]: PARK }),
  },
  areaGrid: {
    ...showArea(STATION_SQUARE),
    steps: [{ press: 'Map layer' }, { press: 'Grid' }, { waitMillis: 500 }],
  },
  areaLocationDenied: { ...showArea(STATION_SQUARE), ...locationDenied },
  shapes: savedShapes,
  shapesEmpty: { routes: savedShapes.routes },
  shapesLoadFailed: {
    routes: savedShapes.routes,
    configure({ storage }) {
      storage.setMany({ 'areaShapes/unreadable': '' });
      const getMany = storage.getMany.bind(storage);
      storage.getMany = keys =>
        keys.includes('areaShapes/unreadable')
          ? Promise.reject(new Error('Read failed'))
          : getMany(keys);
    },
  },
  shapesMenu: { ...savedShapes, steps: [{ press: 'Options for Allotment' }] },
  shapesRename: {
    ...savedShapes,
    steps: [{ press: 'Options for Allotment' }, { press: 'Rename' }],
  },
  distance: showDistance(WALK),
  distanceEmpty: showDistance([]),
  distanceOnePoint: showDistance(WALK.slice(0, 1)),
  distanceLong: showDistance(FLIGHTS),
  distanceLocationDenied: { ...showDistance([]), ...locationDenied },
};
