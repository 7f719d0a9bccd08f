import simplify from 'simplify-js';

import {
  computeWorldSize,
  projectPosition,
  type ScreenPoint,
  type WorldPoint,
} from '../../../src/shared/map/geometry/mercator';
import { toDegrees, toRadians } from '../../../src/shared/utils/geodesy';
import mapLabels from '../../data/mapLabels.json';
import { DEFAULT_POSITION } from '../../fakes/fakeLocation';
import { getRoads } from './mapData';

const LABELED_ROAD_CLASSES = ['primary', 'secondary', 'tertiary', 'street', 'pedestrian'];
const MIN_LABEL_ZOOM = 14;
const CHARACTER_WIDTH = 6.6;
const STRAIGHTNESS_TOLERANCE = 7;
const CANDIDATE_SPACING = 40;
const MIN_LABEL_GAP = 32;
const MIN_REPEAT_DISTANCE = 340;

export type CityLabel = { name: string; kind: string; point: WorldPoint; angleDeg: number };

/** Positions along every stretch of a street that is straight for the length of its name. */
function listStreetCandidates(worldSize: number): CityLabel[] {
  const roads = LABELED_ROAD_CLASSES.flatMap(roadClass =>
    getRoads().filter(road => road.class === roadClass),
  );
  return roads.flatMap(({ name, path }) => {
    const corners = simplify(path.points, STRAIGHTNESS_TOLERANCE / worldSize, true);
    return corners.flatMap((to, index) => {
      const from = corners[index - 1];
      if (!name || !from) {
        return [];
      }
      const [deltaX, deltaY] = [to.x - from.x, to.y - from.y];
      const length = Math.hypot(deltaX, deltaY) * worldSize;
      const freeLength = length - name.length * CHARACTER_WIDTH;
      // Candidates alternate to either side of the middle.
      return Array.from({ length: Math.ceil(freeLength / CANDIDATE_SPACING) }, (_, slot) => {
        const fraction = 0.5 + (Math.ceil(slot / 2) * (-1) ** slot * CANDIDATE_SPACING) / length;
        const point = { x: from.x + deltaX * fraction, y: from.y + deltaY * fraction };
        return { name, kind: 'street', point, angleDeg: toDegrees(Math.atan(deltaY / deltaX)) };
      });
    });
  });
}

/** The start, middle and end of a label that is drawn at `center`. */
export function sampleLabel({ name, angleDeg }: CityLabel, center: ScreenPoint): ScreenPoint[] {
  return [-0.5, 0, 0.5].map(fraction => ({
    x: center.x + Math.cos(toRadians(angleDeg)) * fraction * name.length * CHARACTER_WIDTH,
    y: center.y + Math.sin(toRadians(angleDeg)) * fraction * name.length * CHARACTER_WIDTH,
  }));
}

function placeLabels(worldSize: number): CityLabel[] {
  const landmarks = mapLabels.landmarks.map(({ name, kind, ...position }) => ({
    name,
    kind,
    point: projectPosition(position),
    angleDeg: 0,
  }));
  // The simulated phone's marker starts here.
  const start = projectPosition(DEFAULT_POSITION);
  const occupied = [{ name: '', sample: { x: start.x * worldSize, y: start.y * worldSize } }];
  return [...landmarks, ...listStreetCandidates(worldSize)].filter(label => {
    const samples = sampleLabel(label, {
      x: label.point.x * worldSize,
      y: label.point.y * worldSize,
    });
    const isFree = occupied.every(({ name, sample }) => {
      const minDistance = name === label.name ? MIN_REPEAT_DISTANCE : MIN_LABEL_GAP;
      return samples.every(({ x, y }) => Math.hypot(x - sample.x, y - sample.y) > minDistance);
    });
    if (isFree) {
      occupied.push(...samples.map(sample => ({ name: label.name, sample })));
    }
    return isFree;
  });
}

const labelsByZoom = new Map<number, CityLabel[]>();

/** Labels are placed for the whole city once per half zoom level, so that a pan never moves them. */
export function getCityLabels(zoom: number): CityLabel[] {
  if (zoom < MIN_LABEL_ZOOM) {
    return [];
  }
  const zoomStep = Math.min(18, Math.floor(zoom * 2) / 2);
  const labels = labelsByZoom.get(zoomStep) ?? placeLabels(computeWorldSize(zoomStep));
  labelsByZoom.set(zoomStep, labels);
  return labels;
}
