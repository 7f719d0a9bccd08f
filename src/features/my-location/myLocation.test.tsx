import { fireEvent, screen } from '@testing-library/react-native';

import { FakeGeocoder } from '../../../dev/fakes/FakeGeocoder';
import { DEFAULT_POSITION } from '../../../dev/fakes/fakeLocation';
import { FakePhone } from '../../../dev/fakes/FakePhone';
import { UnavailableCameraView } from '../../../dev/fakes/UnavailableCameraView';
import { advanceTimers, ANIMATION_MILLIS, renderApp, runEvent } from '../../../test/renderApp';
import { parseCoordinates } from '../../shared/utils/coordinates/parseCoordinates';
import { computeDestination, computeDistanceM } from '../../shared/utils/geodesy';

const KIASMA = { lat: 60.17204, lon: 24.93674 };

async function openLocated(options: Parameters<typeof renderApp>[0] = {}) {
  const geocoder = new FakeGeocoder();
  const app = await renderApp({ route: 'MyLocation', geocoder, ...options });
  await app.emitFix();
  await advanceTimers(ANIMATION_MILLIS);
  async function pressButton(name: string | RegExp) {
    await app.user.press(screen.getByRole('button', { name }));
    await advanceTimers(ANIMATION_MILLIS);
  }
  return { ...app, geocoder, pressButton };
}

