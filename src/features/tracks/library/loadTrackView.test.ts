import { FakeStorage } from '../../../../dev/fakes/FakeStorage';
import { createClimb, createDocument, createPoint } from '../../../../test/trackFixtures';
import { Persistence } from '../../../shared/storage/persistence';
import { createTimeSlicer } from '../utils/createTimeSlicer';
import { findSample } from '../utils/trackProfile';
import { loadTrackView } from './loadTrackView';
import { readDocument, splitIntoChunks, writeChunk } from './trackChunks';

async function storeDocument(gpx) {
  const storage = new FakeStorage();
  const persistence = new Persistence(storage, () => undefined);
  const chunks = [...splitIntoChunks(gpx)];
  await Promise.all(chunks.map((runs, index) => writeChunk(persistence, 'id', index, runs)));
  return { storage, persistence, track: { id: 'id', chunkCount: chunks.length } };
}

async function loadView(gpx) {
  const { persistence, track } = await storeDocument(gpx);
  return loadTrackView(persistence, track);
}

it('reads back tracks, routes and waypoints that span several chunks', async () => {
  const gpx = {
    tracks: [
      { name: 'Up', segments: [createClimb(700), createClimb(300)] },
      { name: null, segments: [createClimb(2)] },
    ],
    routes: [{ name: 'Plan', points: createClimb(600) }],
    waypoints: [createPoint(-33.5, { name: 'Hut', speedMs: 1.25 }), createPoint(1, { ele: -2.5 })],
  };
  const { persistence, track } = await storeDocument(gpx);

  expect(await readDocument(persistence, track, createTimeSlicer())).toEqual({
    gpx,
    isComplete: true,
  });
});

it('leaves a gap in place of a damaged chunk', async () => {
  const { storage, persistence, track } = await storeDocument(createDocument(createClimb(1500)));
  storage.values.set('trackChunks/id/1', '{');

  const view = await loadTrackView(persistence, track);

  expect(view.isComplete).toBe(false);
  expect(view.segments).toHaveLength(2);
});

it('simplifies a line and keeps its one detour', async () => {
  const points = createClimb(5000);
  points[2222].lon = 8.001;

  const [line] = (await loadView(createDocument(points))).segments;

  expect(line.length).toBeLessThan(50);
  expect(line).toContainEqual(points[2222]);
});

it('reduces the elevation chart and keeps a peak and a dip of one point', async () => {
  const points = createClimb(5000);
  points[1234].ele = 8000;
  points[3456].ele = -100;

  const { elevationSeries } = (await loadView(createDocument(points))).profile;

  expect(elevationSeries.length).toBeLessThan(200);
  expect(elevationSeries.map(point => point.y)).toEqual(expect.arrayContaining([8000, -100]));
});

it('computes a missing speed from distance and time', async () => {
  expect((await loadView(createDocument(createClimb(20)))).profile.maxSpeedMs).toBeCloseTo(
    1.112,
    3,
  );
});

it('computes the speed of a segment that is shorter than the averaging window', async () => {
  const points = [
    createPoint(46, { timestampMillis: 1000 }),
    createPoint(46.0001, { timestampMillis: 6000 }),
  ];

  expect((await loadView(createDocument(points))).profile.maxSpeedMs).toBeCloseTo(2.224, 3);
});

it('prefers a reported speed', async () => {
  const points = createClimb(20).map(point => ({ ...point, speedMs: 3 }));

  expect((await loadView(createDocument(points))).profile.maxSpeedMs).toBe(3);
});

it('computes no speed across the gap between segments', async () => {
  const [first, second, third, fourth] = createClimb(4);
  const gpx = createDocument(
    [first, second],
    [
      { ...third, lat: 47 },
      { ...fourth, lat: 47.0001 },
    ],
  );

  expect((await loadView(gpx)).profile.maxSpeedMs).toBeCloseTo(1.112, 3);
});

it('finds the point nearest to a distance', async () => {
  const { profile } = await loadView(createDocument(createClimb(100)));

  expect(findSample(profile, 115).point.ele).toBe(510);
});
