import type { AppRuntime } from '../../src/core/runtime/appRuntime';
import type { GpxDocument } from '../../src/features/tracks/gpx/gpxDocument';
import { getTrackImporter } from '../../src/features/tracks/library/trackImporter';
import { addTrack } from '../../src/features/tracks/library/trackLibrary';
import type { TrackSummary } from '../../src/features/tracks/library/trackSummary';
import {
  addFixToTrek,
  createTrek,
  endTrekSegment,
  type Trek,
} from '../../src/features/tracks/trek/trek';
import { getTrekRecorder } from '../../src/features/tracks/trek/TrekRecorder';
import {
  flushTail,
  getTrekStore,
  TREK_CHUNK_POINT_COUNT,
} from '../../src/features/tracks/trek/trekStorage';
import type { LatLon } from '../../src/shared/types/geo';
import {
  createLoop,
  createTrackDocument,
  createTrail,
  createWalk,
  getMorningMillis,
  LAKE_LOOP,
  placeWaypoints,
} from '../data/sampleTracks';
import { createFix } from '../fakes/fakeLocation';
import type { FakePhone } from '../fakes/FakePhone';
import { type Simulator, WALKING_LOOP } from '../preview/Simulator';
import type { Scenario, ScreenshotStep } from './scenario';

type Sample = [name: string, source: TrackSummary['source'], gpx: GpxDocument];

function createWalkDocument(
  positions: LatLon[],
  daysAgo: number | null,
  baseM: number,
  reliefM: number,
): GpxDocument {
  const startMillis = daysAgo === null ? null : getMorningMillis(daysAgo);
  return createTrackDocument(createWalk(positions, { baseM, reliefM, startMillis }));
}

const LAKE_WALK = createWalk(LAKE_LOOP, {
  baseM: 76,
  reliefM: 22,
  startMillis: getMorningMillis(2),
});
const LAKE: Sample = [
  'Mustalampi loop',
  'gpx',
  {
    ...createTrackDocument(LAKE_WALK.slice(0, 140), LAKE_WALK.slice(148)),
    waypoints: placeWaypoints(LAKE_WALK, { Lookout: 0.24, 'Fire pit': 0.79 }),
  },
];
const CIRCUIT = createWalk(createLoop({ lat: 61.18, lon: 26.88 }, 3400, 5), {
  baseM: 112,
  reliefM: 45,
  startMillis: null,
});
const ROUTE: Sample = [
  'Repovesi circuit',
  'gpx',
  { tracks: [], routes: [{ name: null, points: CIRCUIT }], waypoints: [] },
];
const SHELTERS: Sample = [
  'Nuuksio shelters',
  'gpx',
  {
    tracks: [],
    routes: [],
    waypoints: placeWaypoints(LAKE_WALK, {
      'Lean-to': 0.1,
      Spring: 0.35,
      'Cooking shelter': 0.6,
      '007': 0.85,
    }),
  },
];
const WEEK: Sample = [
  'Hetta to Pallas and on to Ylläs, the long way over the fells',
  'recorded',
  createWalkDocument(createTrail({ lat: 68.38, lon: 23.66 }, 165, 144_000, 4), 400, 540, 270),
];
const LIBRARY: Sample[] = [
  LAKE,
  [
    'Sipoonkorpi ridge',
    'recorded',
    createWalkDocument(createTrail({ lat: 60.31, lon: 25.17 }, 45, 11_800, 1), 5, 48, 30),
  ],
  ['City centre walk', 'recorded', createWalkDocument(WALKING_LOOP, 10, 14, 9)],
  ROUTE,
  [
    'Porkkala shore',
    'recorded',
    createWalkDocument(createTrail({ lat: 59.99, lon: 24.42 }, 150, 7350, 3), 23, 12, 9),
  ],
];