describe('position', () => {
  it('shows the coordinates, accuracy and address once location is granted', async () => {
    const { user, emitFix } = await renderApp();
    await user.press(screen.getByTestId('tile-my-location'));

    await emitFix();
    await advanceTimers(ANIMATION_MILLIS);

    for (const text of ['60.16952° N', '24.94545° E', '±4 m', '18 m', 'Mikonkatu 8']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows a stale fix as the last known position', async () => {
    await openLocated();

    await advanceTimers(20_000);

    expect(screen.getByText('Last known position')).toBeOnTheScreen();
    expect(screen.queryByText('Live')).toBeNull();
  });

  it('recovers when the user returns with location allowed', async () => {
    const phone = new FakePhone();
    phone.permissions.setAll('blocked');
    const { user, emitFix } = await renderApp({ route: 'MyLocation', phone });
    await user.press(screen.getByRole('button', { name: 'Open settings' }));

    await runEvent(() => phone.appLifecycle.set(false));
    phone.permissions.setAll('granted');
    await runEvent(() => phone.appLifecycle.set(true));
    await emitFix();

    expect(screen.getByText('60.16952° N')).toBeOnTheScreen();
  });
});

describe('address', () => {
  it('credits its source', async () => {
    await openLocated();

    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  it('sets the country code', async () => {
    const { runtime } = await openLocated();

    expect(runtime.stores.settings.getState().countryCode).toBe('FI');
  });

  it('is not looked up again for GPS drift', async () => {
    const { emitFix, geocoder } = await openLocated();

    for (const bearingDeg of [0, 90, 180, 270]) {
      await advanceTimers(10_000);
      await emitFix(computeDestination(DEFAULT_POSITION, bearingDeg, 15));
    }

    expect(geocoder.lookups).toHaveLength(1);
  });

  it('is shared with Home without another lookup', async () => {
    const { pressButton, geocoder } = await openLocated();

    await pressButton('Back');

    expect(screen.getByTestId('tile-my-location')).toHaveTextContent(/Mikonkatu 8/);
    expect(geocoder.lookups).toHaveLength(1);
  });

  it('disappears as soon as the position has moved away', async () => {
    const { emitFix } = await openLocated();

    await emitFix(KIASMA);

    expect(screen.queryByText('Mikonkatu 8')).toBeNull();
  });

  it('follows real movement', async () => {
    const { emitFix } = await openLocated();
    await advanceTimers(15_000);

    await emitFix(KIASMA);
    await advanceTimers(ANIMATION_MILLIS);

    expect(screen.getByText('Kiasma')).toBeOnTheScreen();
  });

  it('is marked as nearby for a train passenger', async () => {
    const { emitFix } = await openLocated();
    await advanceTimers(15_000);
    await emitFix({ ...KIASMA, speedMs: 30 });
    await advanceTimers(ANIMATION_MILLIS);

    await emitFix({ ...computeDestination(KIASMA, 0, 90), speedMs: 30 });

    expect(screen.getByText('Near Kiasma')).toBeOnTheScreen();
  });

  it('disappears 500 m further on while travelling', async () => {
    const { emitFix } = await openLocated();

    await emitFix({ ...KIASMA, speedMs: 60 });

    expect(screen.queryByText(/Mikonkatu 8/)).toBeNull();
    expect(screen.getByText('On the move')).toBeOnTheScreen();
  });

  it('sets the country code while travelling', async () => {
    const { emitFix, runtime } = await openLocated();
    await runEvent(() => runtime.stores.settings.update({ countryCode: 'SE' }));
    await advanceTimers(15_000);

    await emitFix({ ...KIASMA, speedMs: 30 });
    await advanceTimers(ANIMATION_MILLIS);

    expect(runtime.stores.settings.getState().countryCode).toBe('FI');
  });

  it('is marked as nearby for an approximate fix', async () => {
    const { emitFix } = await openLocated();

    await emitFix({ accuracyM: 2000 });

    expect(screen.getByText('Near Mikonkatu 8')).toBeOnTheScreen();
  });

  it('gives way to the coordinates when offline', async () => {
    const phone = new FakePhone();
    phone.connectivity.set(false);

    await openLocated({ phone });

    expect(screen.getByText('Offline, so coordinates only')).toBeOnTheScreen();
    expect(screen.getByText('60.16952° N')).toBeOnTheScreen();
  });

  it('is retried after a failure', async () => {
    const geocoder = new FakeGeocoder({ errorKind: 'timeout' });
    await openLocated({ geocoder });
    geocoder.behavior.errorKind = null;

    await advanceTimers(31_000);

    expect(screen.getByText('Mikonkatu 8')).toBeOnTheScreen();
  });
});

describe.each(['decimal', 'dms', 'utm', 'mgrs'] as const)('in %s format', coordinateFormat => {
  const measureErrorM = (text?: string | null) =>
    computeDistanceM(parseCoordinates(text ?? '')!, DEFAULT_POSITION);

  it('copies text that parses back to the position', async () => {
    const { phone, pressButton } = await openLocated({ settings: { coordinateFormat } });

    await pressButton('Copy');

    expect(measureErrorM(phone.clipboard.text)).toBeLessThan(2);
  });

  it('shares text that parses back to the position', async () => {
    const { phone, pressButton } = await openLocated({ settings: { coordinateFormat } });

    await pressButton('Share');
    await pressButton(/^Text/);

    expect(measureErrorM(phone.sharing.texts[0])).toBeLessThan(2);
  });
});

describe('sharing', () => {
  it('sends the address, the coordinates and a geo: URI as text', async () => {
    const { phone, pressButton } = await openLocated();

    await pressButton('Share');
    await pressButton(/^Text/);

    expect(phone.sharing.texts).toEqual([
      'Mikonkatu 8, 00100 Helsinki, Finland\n60.16952° N, 24.94545° E\ngeo:60.169520,24.945450',
    ]);
  });

  it('looks up the address of the shared position while travelling', async () => {
    const { phone, emitFix, pressButton } = await openLocated();
    await emitFix({ ...KIASMA, speedMs: 60 });

    await pressButton('Share');
    await pressButton(/^Text/);

    expect(phone.sharing.texts[0]).toMatch(/^Kiasma, /);
  });

  it('sends the coordinates alone when the lookup takes over 3 s', async () => {
    const { phone, pressButton } = await openLocated({
      geocoder: new FakeGeocoder({ delayMillis: 60_000 }),
    });
    await pressButton('Share');

    await pressButton(/^Text/);
    await advanceTimers(3000);

    expect(phone.sharing.texts).toEqual(['60.16952° N, 24.94545° E\ngeo:60.169520,24.945450']);
  });

  it('shares once for a double tap', async () => {
    const { phone, pressButton } = await openLocated();
    await pressButton('Share');
    const row = screen.getByRole('button', { name: /^Text/ });

    await runEvent(() => fireEvent.press(row));
    await runEvent(() => fireEvent.press(row));

    expect(phone.sharing.texts).toHaveLength(1);
  });

  it('tells the recipient when the position is stale', async () => {
    const { phone, pressButton } = await openLocated();
    await advanceTimers(20_000);

    await pressButton('Share');
    await pressButton(/^Text/);

    expect(phone.sharing.texts[0]).toMatch(/^Last known position, .*\d\d:\d\d\n/);
    expect(parseCoordinates(phone.sharing.texts[0]!)).toEqual(DEFAULT_POSITION);
  });

  it('sends a map snapshot', async () => {
    const { phone, pressButton } = await openLocated();

    await pressButton('Share');
    await pressButton(/^Map snapshot/);
    await advanceTimers(1000);

    expect(phone.sharing.files).toMatchObject([{ path: '/cache/map.png', mimeType: 'image/png' }]);
  });
});

describe('photo', () => {
  it('shares the captured view with its overlay, not the camera’s file', async () => {
    const { phone, pressButton } = await openLocated({ route: 'PhotoShare' });
    await pressButton('Take photo');
    fireEvent(screen.getByLabelText('Your photo'), 'load');

    await pressButton('Share photo');

    expect(phone.sharing.files).toMatchObject([
      { path: '/cache/capture.jpg', mimeType: 'image/jpeg' },
    ]);
  });

  it('keeps the coordinates of the moment when it was taken', async () => {
    const { emitFix, pressButton } = await openLocated({ route: 'PhotoShare' });
    await pressButton('Take photo');

    await emitFix(KIASMA);

    expect(screen.getByText('60.16952° N, 24.94545° E')).toBeOnTheScreen();
  });

  it('cannot be taken without a live fix', async () => {
    await renderApp({ route: 'PhotoShare' });

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  it('recovers when the user returns with the camera allowed', async () => {
    const phone = new FakePhone();
    phone.permissions.statuses.camera = 'blocked';
    const { pressButton } = await openLocated({ route: 'PhotoShare', phone });
    await pressButton('Open settings');

    await runEvent(() => phone.appLifecycle.set(false));
    phone.permissions.statuses.camera = 'granted';
    await runEvent(() => phone.appLifecycle.set(true));

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('explains a camera that does not start', async () => {
    const phone = new FakePhone();
    phone.CameraView = UnavailableCameraView;

    await openLocated({ route: 'PhotoShare', phone });

    expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
  });
});
