import { summarizeSky } from './summarizeSky';

function createSignal(overrides) {
  return {
    constellation: 'gps',
    satelliteId: 7,
    cn0DbHz: 30,
    azimuthDeg: 120,
    elevationDeg: 40,
    isUsedInFix: false,
    ...overrides,
  };
}

it('counts a satellite once across its frequencies, and tells constellations with the same ID apart', () => {
  const sky = summarizeSky([
    createSignal({ isUsedInFix: true }),
    createSignal({ isUsedInFix: true }),
    createSignal({ constellation: 'galileo' }),
  ]);

  expect(sky.satellites).toHaveLength(2);
  expect(sky).toMatchObject({ usedCount: 1, signalCount: 3 });
});

it('counts a satellite as used when only its weaker frequency is', () => {
  const sky = summarizeSky([createSignal({ cn0DbHz: 41 }), createSignal({ isUsedInFix: true })]);

  expect(sky.satellites).toMatchObject([{ cn0DbHz: 41, isUsedInFix: true }]);
});

it('takes the position from the frequency that has one', () => {
  const sky = summarizeSky([createSignal({ azimuthDeg: 0, elevationDeg: 0 }), createSignal()]);

  expect(sky.satellites).toMatchObject([{ azimuthDeg: 120, elevationDeg: 40 }]);
});

it('counts no signal for a satellite that is expected but not received', () => {
  expect(summarizeSky([createSignal({ cn0DbHz: 0 })])).toMatchObject({
    signalCount: 0,
    strongestCn0DbHz: null,
  });
});

it('orders the used satellites first, then by ID', () => {
  const sky = summarizeSky([
    createSignal({ satelliteId: 9, cn0DbHz: 44 }),
    createSignal({ satelliteId: 2 }),
    createSignal({ satelliteId: 30, isUsedInFix: true }),
  ]);

  expect(sky.satellites.map(satellite => satellite.satelliteId)).toEqual([30, 2, 9]);
});
