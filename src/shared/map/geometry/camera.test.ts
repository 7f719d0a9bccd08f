import fc from 'fast-check';

import { createFrame, fitCamera, toNearestScreenPoint, toWorldPoint, zoomCamera } from './camera';
import { projectPosition, toWorldCamera, unprojectPoint } from './mercator';
import { computeScale } from './scale';

const SIZE = { width: 390, height: 500 };
const CENTER = { x: 195, y: 250 };

const createDegrees = limit =>
  fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map(value => value / 1e5);

describe('projection', () => {
  it('returns to the same position at any latitude', () => {
    fc.assert(
      fc.property(createDegrees(89), createDegrees(179), (lat, lon) => {
        expect(unprojectPoint(projectPosition({ lat, lon }))).toEqual({
          lat: expect.closeTo(lat, 8),
          lon: expect.closeTo(lon, 8),
        });
      }),
    );
  });

  it('gives the poles finite coordinates', () => {
    expect(Number.isFinite(projectPosition({ lat: 90, lon: 0 }).y)).toBe(true);
  });
});

describe('createFrame', () => {
  it('centres the camera in the padded area', () => {
    expect(
      createFrame({ width: 400, height: 800 }, { top: 100, right: 40, bottom: 300, left: 0 })
        .center,
    ).toEqual({ x: 180, y: 300 });
  });
});

describe('fitCamera', () => {
  it('shows every position', () => {
    const positions = fc.array(fc.record({ lat: createDegrees(70), lon: createDegrees(60) }), {
      minLength: 1,
    });
    fc.assert(
      fc.property(positions, points => {
        const camera = toWorldCamera(fitCamera(points, SIZE));
        return points
          .map(point => toNearestScreenPoint(projectPosition(point), camera, CENTER))
          .every(({ x, y }) => x > 0 && x < SIZE.width && y > 0 && y < SIZE.height);
      }),
    );
  });

  it('takes the short way across the antimeridian', () => {
    const camera = fitCamera(
      [
        { lat: 0, lon: 179 },
        { lat: 0, lon: -177 },
      ],
      SIZE,
    );

    expect(camera.center.lon).toBeCloseTo(-179);
  });

  it('stops at maxZoom for a single position', () => {
    expect(fitCamera([{ lat: 60, lon: 25 }], SIZE, 15).zoom).toBe(15);
  });
});

describe('zoomCamera', () => {
  it('keeps the content at the focus in place', () => {
    const camera = toWorldCamera({ center: { lat: 60, lon: 25 }, zoom: 12 });
    const focus = { x: 40, y: 420 };
    const { x, y } = toWorldPoint(focus, camera, CENTER);

    const zoomed = zoomCamera(camera, 1.5, focus, CENTER);

    expect(toWorldPoint(focus, zoomed, CENTER)).toEqual({
      x: expect.closeTo(x, 12),
      y: expect.closeTo(y, 12),
    });
  });
});

describe('computeScale', () => {
  // At zoom 16, one pt covers 2.386 m on the equator and half of that at 60°.
  it.each([
    [0, 16, 'metric', '100 m', 41.9],
    [60, 16, 'metric', '50 m', 41.9],
    [0, 12, 'metric', '2 km', 52.4],
    [0, 16, 'imperial', '500 ft', 63.9],
    [0, 12, 'imperial', '1 mi', 42.2],
  ])('at latitude %d and zoom %d in %s units shows %s', (lat, zoom, units, label, width) => {
    expect(computeScale({ center: { lat, lon: 0 }, zoom }, units)).toEqual({
      label,
      width: expect.closeTo(width, 1),
    });
  });
});
