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
  ['02E LP 53304 99532', -64, -174],
  ['31udq4825111943', 48.8583, 2.29449],
  ['8fw4v75v+8q', 48.85831, 2.29444],
  ['GEO:46.5,7.25;crs=wgs84', 46.5, 7.25],
  ['https://www.google.com/maps/search/?api=1&query=46.5%2C-7.25', 46.5, -7.25],
  ['https://www.google.com/maps/place/46.5,7.25', 46.5, 7.25],
  ['https://www.openstreetmap.org/?mlat=46.5&mlon=7.25#map=12/46.4/7.1', 46.5, 7.25],
  ['https://maps.apple.com/place?coordinate=46.5,7.25&name=Hut', 46.5, 7.25],
  ['https://www.bing.com/maps?cp=46.5~7.25&lvl=16', 46.5, 7.25],
  ['https://waze.com/ul?ll=46.5%2C7.25&navigate=yes', 46.5, 7.25],
  ['463036N 0071518W', 46.51, -7.255],
  ['4630.600N 00715.300W', 46.51, -7.255],
  ['4630S 00715E', -46.5, 7.25],
  ['46d30m36sN 7d15m18sW', 46.51, -7.255],
  ['46°30′36″N 7°15′18″E\ufeff / \ufeff46.51000°N 7.25500°E', 46.51, 7.255],
  ['POINT(7.25 46.5)', 46.5, 7.25],
  ['lat=46.5&lon=7.25', 46.5, 7.25],
  ['Lat 46.5 Long 7.25 Alt 300 m', 46.5, 7.25],
  ["Let's meet at 46.5000, -7.2500!", 46.5, -7.25],
  ['-46.5000, 7.2500 (Hut)', -46.5, 7.25],
  ['46.5000, 7.2500 ±5 m', 46.5, 7.25],
  ['@46.5000,7.2500,17z', 46.5, 7.25],
  ['46.5, 7.25 https://maps.app.goo.gl/Ab12Cd34Ef56', 46.5, 7.25],
  ['geo:46.5, 7.25', 46.5, 7.25],
  ['geo:51.5,-7.0E-4', 51.5, -0.0007],
  ['(see https://maps.google.com/?q=46.5, 7.25)!', 46.5, 7.25],
  ['google.com/maps/@46.5,7.25,17z', 46.5, 7.25],
  ['https://www.waze.com/live-map/directions?to=ll.46.5%2C7.25', 46.5, 7.25],
  ['https://yandex.com/maps/?ll=7.25%2C46.5&z=16', 46.5, 7.25],
])('reads the spelling %s', (text, lat, lon) => {
  expect(computeDistanceM(parseCoordinates(text), { lat, lon })).toBeLessThan(2);
});

it.each([
  'https://www.google.com/maps/dir/46.1,7.1/46.5,7.25/@46.3,7.17,11z',
  'https://www.google.com/maps/dir//46.5,7.25/@46.3,7.17,11z',
  "https://www.google.com/maps/place/46%C2%B030'00.0%22N+7%C2%B015'00.0%22E/@46.4,7.1,17z",
  'https://www.openstreetmap.org/?mlon=7.25&mlat=46.5#map=12/46.4/7.1',
  'https://www.openstreetmap.org/directions?route=46.1%2C7.1%3B46.5%2C7.25#map=12/46.3/7.17',
  'https://www.bing.com/maps?cp=46.4~7.1&sp=point.46.5_7.25_Hut',
  'https://osmand.net/map?pin=46.5,7.25#15/46.4/7.1',
  'https://yandex.ru/maps/?ll=7.1,46.4&pt=7.25,46.5,pm2rdm',
])('reads the target and not the viewport of %s', text => {
  expect(parseCoordinates(text)).toEqual({ lat: 46.5, lon: 7.25 });
});

it.each([
  '46.50000 - 7.25000',
  '- 46.50000, 7.25000',
  'Lat: 46.5 E Lon: 7.25 N',
  'Lon, lat: 7.2500, 46.5000',
  '"coordinates": [7.2500, 46.5000]',
  'Hut S 46.5000, 7.2500',
  'From 46.1000, 7.1000 to 46.5000, 7.2500',
  'geo:0,0',
  'geo:46,5,7,25',
  'geo:46.5,7.25;crs=moon-2011',
  'https://example.com/?center=7.2500,46.5000',
  'https://www.google.com/maps/dir/46.1,7.1//@46.3,7.17,11z',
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
