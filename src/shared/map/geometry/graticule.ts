import { normalizeSignedDeg, toRadians } from '../../utils/geodesy';
import { projectPosition, unprojectPoint } from './mercator';
import { getFarCorner, type MapScene } from './scene';

const MIN_LINE_SPACING = 56;
const STEPS_DEG = [
  0.00002, 0.00005, 0.0001, 0.0002, 0.0005, 0.001, 0.002, 0.005, 0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1,
  2, 5, 10, 15, 30,
];
const MAX_STEP_DEG = 45;

/** `offset` is the line's x or y in the scene. `index` counts steps from the equator or the prime meridian. */
export type GraticuleLine = { index: number; offset: number; label: string };

export type Graticule = { meridians: GraticuleLine[]; parallels: GraticuleLine[] };

function chooseStepDeg(pointsPerDeg: number): number {
  return STEPS_DEG.find(stepDeg => stepDeg * pointsPerDeg >= MIN_LINE_SPACING) ?? MAX_STEP_DEG;
}

function listIndexes(minDeg: number, maxDeg: number, stepDeg: number): number[] {
  const firstIndex = Math.ceil(minDeg / stepDeg);
  return Array.from(
    { length: Math.floor(maxDeg / stepDeg) - firstIndex + 1 },
    (_, count) => firstIndex + count,
  );
}

function formatAngle(
  angleDeg: number,
  stepDeg: number,
  positiveLetter: string,
  negativeLetter: string,
): string {
  const digits = Math.abs(angleDeg).toFixed(Math.max(0, Math.ceil(-Math.log10(stepDeg) - 1e-9)));
  const hasHemisphere = Number(digits) % 180 !== 0;
  return hasHemisphere
    ? `${digits}° ${angleDeg > 0 ? positiveLetter : negativeLetter}`
    : `${digits}°`;
}

export function computeGraticule(scene: MapScene): Graticule {
  const { origin, worldSize } = scene;
  const farCorner = getFarCorner(scene);
  const middleLat = unprojectPoint({ x: 0, y: (origin.y + farCorner.y) / 2 }).lat;
  const southLat = unprojectPoint(farCorner).lat;
  const northLat = unprojectPoint(origin).lat;
  const lonStepDeg = chooseStepDeg(worldSize / 360);
  const latStepDeg = chooseStepDeg(worldSize / 360 / Math.cos(toRadians(middleLat)));

  const meridians = listIndexes((origin.x - 0.5) * 360, (farCorner.x - 0.5) * 360, lonStepDeg).map(
    index => ({
      index,
      offset: (projectPosition({ lat: 0, lon: index * lonStepDeg }).x - origin.x) * worldSize,
      label: formatAngle(normalizeSignedDeg(index * lonStepDeg), lonStepDeg, 'E', 'W'),
    }),
  );
  const parallels = listIndexes(southLat, northLat, latStepDeg)
    .map(index => ({
      index,
      offset: (projectPosition({ lat: index * latStepDeg, lon: 0 }).y - origin.y) * worldSize,
      label: formatAngle(index * latStepDeg, latStepDeg, 'N', 'S'),
    }))
    // Near a pole the spacing varies so much within a scene that the lines towards the equator merge.
    .filter(
      (line, index, lines) =>
        (lines[index - 1]?.offset ?? Infinity) - line.offset > MIN_LINE_SPACING / 4,
    );
  return { meridians, parallels };
}
