import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { advanceTimers, ANIMATION_MILLIS, renderApp, runEvent } from '../../../../test/renderApp';

// WMM2025's official declination here is 68.49° E in mid-2027.
const POSITION = { lat: -80, lon: -120 };
const NOW = new Date('2027-07-02T12:00:00Z');
const CAMP_1112_M_SOUTH = { lat: -80.01, lon: -120, name: 'Camp', address: null, altitudeM: null };

const seedTarget = runtime => runtime.stores.compassTarget.update({ target: CAMP_1112_M_SOUTH });

async function renderCompass(options) {
  jest.setSystemTime(NOW);
  const app = await renderApp({ route: 'Compass', ...options });

  async function turnTo(magneticDeg, accuracy = 'high') {
    await runEvent(() => app.phone.sensors.emit('heading', { magneticDeg, accuracy }));
    await advanceTimers(1200);
  }

  async function press(name, role = 'button') {
    await app.user.press(screen.getByRole(role, { name }));
    await advanceTimers(ANIMATION_MILLIS);
  }

  return { ...app, turnTo, press };
}

function getRotationDeg(testId) {
  const element = screen.getByTestId(testId, { includeHiddenElements: true });
  return parseFloat(getAnimatedStyle(element).transform[0].rotate);
}

describe('heading', () => {
  it('differs between true and magnetic north by the declination', async () => {
    const { emitFix, turnTo, press } = await renderCompass();
    await emitFix(POSITION);
    await turnTo(20);
    expect(screen.getByText('88°')).toBeOnTheScreen();

    await press('Magnetic north', 'radio');

    expect(screen.getByText('20°')).toBeOnTheScreen();
  });

  it('subtracts a western declination', async () => {
    const { emitFix, turnTo } = await renderCompass();

    await emitFix({ lat: 40.71, lon: -74.01 });
    await turnTo(5);

    expect(screen.getByText(/^Magnetic 5° − declination 1[23]° W$/)).toBeOnTheScreen();
    expect(screen.getByText(/^35[23]°$/)).toBeOnTheScreen();
  });

  it('is magnetic, with the toggle disabled, without a position', async () => {
    const { turnTo } = await renderCompass();

    await turnTo(20);

    expect(screen.getByText('20°')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Magnetic north' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'True north' })).toBeDisabled();
  });

  it('turns the dial the short way through north', async () => {
    const { turnTo } = await renderCompass();
    await turnTo(350);
    const startDeg = getRotationDeg('compassRose');

    await turnTo(10);

    expect(getRotationDeg('compassRose') - startDeg).toBeCloseTo(-20, 0);
  });

  it('settles on the last reading when the sensor falls silent', async () => {
    const { phone, turnTo } = await renderCompass();
    await runEvent(() => phone.sensors.emit('heading', { magneticDeg: 10, accuracy: 'high' }));

    await turnTo(100);

    expect(screen.getByText('100°')).toBeOnTheScreen();
  });

  it('asks for calibration only while the accuracy is low', async () => {
    const { turnTo } = await renderCompass();
    await turnTo(20, 'low');
    expect(screen.getByText('Calibrate the compass')).toBeOnTheScreen();

    await turnTo(20, 'high');

    expect(screen.queryByText('Calibrate the compass')).toBeNull();
  });

  it('says when the phone has no compass sensor', async () => {
    const phone = new FakePhone();
    phone.sensors.missingNames.add('heading');

    await renderCompass({ phone });

    expect(screen.getByText('Compass sensor not found')).toBeOnTheScreen();
  });

  it('is shown on the Home tile', async () => {
    const { turnTo } = await renderCompass({ route: 'Home' });

    await turnTo(48);

    expect(screen.getByText('48° NE')).toBeOnTheScreen();
  });
});

describe('target', () => {
  it.each([
    ['true', '180°'],
    ['magnetic', '112°'],
  ])('from %s north has a bearing of %s and the same arrow', async (northRef, expectedBearing) => {
    const { emitFix, turnTo } = await renderCompass({ seed: seedTarget, settings: { northRef } });

    await emitFix(POSITION);
    await turnTo(20);

    expect(screen.getByText(expectedBearing)).toBeOnTheScreen();
    expect(getRotationDeg('targetArrow')).toBeCloseTo(180 - 68.49 - 20, 1);
  });

  it('shows the distance and the side to turn to', async () => {
    const { emitFix, turnTo } = await renderCompass({ seed: seedTarget });

    await emitFix(POSITION);
    await turnTo(200);

    expect(screen.getByText('1.11 km')).toBeOnTheScreen();
    expect(screen.getByText('Turn left')).toBeOnTheScreen();
  });

  it('vibrates once on lining up', async () => {
    const { phone, emitFix, turnTo } = await renderCompass({ seed: seedTarget });
    await emitFix(POSITION);

    for (const magneticDeg of [90, 111, 116, 112]) {
      await turnTo(magneticDeg);
    }

    expect(phone.vibration.patterns).toEqual(['tick']);
  });

  it('hides the arrow when the position is old', async () => {
    const { emitFix, turnTo } = await renderCompass({ seed: seedTarget });
    await emitFix(POSITION);
    await turnTo(20);

    await advanceTimers(15_000);

    expect(screen.queryByTestId('targetArrow', { includeHiddenElements: true })).toBeNull();
  });

  it('names the accuracy when it is too poor for an arrow', async () => {
    const { emitFix, turnTo } = await renderCompass({ seed: seedTarget });

    await emitFix({ ...POSITION, lat: -80.0095, accuracyM: 90 });
    await turnTo(20);

    expect(screen.getByText('±90 m')).toBeOnTheScreen();
  });

  it('keeps the display on while the arrow guides', async () => {
    const { phone, emitFix, turnTo } = await renderCompass({ seed: seedTarget });

    await emitFix(POSITION);
    await turnTo(20);

    expect(phone.keepAwake.holderCount).toBe(1);
  });

  it('is set from a saved place', async () => {
    const place = { ...POSITION, id: 'a', name: 'Depot', alt: null, address: null, note: '' };
    const { runtime, press } = await renderCompass({
      seed: ({ stores }) => stores.places.put({ ...place, createdAt: NOW.toISOString() }),
    });

    await press(/Choose a target/);
    await press('Choose a saved place');
    await press(/^Depot/);

    expect(runtime.stores.compassTarget.getState().target).toMatchObject({ name: 'Depot' });
  });

  it('is cleared', async () => {
    const { press } = await renderCompass({ seed: seedTarget });

    await press('Change target');
    await press('Clear target');

    expect(screen.queryByText('Camp')).toBeNull();
  });
});
