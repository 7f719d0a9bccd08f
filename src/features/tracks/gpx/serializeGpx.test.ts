import fc from 'fast-check';

import { parseGpx } from './parseGpx';
import { serializeGpx } from './serializeGpx';

const POINT = { lat: 46, lon: 8, ele: null, timestampMillis: null, speedMs: null };

function serializeWaypoint(overrides) {
  return serializeGpx({ tracks: [], routes: [], waypoints: [{ ...POINT, ...overrides }] });
}

function createNumberArbitrary(min, max) {
  return fc.double({ min, max, noNaN: true }).map(value => (Math.abs(value) < 1e-30 ? 0 : value));
}

const nameArbitrary = fc
  .array(
    fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('&', '<', '>', '"', ']]>', '&amp;', '&#38;', '\r\n', '007'),
    ),
  )
  .map(parts => parts.join('').trim())
  .filter(name => name !== '');
const pointArbitrary = fc.record(
  {
    lat: createNumberArbitrary(-90, 90),
    lon: createNumberArbitrary(-180, 179.9999999),
    ele: fc.option(createNumberArbitrary(-400, 9000)),
    timestampMillis: fc.option(fc.integer({ min: 0, max: 4e12 })),
    speedMs: fc.option(createNumberArbitrary(0, 400)),
    name: nameArbitrary,
  },
  { requiredKeys: ['lat', 'lon', 'ele', 'timestampMillis', 'speedMs'] },
);
const documentArbitrary = fc.record({
  tracks: fc.array(
    fc.record({
      name: fc.option(nameArbitrary),
      segments: fc.array(fc.array(pointArbitrary, { minLength: 1 }), { maxLength: 3 }),
    }),
    { maxLength: 3 },
  ),
  routes: fc.array(
    fc.record({ name: fc.option(nameArbitrary), points: fc.array(pointArbitrary) }),
    { maxLength: 3 },
  ),
  waypoints: fc.array(pointArbitrary),
});

it('writes a file that imports back equal', async () => {
  await fc.assert(
    fc.asyncProperty(documentArbitrary, async gpx => {
      expect(await parseGpx(Buffer.from(serializeGpx(gpx)))).toEqual(gpx);
    }),
    { numRuns: 50 },
  );
});

it('escapes markup in a name', () => {
  expect(serializeWaypoint({ name: 'Tea & <Cake>' })).toContain(
    '<name>Tea &amp; &lt;Cake&gt;</name>',
  );
});

it('drops characters that XML cannot hold', () => {
  expect(serializeWaypoint({ name: 'A\u0000B\ud800C🏔' })).toContain('<name>ABC🏔</name>');
});

it('writes small numbers without an exponent', () => {
  expect(serializeWaypoint({ lat: 2 ** -20 })).toContain('lat="0.00000095367431640625"');
});

it('writes a whole second without a fraction', () => {
  expect(serializeWaypoint({ timestampMillis: Date.UTC(2026, 8, 6, 9, 10) })).toContain(
    '<time>2026-09-06T09:10:00Z</time>',
  );
});

it('writes a point without values as an empty element', () => {
  expect(serializeWaypoint({})).toContain('<wpt lat="46" lon="8"/>');
});

it('writes the antimeridian as -180', () => {
  expect(serializeWaypoint({ lon: 180 })).toContain('lon="-180"');
});

it('writes waypoints, routes and tracks in the order of the schema', () => {
  const xml = serializeGpx({
    tracks: [{ name: null, segments: [] }],
    routes: [{ name: null, points: [] }],
    waypoints: [POINT],
  });

  expect(xml.match(/<(wpt|rte|trk)\b/g)).toEqual(['<wpt', '<rte', '<trk']);
});