/** The first sample is added last, so it tops the list. */
async function addSamples(runtime: AppRuntime, samples: Sample[]): Promise<TrackSummary | null> {
  let track: TrackSummary | null = null;
  for (const [name, source, gpx] of [...samples].reverse()) {
    track = await addTrack(runtime, gpx, { name, source });
    await new Promise<void>(resolve => setTimeout(resolve, 2));
  }
  return track;
}

function showLibrary(samples: Sample[], steps?: ScreenshotStep[]): Scenario {
  return { routes: [{ name: 'Tracks' }], seed: runtime => addSamples(runtime, samples), steps };
}

function showDetail(
  sample: Sample,
  steps: ScreenshotStep[] = [],
  breakStorage?: (phone: FakePhone) => void,
): Scenario {
  return {
    async seed(runtime, phone) {
      const track = await addSamples(runtime, [sample]);
      breakStorage?.(phone);
      runtime.openRoute({ name: 'TrackDetail', params: { trackId: track?.id ?? '' } });
    },
    steps: [{ waitMillis: 1500 }, ...steps],
  };
}

/** Restores a trek that has covered most of the lake loop, with one pause, and keeps the walker at its end. */
async function seedTrek(
  runtime: AppRuntime,
  simulator: Simulator,
  status: Trek['status'],
): Promise<void> {
  const points = LAKE_WALK.slice(0, 250);
  const shiftMillis = Date.now() - (points.at(-1)?.timestampMillis ?? 0);
  let trek = createTrek('demo-trek', shiftMillis + getMorningMillis(2));
  points.forEach(({ lat, lon, ele, timestampMillis, speedMs }, index) => {
    const fix = createFix({
      lat,
      lon,
      altitudeM: ele,
      speedMs,
      timestampMillis: (timestampMillis ?? 0) + shiftMillis,
    });
    trek = index >= 50 && index < 56 ? endTrekSegment(trek, 0) : addFixToTrek(trek, fix);
    Object.assign(simulator, { position: { lat, lon }, altitudeM: ele });
  });
  trek = status === 'paused' ? { ...endTrekSegment(trek, 0), status } : trek;
  await getTrekStore(runtime).update({
    trek: await flushTail(runtime.persistence, trek, TREK_CHUNK_POINT_COUNT),
  });
  await getTrekRecorder(runtime).restore();
}

function showTrek(status: Trek['status'], overrides: Scenario = {}): Scenario {
  return {
    routes: [{ name: 'Trekking' }],
    steps: [{ waitMillis: 1500 }],
    ...overrides,
    async seed(runtime, phone, simulator) {
      await seedTrek(runtime, simulator, status);
      if (status === 'recording') {
        const emitFix = phone.emitFix.bind(phone);
        // A simulated speed would move the walker to the city's walking loop.
        phone.emitFix = fix => emitFix({ ...fix, speedMs: 1.25, headingDeg: 170 });
      }
      await overrides.seed?.(runtime, phone, simulator);
    },
  };
}

async function followFirstSample(runtime: AppRuntime, samples = LIBRARY): Promise<void> {
  const track = await addSamples(runtime, samples);
  await getTrekStore(runtime).update({ followedTrackId: track?.id ?? null });
}

const beforeTrek: Scenario = {
  routes: [{ name: 'Trekking' }],
  configure(_, simulator) {
    Object.assign(simulator, { position: LAKE_LOOP[0], altitudeM: 82 });
  },
  steps: [{ waitMillis: 1500 }],
};

export const seedDemo: Scenario['seed'] = runtime => addSamples(runtime, LIBRARY);

