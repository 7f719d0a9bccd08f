import { screen } from '@testing-library/react-native';

import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { advanceTimers, ANIMATION_MILLIS, renderApp } from '../../../../test/renderApp';
import { getMeterStore, getTripsStore } from '../store';
import { createTrip, finishTrip } from '../utils/trip';

const seedLimit = runtime => runtime.stores.speedSettings.update({ limitMs: 50 / 3.6 });
const seedOdometer = runtime => getMeterStore(runtime).update({ odometerM: 1_284_600 });
const seedTrip = runtime =>
  getTripsStore(runtime).put({
    ...finishTrip(createTrip(new Date()), new Date()),
    distanceM: 12_400,
  });

async function renderSpeedometer(options) {
  const app = await renderApp({ route: 'Speedometer', ...options });
  let lat = 46;

  async function drive(speedKmh, fixCount) {
    for (let index = 0; index < fixCount; index += 1) {
      lat += speedKmh / 3.6 / 111_194.93;
      await app.emitFix({ lat, lon: 8, speedMs: speedKmh / 3.6 });
      await advanceTimers(1000);
    }
  }

  async function press(name) {
    await app.user.press(screen.getByRole('button', { name }));
    await advanceTimers(ANIMATION_MILLIS);
  }

  return { ...app, drive, press };
}

function createBlockedPhone() {
  const phone = new FakePhone();
  phone.permissions.setAll('blocked');
  return phone;
}

describe('speed', () => {
  it('is shown in mph in imperial units', async () => {
    const { drive } = await renderSpeedometer({ settings: { units: 'imperial' } });

    await drive(96.56, 1);

    expect(screen.getByLabelText('Speed 60 mph')).toBeOnTheScreen();
  });

  it('comes from distance and time when the fixes report none', async () => {
    const { emitFix } = await renderSpeedometer();

    await emitFix({ lat: 46, lon: 8, speedMs: null });
    await advanceTimers(10_000);
    await emitFix({ lat: 46.001, lon: 8, speedMs: null });

    expect(screen.getByLabelText('Speed 40 km/h')).toBeOnTheScreen();
  });

  it('reads 0 for the noise of a receiver at rest', async () => {
    const { emitFix } = await renderSpeedometer();

    await emitFix({ speedMs: 0.3 });

    expect(screen.getByLabelText('Speed 0 km/h')).toBeOnTheScreen();
  });

  it('is unknown after the signal is lost', async () => {
    const { drive } = await renderSpeedometer();
    await drive(60, 1);

    await advanceTimers(15_000);

    expect(screen.getByLabelText('Speed unknown')).toBeOnTheScreen();
  });

  it('is shown on the Home tile', async () => {
    const { drive } = await renderSpeedometer({ route: 'Home' });

    await drive(42, 1);

    expect(screen.getByText('42 km/h')).toBeOnTheScreen();
  });
});

describe('limit', () => {
  it('turns the screen red and vibrates after 3 s at 60 km/h with a limit of 50', async () => {
    const { phone, drive } = await renderSpeedometer({ seed: seedLimit });

    await drive(60, 3);

    const background = screen.getByTestId('overLimitBackground');
    expect(background).toHaveStyle({ backgroundColor: '#B3141B' });
    expect(background).toHaveAnimatedStyle({ opacity: 1 });
    expect(screen.getByText('10 km/h over the limit')).toBeOnTheScreen();
    expect(phone.vibration.patterns).toEqual(['overSpeed']);
  });

  it('clears the red below 95% of the limit', async () => {
    const { drive } = await renderSpeedometer({ seed: seedLimit });
    await drive(60, 3);

    await drive(47, 1);

    expect(screen.getByTestId('overLimitBackground')).toHaveAnimatedStyle({ opacity: 0 });
  });

  it('only vibrates when the sound is switched off', async () => {
    const { phone, user, drive } = await renderSpeedometer({ seed: seedLimit });
    await user.press(screen.getByRole('switch', { name: 'Warning sound' }));

    await drive(60, 3);

    expect(phone.vibration.patterns).toEqual(['overSpeed']);
    expect(phone.sound.playedNames).toEqual([]);
  });

  it('can be typed', async () => {
    const { user, press } = await renderSpeedometer();

    await press('Set speed limit');
    await user.paste(screen.getByLabelText('Limit in km/h'), '80');
    await press('Save');

    expect(screen.getByRole('button', { name: 'Speed limit: 80 km/h' })).toBeOnTheScreen();
  });

  it('can be stepped', async () => {
    const { press } = await renderSpeedometer({ seed: seedLimit });

    await press('Raise the limit');

    expect(screen.getByRole('button', { name: 'Speed limit: 55 km/h' })).toBeOnTheScreen();
  });
});

describe('statistics', () => {
  it('show the maximum, the average and the odometer', async () => {
    const { drive } = await renderSpeedometer();

    await drive(108, 3);
    await drive(72, 2);

    expect(
      screen.getByLabelText(/Maximum 108 km\/h, average 90 km\/h, odometer 0.10 km/),
    ).toBeOnTheScreen();
  });

  it.each([
    [true, '0.00 km'],
    [false, '1,284.6 km'],
  ])('after answering %s to the odometer reset show %s', async (isConfirmed, expected) => {
    const { phone, press } = await renderSpeedometer({ seed: seedOdometer });
    phone.dialogs.isConfirmed = isConfirmed;

    await press(/Reset$/);
    await press(/Reset odometer/);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('trips', () => {
  it('lists a trip after Start and Stop', async () => {
    const { drive, press } = await renderSpeedometer();

    await press('Start trip');
    await drive(72, 4);
    await press('Stop trip');
    await press(/^Trips/);

    expect(screen.getByText('1 trip · 60 m')).toBeOnTheScreen();
  });

  it('keeps recording on Home', async () => {
    const { drive, press } = await renderSpeedometer();

    await press('Start trip');
    await press('Back');
    await drive(72, 4);

    expect(screen.getByText('Recording trip')).toBeOnTheScreen();
    expect(screen.getByText('60 m')).toBeOnTheScreen();
  });

  it('deletes a trip', async () => {
    const { press } = await renderSpeedometer({ route: 'Trips', seed: seedTrip });

    await press(/Delete the trip/);

    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
  });

  it('restores a deleted trip with Undo', async () => {
    const { press } = await renderSpeedometer({ route: 'Trips', seed: seedTrip });
    await press(/Delete the trip/);

    await press('Undo');

    expect(screen.getByText('12.4 km')).toBeOnTheScreen();
  });

  it('stay reachable with location denied', async () => {
    const { press } = await renderSpeedometer({ phone: createBlockedPhone(), seed: seedTrip });

    await press(/^Trips/);

    expect(screen.getByText('12.4 km')).toBeOnTheScreen();
  });
});

it('offers the settings when location is denied', async () => {
  const { phone, press } = await renderSpeedometer({ phone: createBlockedPhone() });

  await press('Open settings');

  expect(phone.permissions.openedSettings).toEqual(['app']);
});

it('keeps the display on until the screen closes', async () => {
  const { phone, press } = await renderSpeedometer();
  expect(phone.keepAwake.holderCount).toBe(1);

  await press('Back');

  expect(phone.keepAwake.holderCount).toBe(0);
});
