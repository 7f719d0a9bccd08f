import { createClimb, createDocument, createPoint } from '../../../../test/trackFixtures';
import { createTimeSlicer } from '../utils/createTimeSlicer';
import { summarizeDocument } from './summarizeDocument';

function summarize(gpx) {
  return summarizeDocument(
    gpx,
    { id: 'id', name: 'Walk', source: 'gpx', chunkCount: 1 },
    createTimeSlicer(),
  );
}

function createProfile(...elevationsM) {
  return elevationsM.map(ele => createPoint(46, { ele }));
}

function createTimes(...timesS) {
  return timesS.map(timeS => createPoint(46, { timestampMillis: timeS * 1000 }));
}

it('leaves the gap between segments out of the distance', async () => {
  const gpx = createDocument(
    [createPoint(46), createPoint(46.001)],
    [createPoint(46.1), createPoint(46.101)],
  );

  expect((await summarize(gpx)).distanceM).toBeCloseTo(222.4, 1);
});

it('leaves the gap between segments out of the duration', async () => {
  expect(
    (await summarize(createDocument(createTimes(100, 160), createTimes(900, 940)))).durationS,
  ).toBe(100);
});

it('leaves the gap between segments out of the gain', async () => {
  expect(
    (await summarize(createDocument(createProfile(0, 10), createProfile(500, 520)))).gainM,
  ).toBe(30);
});

it('counts only changes of elevation above 3 m', async () => {
  const summary = await summarize(
    createDocument(createProfile(100, 102, 99, 102, 110, null, 108, 104)),
  );

  expect(summary).toMatchObject({ gainM: 10, lossM: 6, highestM: 110 });
});

it('ignores a wrong time inside a segment', async () => {
  expect((await summarize(createDocument(createTimes(0, 100, 99_999, 5, 160)))).durationS).toBe(60);
});

it('has no duration, speed or gain without times and elevations', async () => {
  const summary = await summarize(createDocument([createPoint(46), createPoint(46.001)]));

  expect(summary).toMatchObject({
    startMillis: null,
    durationS: null,
    averageSpeedMs: null,
    gainM: null,
  });
});

it('takes the average speed from the segments that have times', async () => {
  const gpx = createDocument(createClimb(11), [createPoint(47), createPoint(48)]);

  expect((await summarize(gpx)).averageSpeedMs).toBeCloseTo(1.112, 3);
});

it('measures the routes of a file without tracks, ignoring their times', async () => {
  const summary = await summarize({
    tracks: [],
    routes: [{ name: null, points: createClimb(9) }],
    waypoints: [],
  });

  expect(summary).toMatchObject({ distanceM: expect.closeTo(89, 0), gainM: 8, durationS: null });
});

it('does not add a route to the distance of a track', async () => {
  const gpx = {
    ...createDocument(createClimb(2)),
    routes: [{ name: null, points: createClimb(50) }],
  };

  expect((await summarize(gpx)).distanceM).toBeCloseTo(11.1, 1);
});

it('draws the thumbnail across the antimeridian', async () => {
  const gpx = createDocument([createPoint(0, { lon: 179.9 }), createPoint(0, { lon: -179.9 })]);

  expect((await summarize(gpx)).thumbnail.path).toBe('M11 40 69 40h0');
});
