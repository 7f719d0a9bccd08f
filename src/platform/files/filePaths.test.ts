import { convertToFileUri, convertToPath, sanitizeFileName } from './filePaths';

it.each([
  ['Pyhä–Luosto 2.5 km.gpx', 'Pyhä–Luosto 2.5 km.gpx'],
  ['富士山 🗻.gpx', '富士山 🗻.gpx'],
  ['10/01/2027 12:30.gpx', '10 01 2027 12 30.gpx'],
  ['../../settings.gpx', 'settings.gpx'],
  ['Day #1 100%?\n.gpx', 'Day 1 100.gpx'],
  ['Cut \ud83d.gpx', 'Cut.gpx'],
  ['///.gpx', 'Trigpoint.gpx'],
  ['..', 'Trigpoint'],
])('sanitizes the file name %j to %j', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

it('shortens a long name to the 255-byte limit between code points', () => {
  const fileName = sanitizeFileName(`${'🗻'.repeat(200)}.gpx`);

  expect(fileName).toMatch(/^(🗻)+\.gpx$/u);
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

it.each(['/cache/Pyhä 1.gpx', 'file:///cache/Pyh%C3%A4%201.gpx'])(
  'converts %s to both forms',
  pathOrUri => {
    expect(convertToPath(pathOrUri)).toBe('/cache/Pyhä 1.gpx');
    expect(convertToFileUri(pathOrUri)).toBe('file:///cache/Pyh%C3%A4%201.gpx');
  },
);
