import { computeBearingDeg, computeDestination, computeDistanceM } from './geodesy';

it('measures one degree of latitude as 111,195 m', () => {
  expect(computeDistanceM({ lat: 46, lon: 8 }, { lat: 47, lon: 8 })).toBeCloseTo(111_195, 0);
});

it('measures the short way across the antimeridian', () => {
  expect(computeDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_195, 0);
});

it('gives due west a bearing of 270°', () => {
  expect(computeBearingDeg({ lat: 0, lon: 8 }, { lat: 0, lon: 7 })).toBeCloseTo(270);
});

it('wraps a destination beyond the antimeridian', () => {
  expect(computeDestination({ lat: 0, lon: 179.5 }, 90, 111_195).lon).toBeCloseTo(-179.5);
});
