import { screen, within } from '@testing-library/react-native';

import { configureIphone } from '../../../../dev/fakes/configureIphone';
import { FakePhone } from '../../../../dev/fakes/FakePhone';
import {
  advanceTimers,
  ANIMATION_MILLIS,
  renderApp,
  runEvent,
  terminateApp,
} from '../../../../test/renderApp';
import { getDishStore } from '../store';

const HELSINKI = { lat: 60.1695, lon: 24.9455 };
const GPS_7 = {
  constellation: 'gps',
  satelliteId: 7,
  cn0DbHz: 41,
  azimuthDeg: 120,
  elevationDeg: 40,
  isUsedInFix: true,
};
const SIGNALS = [
  GPS_7,
  { ...GPS_7, cn0DbHz: 33 },
  { ...GPS_7, constellation: 'galileo', cn0DbHz: 18, isUsedInFix: false },
];

function createIphone() {
  const phone = new FakePhone();
  configureIphone(phone);
  return phone;
}

async function renderDish(satelliteLonDeg, phone = new FakePhone()) {
  const app = await renderApp({
    route: 'Satellites',
    phone,
    seed: async runtime =>
      satelliteLonDeg !== null && getDishStore(runtime).update({ satelliteLonDeg }),
  });
  await app.emitFix(HELSINKI);
  await app.user.press(screen.getByRole('radio', { name: 'Dish pointing' }));
  return app;
}

async function pressButton(user, name) {
  await user.press(screen.getByRole('button', { name }));
  await advanceTimers(ANIMATION_MILLIS);
}

async function submitLongitude(user, text) {
  await pressButton(user, 'Choose a satellite');
  await pressButton(user, 'Enter a longitude');
  await user.type(screen.getByLabelText('Orbital longitude'), text);
  await pressButton(user, 'Show angles');
}

describe('sky view', () => {
  it('shows one bar per satellite, and counts signals separately', async () => {
    const { phone } = await renderApp({ route: 'Satellites' });

    await runEvent(() => phone.gnss.signals.emit(SIGNALS));

    expect(screen.getByLabelText('Sky plot with 2 satellites')).toBeOnTheScreen();
    expect(screen.getByLabelText('GPS 7, 41 dB-Hz, used in fix')).toBeOnTheScreen();
    expect(screen.getByLabelText('Galileo 7, 18 dB-Hz, not used')).toBeOnTheScreen();
    expect(screen.getByText('3 signals')).toBeOnTheScreen();
  });

  it('drops the satellites when the receiver stops reporting', async () => {
    const { phone } = await renderApp({ route: 'Satellites' });
    await runEvent(() => phone.gnss.signals.emit(SIGNALS));

    await advanceTimers(10_000);

    expect(screen.getByText('Searching for satellites')).toBeOnTheScreen();
  });

  it('releases the receiver in the background', async () => {
    const { phone } = await renderApp({ route: 'Satellites' });

    await runEvent(() => phone.appLifecycle.set(false));

    expect(phone.gnss.signals.count).toBe(0);
  });

  it('starts the receiver once precise location is granted', async () => {
    const phone = new FakePhone();
    phone.permissions.isPrecise = false;
    const { runtime } = await renderApp({ route: 'Satellites', phone });
    expect(phone.gnss.signals.count).toBe(0);

    phone.permissions.isPrecise = true;
    await runEvent(() => runtime.location.refreshAccess());

    expect(phone.gnss.signals.count).toBe(1);
  });

  it('explains that an iPhone has no satellite data', async () => {
    await renderApp({ route: 'Satellites', phone: createIphone() });

    expect(screen.getByText(/iPhones give apps no satellite data/)).toBeOnTheScreen();
  });
});

describe('dish pointing', () => {
  beforeEach(() => {
    jest.setSystemTime(new Date('2027-01-10T12:00:00Z'));
  });

  it('shows the angles of a listed satellite, also on an iPhone', async () => {
    const { user } = await renderDish(null, createIphone());

    await pressButton(user, 'Choose a satellite');
    await pressButton(user, 'Astra 19.2° E');

    for (const text of ['186.6°', '21.6°', '3.3°', 'Clockwise']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('opens first on an iPhone once a satellite is chosen', async () => {
    await renderApp({
      route: 'Satellites',
      phone: createIphone(),
      seed: runtime => getDishStore(runtime).update({ satelliteLonDeg: 19.2 }),
    });

    expect(screen.getByRole('radio', { name: 'Dish pointing' })).toBeChecked();
  });

  it('lists only the satellites above the horizon', async () => {
    const { user } = await renderDish(null);

    await pressButton(user, 'Choose a satellite');

    expect(screen.getByText('Hot Bird 13° E')).toBeOnTheScreen();
    expect(screen.queryByText('DirecTV 101° W')).toBeNull();
  });

  it('subtracts the easterly declination for the magnetic azimuth', async () => {
    await renderDish(19.2);

    expect(screen.getByText(/^True · 176\.\d° magnetic$/)).toBeOnTheScreen();
  });

  it.each([
    [150, /^Turn 2[67]° right$/],
    [200, /^Turn 2[34]° left$/],
    [176, 'Lined up'],
  ])('guides a magnetic heading of %d° with %s', async (magneticDeg, expectedText) => {
    const { phone } = await renderDish(19.2);

    await runEvent(() => phone.sensors.emit('heading', { magneticDeg, accuracy: 'high' }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps a typed longitude after a relaunch', async () => {
    const { phone, user } = await renderDish(null);
    await submitLongitude(user, '12,5 w');
    await terminateApp(phone);

    await renderDish(null, phone);

    expect(screen.getByText('12.5° W')).toBeOnTheScreen();
  });

  it('rejects a longitude out of range', async () => {
    const { user } = await renderDish(null);

    await submitLongitude(user, '192 W');

    expect(screen.getByText(/Enter up to 180 degrees/)).toBeOnTheScreen();
  });

  it('gives no angles for a satellite below the horizon', async () => {
    await renderDish(-101);

    expect(screen.getByText(/24\.8° below the horizon/)).toBeOnTheScreen();
    expect(screen.queryByText('Azimuth')).toBeNull();
  });
});

describe('Home tile', () => {
  const getTile = () => within(screen.getByTestId('tile-satellites'));

  it('shows the satellites in the fix', async () => {
    const { phone } = await renderApp();

    await runEvent(() => phone.gnss.signals.emit(SIGNALS));

    expect(getTile().getByText('1 of 2')).toBeOnTheScreen();
  });

  it('leaves the receiver off in balanced battery mode', async () => {
    const { phone } = await renderApp({ settings: { batteryMode: 'balanced' } });

    expect(phone.gnss.signals.count).toBe(0);
  });

  it('shows the accuracy on an iPhone', async () => {
    const { emitFix } = await renderApp({ phone: createIphone() });

    await emitFix({ accuracyM: 6 });

    expect(getTile().getByText('±6 m')).toBeOnTheScreen();
  });
});