export const scenarios: Record<string, Scenario> = {
  library: showLibrary(LIBRARY),
  libraryEmpty: showLibrary([]),
  libraryLongNames: showLibrary([WEEK, SHELTERS, ROUTE]),
  libraryNoneRecorded: showLibrary([LAKE], [{ press: 'Recorded 0' }]),
  librarySort: showLibrary(LIBRARY, [{ press: 'Sort tracks' }]),
  libraryLoading: {
    routes: [{ name: 'Tracks' }],
    seed: async (_, phone) =>
      Object.assign(phone.storage, { getAllKeys: () => new Promise(() => undefined) }),
  },
  libraryError: {
    routes: [{ name: 'Tracks' }],
    seed: async (_, phone) => Object.assign(phone.storage, { failsReads: true }),
  },
  importProgress: {
    routes: [{ name: 'Tracks' }],
    async seed(runtime) {
      await addSamples(runtime, LIBRARY);
      getTrackImporter(runtime).store.setState({
        progress: { fileName: 'Kungsleden 2026.gpx', pct: 62 },
      });
    },
  },
  importError: {
    ...showLibrary(LIBRARY, [{ press: 'Import GPX' }, { waitForText: 'Could not read' }]),
    configure: phone => phone.files.setPickedFile('walk.gpx', '<gpx><trk><trkseg><trkpt lat="46'),
  },
  importErrorEmpty: {
    ...showLibrary([], [{ press: 'Import GPX' }, { waitForText: 'Could not read' }]),
    configure: phone => phone.files.setPickedFile('walk.kml', '<kml></kml>'),
  },
  detail: showDetail(LAKE, [{ tapAt: [180, 640] }]),
  detailRoute: showDetail(ROUTE),
  detailWaypoints: showDetail(SHELTERS),
  detailLong: showDetail(WEEK),
  detailOffline: showDetail(LAKE, [{ press: 'Map layer' }, { press: 'Grid' }]),
  detailMenu: showDetail(LAKE, [{ press: 'Track options' }]),
  detailRename: showDetail(LAKE, [{ press: 'Track options' }, { press: 'Rename' }]),
  detailLoading: showDetail(LAKE, [], ({ storage }) => {
    storage.getMany = () => new Promise(() => undefined);
  }),
  detailError: showDetail(LAKE, [], ({ storage }) => {
    storage.failsReads = true;
  }),
  detailDamaged: showDetail(ROUTE, [], ({ storage: { values } }) => {
    values.delete([...values.keys()].find(key => /^trackChunks\/.*\/2$/.test(key)) ?? '');
  }),
  detailMissing: { routes: [{ name: 'TrackDetail', params: { trackId: 'deleted' } }] },
  trekking: showTrek('recording'),
  trekkingReady: beforeTrek,
  trekkingPaused: showTrek('paused'),
  trekkingFinish: showTrek('recording', { steps: [{ press: 'Stop' }] }),
  trekkingFollowing: showTrek('recording', { seed: runtime => followFirstSample(runtime) }),
  trekkingFollowReady: { ...beforeTrek, seed: runtime => followFirstSample(runtime) },
  trekkingFollowMenu: {
    ...beforeTrek,
    seed: runtime => followFirstSample(runtime, [LAKE, WEEK, ROUTE, ROUTE]),
    steps: [{ press: 'Follow a track' }],
  },
  trekkingWaiting: {
    ...beforeTrek,
    configure(_, simulator) {
      simulator.hasSignal = false;
    },
    steps: [{ press: 'Start' }],
  },
  trekkingWeakSignal: showTrek('recording', {
    configure(_, simulator) {
      simulator.accuracyM = 120;
    },
  }),
  trekkingForegroundOnly: showTrek('recording', {
    configure(phone) {
      phone.permissions.statuses.backgroundLocation = 'blocked';
    },
  }),
  trekkingTrackerFailed: showTrek('recording', {
    configure(phone) {
      phone.backgroundTracker.failsToStart = true;
    },
  }),
  trekkingDenied: { ...beforeTrek, configure: phone => phone.permissions.setAll('blocked') },
  trekkingDeniedDuringTrek: showTrek('paused', {
    configure: phone => phone.permissions.setAll('blocked'),
  }),
  home: showTrek('recording', { routes: [], seed: seedDemo, steps: [{ scrollBy: 500 }] }),
};
