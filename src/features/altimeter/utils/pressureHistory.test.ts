import { createGaussianSource } from '../../../../test/simulateFixes';
import {
  addPressureSample,
  computePressureTrend,
  correctSamplesForAltitude,
} from './pressureHistory';

const MINUTE_MILLIS = 60_000;
const NOW_MILLIS = Date.UTC(2027, 0, 1);
/** From the tables of the standard atmosphere. */
const PRESSURE_AT_200_M_HPA = 989.45;

function createSample(ageMin, pressureHpa, altitudeM = 0, accuracyM = 4) {
  return {
    timestampMillis: NOW_MILLIS - ageMin * MINUTE_MILLIS,
    pressureHpa,
    altitudeM,
    accuracyM,
  };
}

const computeTrend = (...samples) => computePressureTrend(samples, NOW_MILLIS);

describe('recording', () => {
  it('skips a sample within five minutes of the last', () => {
    const samples = [createSample(4, 1000)];

    expect(addPressureSample(samples, createSample(0, 1001))).toBe(samples);
  });

  it('drops samples older than six hours', () => {
    const samples = [createSample(361, 1000), createSample(360, 1001)];

    expect(addPressureSample(samples, createSample(0, 1002))).toEqual([
      createSample(360, 1001),
      createSample(0, 1002),
    ]);
  });

  it('continues after the clock is set back', () => {
    const sample = createSample(0, 1001);

    expect(addPressureSample([createSample(-600, 1000)], sample)).toEqual([sample]);
  });
});

describe('chart', () => {
  it('shows an earlier, lower sample as it would have read at the latest altitude', () => {
    const samples = [createSample(60, 1013.25), createSample(0, PRESSURE_AT_200_M_HPA, 200)];

    expect(correctSamplesForAltitude(samples, NOW_MILLIS)[0].pressureHpa).toBeCloseTo(
      PRESSURE_AT_200_M_HPA,
      1,
    );
  });

  it('leaves a sample unchanged when the altitudes differ only by GPS noise', () => {
    const samples = [createSample(60, 1000, 7), createSample(0, 1000, 0)];

    expect(correctSamplesForAltitude(samples, NOW_MILLIS)[0].pressureHpa).toBe(1000);
  });
});

describe('trend', () => {
  it.each([
    [1006.3, 'falling'],
    [1008.5, 'steady'],
    [1010.1, 'rising'],
  ])('from 1008.1 to %d hPa is %s', (pressureHpa, expected) => {
    expect(computeTrend(createSample(180, 1008.1), createSample(0, pressureHpa)).state).toBe(
      expected,
    );
  });

  it('starts from the sample nearest to three hours ago', () => {
    const trend = computeTrend(
      createSample(350, 1012),
      createSample(170, 1008),
      createSample(60, 1007),
      createSample(0, 1006),
    );

    expect(trend).toMatchObject({ changeHpa: -2, spanMillis: 170 * MINUTE_MILLIS });
  });

  it('needs an hour between two samples', () => {
    expect(computeTrend(createSample(55, 1010), createSample(0, 1005)).state).toBe('collecting');
  });

  it('needs a recent sample', () => {
    expect(computeTrend(createSample(200, 1010), createSample(20, 1005)).state).toBe('collecting');
  });

  it('is steady after a climb of 200 m in constant weather', () => {
    const samples = [createSample(180, 1013.25), createSample(0, PRESSURE_AT_200_M_HPA, 200)];

    expect(computeTrend(...samples).state).toBe('steady');
  });

  it('finds falling pressure during a climb of 200 m', () => {
    const samples = [createSample(180, 1013.25), createSample(0, PRESSURE_AT_200_M_HPA - 5, 200)];

    expect(computeTrend(...samples)).toMatchObject({
      state: 'falling',
      changeHpa: expect.closeTo(-5, 1),
    });
  });

  it('is withheld after a climb of 1,000 m', () => {
    const samples = [createSample(180, 1013.25), createSample(0, 895, 1000)];

    expect(computeTrend(...samples).state).toBe('heightChanged');
  });

  it('is unclear when GPS is too inaccurate to rule out a climb', () => {
    const samples = [createSample(180, 1010, 0, 15), createSample(0, 1008, 0, 15)];

    expect(computeTrend(...samples).state).toBe('uncertain');
  });

  it('takes under 5% of climbs of up to 300 m for weather, with 8 m of GPS error', () => {
    const getGaussian = createGaussianSource(1);
    const states = Array.from({ length: 300 }, (_, climbM) => {
      // An isothermal atmosphere at 0 °C, which is 15 °C colder than the standard one.
      const pressureHpa = 1013.25 * Math.exp(-climbM / 7995);
      return computeTrend(
        createSample(180, 1013.25, 8 * getGaussian(), 8),
        createSample(0, pressureHpa, climbM + 8 * getGaussian(), 8),
      ).state;
    });

    expect(states.filter(state => ['rising', 'falling'].includes(state)).length).toBeLessThan(15);
  });
});
