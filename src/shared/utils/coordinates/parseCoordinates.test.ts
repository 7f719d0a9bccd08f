import fc from 'fast-check';

import { computeDistanceM } from '../geodesy';
import { buildShareText } from '../shareText';
import coordinateCases from './coordinateCases.json';
import { formatCoordinates } from './formatCoordinates';
import { parseCoordinates } from './parseCoordinates';

const FORMATS = ['decimal', 'dms', 'utm', 'mgrs'];

const positionArbitrary = fc.record({
  lat: fc.integer({ min: -90e6, max: 90e6 }).map(microdegrees => microdegrees / 1e6),
  lon: fc.integer({ min: -180e6, max: 180e6 }).map(microdegrees => microdegrees / 1e6),
});

it.each(coordinateCases.filter(({ lat }) => lat !== null))(
  'reads $text',
  ({ text, lat, lon, toleranceM }) => {
    expect(computeDistanceM(parseCoordinates(text), { lat, lon })).toBeLessThanOrEqual(toleranceM);
  },
);

it.each(coordinateCases.filter(({ lat }) => lat === null))(
  'does not read $text as coordinates',
  ({ text }) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

it.each([
  ['10, 20', 10, 20],
  ['+46.5;+7.25', 46.5, 7.25],
  ['46,5 8,25', 46.5, 8.25],
  ['46.5°, 7.25°', 46.5, 7.25],
  ['46.5N7.25E', 46.5, 7.25],
  ['7.25 E, 46.5 N', 46.5, 7.25],
  ['46.5 South, 7.25 West', -46.5, -7.25],
  ['lng=7.25 lat=46.5', 46.5, 7.25],
  ['{"lat": 46.5, "lng": 7.25}', 46.5, 7.25],
  ['"46.5, 7.25"', 46.5, 7.25],
  ['\u200e46.5,\u00a07.25.', 46.5, 7.25],
  ["N 46° 30.600' W 007° 15.300'", 46.51, -7.255],
  ['N46 30.600 W7 15.300', 46.51, -7.255],
  ['46 30 36, 7 15 18', 46.51, 7.255],
  ['46:30:36N 7:15:18W', 46.51, -7.255],
  ['46-30-36N 007-15-18W', 46.51, -7.255],
  ['46 deg 30\' 36.00" N, 7 deg 15\' 18.00" W', 46.51, -7.255],
  ['46°N 7°15′E', 46, 7.25],
  ['-0° 30\' 0", -0° 15\' 0"', -0.5, -0.25],
  ['18S 279000 8667000', -12.0509, -77.03014],
  ['32 T 412345mE 5156789mN', 46.55895, 7.85641],
  ['32N 412345 5156789', 46.55895, 7.85641],
  ['31udq4825111943', 48.8583, 2.29449],
  ['8fw4v75v+8q', 48.85831, 2.29444],
  ['GEO:46.5,7.25;crs=wgs84', 46.5, 7.25],
  ['https://www.google.com/maps/search/?api=1&query=46.5%2C-7.25', 46.5, -7.25],
  ['https://www.google.com/maps/place/46.5,7.25', 46.5, 7.25],
  ['https://www.openstreetmap.org/?mlat=46.5&mlon=7.25#map=12/46.4/7.1', 46.5, 7.25],
  ['https://maps.apple.com/place?coordinate=46.5,7.25&name=Hut', 46.5, 7.25],
  ['https://www.bing.com/maps?cp=46.5~7.25&lvl=16', 46.5, 7.25],
  ['https://waze.com/ul?ll=46.5%2C7.25&navigate=yes', 46.5, 7.25],
])('reads the spelling %s', (text, lat, lon) => {
  expect(computeDistanceM(parseCoordinates(text), { lat, lon })).toBeLessThan(2);
});

it.each([
  '46,8,5',
  '12,34',
  '01 23 45 12',
  '-46.5 N, 7.25 E',
  '46.5, 187.25',
  '32C 412345 5156789',
  '31U DQ 4825 119',
  '61T 412345 5156789',
  'geo:95,10',
  'https://example.com/2024/10.5',
])('rejects the ambiguous or impossible text %s', text => {
  expect(parseCoordinates(text)).toBeNull();
});

it('carries rounded seconds into the minutes and degrees', () => {
  expect(formatCoordinates({ lat: 47.999999, lon: 8.999999 }, 'dms')).toBe(
    '48°00\'00.0"N 9°00\'00.0"E',
  );
});

it.each(FORMATS)('reads back any position that it formats as %s', format => {
  fc.assert(
    fc.property(positionArbitrary, position => {
      expect(
        computeDistanceM(parseCoordinates(formatCoordinates(position, format)), position),
      ).toBeLessThan(3);
    }),
    { numRuns: 1000 },
  );
});

it('reads back shared text whatever the name contains', () => {
  const position = { lat: 46.5, lon: -7.25 };
  const text = buildShareText(
    { ...position, name: 'Hut 12.5, 13.5 www.example.com', address: null },
    'mgrs',
  );

  expect(parseCoordinates(text)).toEqual(position);
});

it('never throws', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'0123456789 .,°\'"NSEWTUDQ+-%:geo?q=') }),
      text => {
        expect(() => parseCoordinates(text)).not.toThrow();
      },
    ),
    { numRuns: 1000 },
  );
});
