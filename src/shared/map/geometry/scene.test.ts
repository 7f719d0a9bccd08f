import { selectVisibleMarkers } from '../grid/selectVisibleMarkers';
import { createFrame } from './camera';
import { computeGraticule } from './graticule';
import { projectPosition, toWorldCamera } from './mercator';
import { createLineData, createRingData, projectCircle, projectLine } from './paths';
import { computeNestedTransform, createScene } from './scene';
import { listTiles } from './tiles';

const FRAME = createFrame({ width: 400, height: 800 }, { top: 0, right: 0, bottom: 0, left: 0 });

function createSceneAt(lat, lon, zoom) {
  return createScene(toWorldCamera({ center: { lat, lon }, zoom }), FRAME);
}

function listXs(pathData) {
  return [...pathData.matchAll(/[ML](\S+) /g)].map(match => Number(match[1]));
}

function measureWidth(pathData) {
  return Math.max(...listXs(pathData)) - Math.min(...listXs(pathData));
}

describe('paths', () => {
  it.each([179.9, -179.9])(
    'draws a line the short way across the antimeridian, seen from %d°',
    lon => {
      const path = projectLine([
        { lat: 0, lon: 179.9 },
        { lat: 0, lon: -179.9 },
      ]);

      expect(measureWidth(createLineData(path, createSceneAt(0, lon, 10)))).toBeCloseTo(
        (0.2 / 360) * 256 * 2 ** 10,
        0,
      );
    },
  );

  it('bends a long line along the great circle', () => {
    const path = projectLine([
      { lat: 60, lon: -45 },
      { lat: 60, lon: 45 },
    ]);

    expect(path.min.y).toBeCloseTo(projectPosition({ lat: 67.79, lon: 0 }).y, 3);
  });

  it('clips a line that is far longer than the scene', () => {
    const scene = createSceneAt(0, 0, 20);
    const path = projectLine([
      { lat: 0, lon: -10 },
      { lat: 0, lon: 10 },
    ]);

    expect(measureWidth(createLineData(path, scene))).toBeLessThan(scene.width + 50);
  });

  it('drops the points that are too close to see', () => {
    const points = Array.from({ length: 2000 }, (_, index) => ({ lat: 0, lon: index / 1e6 }));

    expect(listXs(createLineData(projectLine(points), createSceneAt(0, 0, 16)))).toHaveLength(2);
  });

  it('draws nothing for a line without points', () => {
    expect(createLineData(projectLine([]), createSceneAt(0, 0, 16))).toBe('');
  });

  it('draws a circle twice as wide at 60° as on the equator', () => {
    const measureCircle = lat =>
      measureWidth(createRingData(projectCircle({ lat, lon: 0 }, 200), createSceneAt(lat, 0, 16)));

    expect(measureCircle(60) / measureCircle(0)).toBeCloseTo(2, 1);
  });

  it('fills a circle around the pole up to the pole', () => {
    expect(projectCircle({ lat: 89, lon: 0 }, 500_000).min.y).toBe(
      projectPosition({ lat: 90, lon: 0 }).y,
    );
  });
});

describe('computeGraticule', () => {
  it('changes hemisphere at the antimeridian', () => {
    const labels = computeGraticule(createSceneAt(0, 180, 7)).meridians.map(line => line.label);

    expect(labels).toEqual(expect.arrayContaining(['179° E', '180°', '179° W']));
  });

  it.each([1, 4, 10, 21])('draws a bounded number of parallels near the pole at zoom %d', zoom => {
    const { parallels } = computeGraticule(createSceneAt(89, 0, zoom));

    expect(parallels.length).toBeGreaterThan(0);
    expect(parallels.length).toBeLessThan(60);
  });
});

describe('listTiles', () => {
  const listUrls = (maxZoom, scene) =>
    listTiles({ urlTemplate: '{z}/{x}/{y}', maxZoom }, scene).map(tile => tile.url);

  it('wraps columns at the antimeridian', () => {
    expect(listUrls(10, createSceneAt(0, 180, 4))).toEqual(
      expect.arrayContaining(['4/15/8', '4/0/8']),
    );
  });

  it('enlarges the tiles of maxZoom', () => {
    expect(listUrls(7, createSceneAt(60.17, 24.94, 16))).toEqual(['7/72/37']);
  });

  it('requests no rows beyond the poles', () => {
    expect(new Set(listUrls(10, createSceneAt(0, 0, 1)))).toEqual(
      new Set(['1/0/0', '1/1/0', '1/0/1', '1/1/1']),
    );
  });
});

describe('selectVisibleMarkers', () => {
  const createMarker = (id, lat, lon) => ({ id, kind: 'dot', position: { lat, lon } });

  it('keeps a marker on the other side of the antimeridian and drops a distant one', () => {
    const markers = [createMarker('near', 0, -179.99), createMarker('far', 0, 170)];

    expect(selectVisibleMarkers(markers, createSceneAt(0, 179.99, 12))).toEqual([markers[0]]);
  });

  it('thins hundreds of overlapping markers but keeps the glowing one', () => {
    const markers = Array.from({ length: 500 }, (_, index) => ({
      ...createMarker(`${index}`, 10, 10),
      isGlowing: index === 300,
    }));

    expect(
      selectVisibleMarkers(markers, createSceneAt(10, 10, 12)).map(marker => marker.id),
    ).toEqual(['0', '300']);
  });
});

it('aligns a scene that is one level closer inside its parent', () => {
  const size = { width: 100, height: 200 };
  const parentScene = { ...size, origin: { x: 0, y: 0 }, zoom: 0, worldSize: 256 };
  const scene = { ...size, origin: { x: 0.25, y: 0.5 }, zoom: 1, worldSize: 512 };

  // Halving moves the view's corner by a quarter of its size, and the corner belongs at (64, 128).
  expect(computeNestedTransform(scene, parentScene)).toEqual([
    { translateX: 39 },
    { translateY: 78 },
    { scale: 0.5 },
  ]);
});
