import { computeCalibration } from './calibration';
import { createTiltFilter } from './createTiltFilter';
import { computeSlopeDeg, computeTilt, selectPose } from './tilt';

// 9.81 m/s² times the sine and cosine of 5°.
const SIN_5 = 0.855;
const COS_5 = 9.7727;

describe('computeTilt', () => {
  it.each([
    ['faceUp', { x: SIN_5, y: 0, z: COS_5 }, 5, 0],
    ['faceUp', { x: 0, y: -SIN_5, z: COS_5 }, 0, -5],
    ['faceDown', { x: SIN_5, y: 0, z: -COS_5 }, 5, 0],
    ['bottomEdge', { x: SIN_5, y: COS_5, z: 0 }, 5, 0],
    ['bottomEdge', { x: 0, y: COS_5, z: SIN_5 }, 0, 5],
    ['leftEdge', { x: COS_5, y: -SIN_5, z: 0 }, 5, 0],
    ['rightEdge', { x: -COS_5, y: SIN_5, z: 0 }, 5, 0],
    ['topEdge', { x: -SIN_5, y: -COS_5, z: 0 }, 5, 0],
    ['topEdge', { x: SIN_5, y: -COS_5, z: 0 }, -5, 0],
  ])('measures %s with gravity %j as x %d° and y %d°', (pose, gravity, xDeg, yDeg) => {
    expect(computeTilt(gravity, pose)).toEqual({
      xDeg: expect.closeTo(xDeg, 2),
      yDeg: expect.closeTo(yDeg, 2),
    });
  });
});

describe('computeSlopeDeg', () => {
  it('combines both axes of a flat phone', () => {
    expect(computeSlopeDeg({ xDeg: 30, yDeg: 30 }, 'faceUp')).toBeCloseTo(45);
  });

  it('ignores the lean of a phone on edge', () => {
    expect(computeSlopeDeg({ xDeg: -1, yDeg: 12 }, 'leftEdge')).toBe(1);
  });
});

describe('selectPose', () => {
  it('chooses the side that faces down', () => {
    expect(selectPose({ x: -9, y: 2, z: 3 }, null)).toBe('rightEdge');
  });

  it('keeps the previous pose just past 45°', () => {
    expect(selectPose({ x: 0, y: 7.2, z: 6.7 }, 'faceUp')).toBe('faceUp');
  });

  it('changes pose well past 45°', () => {
    expect(selectPose({ x: 0, y: 8, z: 5.6 }, 'faceUp')).toBe('bottomEdge');
  });
});

describe('createTiltFilter', () => {
  it('starts at the first reading', () => {
    expect(createTiltFilter()({ x: SIN_5, y: 0, z: COS_5 }, 0).xDeg).toBeCloseTo(5);
  });

  it('damps a single 5° jolt to under 0.5°', () => {
    const filterTilt = createTiltFilter();
    filterTilt({ x: 0, y: 0, z: 9.81 }, 0);

    expect(filterTilt({ x: SIN_5, y: 0, z: COS_5 }, 16).xDeg).toBeLessThan(0.5);
  });
});

describe('computeCalibration', () => {
  const createSample = (xDeg, yDeg = 0, pose = 'faceUp') => ({ xDeg, yDeg, pose });

  it('averages the samples', () => {
    expect(computeCalibration([createSample(1, -2), createSample(1.25, -2)])).toEqual({
      outcome: 'measured',
      pose: 'faceUp',
      offset: { xDeg: 1.125, yDeg: -2 },
    });
  });

  it('leaves the lean out of the offset on edge', () => {
    expect(computeCalibration([createSample(1, 14, 'leftEdge')]).offset).toEqual({
      xDeg: 1,
      yDeg: 0,
    });
  });

  it.each([
    ['moved', [createSample(0), createSample(1)]],
    ['moved', [createSample(0), createSample(0, 0, 'leftEdge')]],
    ['tooSteep', [createSample(11)]],
    ['noReading', []],
  ])('reports %s for %j', (outcome, samples) => {
    expect(computeCalibration(samples)).toEqual({ outcome });
  });
});
