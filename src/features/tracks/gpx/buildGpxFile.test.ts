import { createClimb, createDocument } from '../../../../test/trackFixtures';
import { createTimeSlicer } from '../utils/createTimeSlicer';
import { buildGpxFile } from './buildGpxFile';
import { parseGpx } from './parseGpx';
import { serializeGpx } from './serializeGpx';

const POINTS = createClimb(1000).map(point => ({ ...point, name: 'Säntis' }));
const WITHOUT_SPEEDS = createDocument(POINTS);
const WITH_SPEEDS = createDocument(POINTS.map(point => ({ ...point, speedMs: 1.25 })));

function getSizeBytes(gpx) {
  return Buffer.byteLength(serializeGpx(gpx));
}

async function buildAndParse(maxBytes) {
  const { parts, limitation } = await buildGpxFile(WITH_SPEEDS, maxBytes, createTimeSlicer());
  return { gpx: await parseGpx(Buffer.from(parts.join(''))), limitation };
}

it('keeps everything in a file that is exactly at the limit', async () => {
  expect(await buildAndParse(getSizeBytes(WITH_SPEEDS))).toEqual({
    gpx: WITH_SPEEDS,
    limitation: null,
  });
});

it('leaves out only the speeds of a file that is one byte over the limit', async () => {
  expect(await buildAndParse(getSizeBytes(WITH_SPEEDS) - 1)).toEqual({
    gpx: WITHOUT_SPEEDS,
    limitation: 'withoutSpeeds',
  });
});

it('keeps everything in a file that is too large even without speeds', async () => {
  expect(await buildAndParse(getSizeBytes(WITHOUT_SPEEDS) - 1)).toEqual({
    gpx: WITH_SPEEDS,
    limitation: 'tooLarge',
  });
});
