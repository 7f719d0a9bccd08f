import { addSpeedSample, EMPTY_PROFILE } from './speedProfile';

it('covers a ten-hour trip in fewer than 80 samples', () => {
  let profile = EMPTY_PROFILE;
  for (let elapsedS = 0; elapsedS <= 36_000; elapsedS += 1) {
    profile = addSpeedSample(profile, elapsedS, 25);
  }

  expect(profile.samples.length).toBeLessThan(80);
  expect(profile.samples[0][0]).toBeLessThan(1000);
  expect(profile.samples.at(-1)[0]).toBeGreaterThan(35_000);
});

it('records no sample for an unknown speed', () => {
  expect(addSpeedSample(EMPTY_PROFILE, 5, null).samples).toEqual([]);
});
