import { screen, within } from '@testing-library/react-native';

import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { advanceTimers, renderApp, runEvent, terminateApp } from '../../../../test/renderApp';

const LEVEL = { x: 0, y: 0, z: 9.81 };
// The right edge is 2.4° high and the bottom edge 1.1° high.
const TILTED = { x: 0.4108, y: -0.1883, z: 9.7996 };
// The left end is 3° high.
const UPRIGHT = { x: -0.5134, y: 9.7966, z: 0 };

async function holdPhone(phone, acceleration) {
  for (let index = 0; index < 20; index += 1) {
    await runEvent(() => phone.sensors.emit('accelerometer', acceleration));
    await advanceTimers(100);
  }
}

async function renderLevel(acceleration, phone = new FakePhone()) {
  const app = await renderApp({ route: 'Level', phone });
  await holdPhone(phone, acceleration);
  return app;
}

async function renderCalibratedLevel() {
  const app = await renderLevel(TILTED);
  await app.user.press(screen.getByRole('button', { name: 'Calibrate zero' }));
  await holdPhone(app.phone, TILTED);
  await holdPhone(app.phone, TILTED);
  return app;
}

it('shows the tilt of each axis and the high edges', async () => {
  await renderLevel(TILTED);

  for (const text of [
    '2.6°',
    '+2.4°',
    '−1.1°',
    'Right edge is high',
    'Bottom edge is high',
    'Not level',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('moves the bubble to the high side', async () => {
  await renderLevel(TILTED);

  const [{ translateX }, { translateY }] = screen.getByTestId('bubble', {
    includeHiddenElements: true,
  }).props.jestAnimatedStyle.value.transform;
  expect([Math.sign(translateX), Math.sign(translateY)]).toEqual([1, 1]);
});

it('measures along the edge when the phone stands upright', async () => {
  await renderLevel(UPRIGHT);

  expect(screen.getByText('−3.0°')).toBeOnTheScreen();
  expect(screen.getByText('Left end is high')).toBeOnTheScreen();
});

it('vibrates once on reaching level', async () => {
  const { phone } = await renderLevel(TILTED);

  await holdPhone(phone, LEVEL);

  expect(phone.vibration.patterns).toEqual(['tick']);
});

it('reads zero after calibration', async () => {
  await renderCalibratedLevel();

  expect(screen.getAllByText('0.0°')).toHaveLength(3);
});

it('keeps the calibration after a relaunch', async () => {
  const { phone } = await renderCalibratedLevel();
  await terminateApp(phone);

  await renderLevel(LEVEL, phone);

  expect(screen.getByText('−2.4°')).toBeOnTheScreen();
});

it('does not apply the flat calibration on edge', async () => {
  const { phone } = await renderCalibratedLevel();

  await holdPhone(phone, UPRIGHT);

  expect(screen.getByText('−3.0°')).toBeOnTheScreen();
});

it('returns to the uncalibrated reading on Reset', async () => {
  const { phone, user } = await renderCalibratedLevel();

  await user.press(screen.getByRole('button', { name: 'Reset' }));
  await holdPhone(phone, TILTED);

  expect(screen.getByText('+2.4°')).toBeOnTheScreen();
});

it('refuses to calibrate while the phone moves', async () => {
  const { phone, user } = await renderLevel(TILTED);

  await user.press(screen.getByRole('button', { name: 'Calibrate zero' }));
  await advanceTimers(900);
  await runEvent(() => phone.sensors.emit('accelerometer', TILTED));
  await holdPhone(phone, LEVEL);

  expect(screen.getByText(/The phone moved/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reset' })).toBeNull();
});

it('says so when the phone has no accelerometer', async () => {
  const phone = new FakePhone();
  phone.sensors.missingNames.add('accelerometer');

  await renderApp({ route: 'Level', phone });

  expect(screen.getByText('Tilt sensor not found')).toBeOnTheScreen();
});

it('shows the tilt on the Home tile', async () => {
  const { phone } = await renderApp();

  await runEvent(() => phone.sensors.emit('accelerometer', TILTED));

  expect(within(screen.getByTestId('tile-level')).getByText('2.6°')).toBeOnTheScreen();
});
