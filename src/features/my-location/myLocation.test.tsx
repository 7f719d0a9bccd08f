import { screen } from '@testing-library/react-native';

import { FakeGeocoder } from '../../../dev/fakes/FakeGeocoder';
import { DEFAULT_POSITION } from '../../../dev/fakes/fakeLocation';
import { FakePhone } from '../../../dev/fakes/FakePhone';
import { KIASMA, openMyLocation } from '../../../test/openMyLocation';
import { advanceTimers, ANIMATION_MILLIS, renderApp, runEvent } from '../../../test/renderApp';
import { computeDestination } from '../../shared/utils/geodesy';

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
    await openMyLocation();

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
    await openMyLocation();

    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  it('sets the country code', async () => {
    const { runtime } = await openMyLocation();

    expect(runtime.stores.settings.getState().countryCode).toBe('FI');
  });

  it('is not looked up again for GPS drift', async () => {
    const { emitFix, geocoder } = await openMyLocation();

    for (const bearingDeg of [0, 90, 180, 270]) {
      await advanceTimers(10_000);
      await emitFix(computeDestination(DEFAULT_POSITION, bearingDeg, 15));
    }

    expect(geocoder.lookups).toHaveLength(1);
  });

  it('is shared with Home without another lookup', async () => {
    const { pressButton, geocoder } = await openMyLocation();

    await pressButton('Back');

    expect(screen.getByTestId('tile-my-location')).toHaveTextContent(/Mikonkatu 8/);
    expect(geocoder.lookups).toHaveLength(1);
  });

  it('disappears as soon as the position has moved away', async () => {
    const { emitFix } = await openMyLocation();

    await emitFix(KIASMA);

    expect(screen.queryByText('Mikonkatu 8')).toBeNull();
  });

  it('follows real movement', async () => {
    const { emitFix } = await openMyLocation();
    await advanceTimers(15_000);

    await emitFix(KIASMA);
    await advanceTimers(ANIMATION_MILLIS);

    expect(screen.getByText('Kiasma')).toBeOnTheScreen();
  });

  it('is marked as nearby for a train passenger', async () => {
    const { emitFix } = await openMyLocation();
    await advanceTimers(15_000);
    await emitFix({ ...KIASMA, speedMs: 30 });
    await advanceTimers(ANIMATION_MILLIS);

    await emitFix({ ...computeDestination(KIASMA, 0, 90), speedMs: 30 });

    expect(screen.getByText('Near Kiasma')).toBeOnTheScreen();
  });

  it('disappears 500 m further on while travelling', async () => {
    const { emitFix } = await openMyLocation();

    await emitFix({ ...KIASMA, speedMs: 60 });

    expect(screen.queryByText(/Mikonkatu 8/)).toBeNull();
    expect(screen.getByText('On the move')).toBeOnTheScreen();
  });

  it('sets the country code while travelling', async () => {
    const { emitFix, runtime } = await openMyLocation();
    await runEvent(() => runtime.stores.settings.update({ countryCode: 'SE' }));
    await advanceTimers(15_000);

    await emitFix({ ...KIASMA, speedMs: 30 });
    await advanceTimers(ANIMATION_MILLIS);

    expect(runtime.stores.settings.getState().countryCode).toBe('FI');
  });

  it('is marked as nearby for an approximate fix', async () => {
    const { emitFix } = await openMyLocation();

    await emitFix({ accuracyM: 2000 });

    expect(screen.getByText('Near Mikonkatu 8')).toBeOnTheScreen();
  });

  it('gives way to the coordinates when offline', async () => {
    const phone = new FakePhone();
    phone.connectivity.set(false);

    await openMyLocation({ phone });

    expect(screen.getByText('Offline, so coordinates only')).toBeOnTheScreen();
    expect(screen.getByText('60.16952° N')).toBeOnTheScreen();
  });

  it('is retried after a failure', async () => {
    const geocoder = new FakeGeocoder({ errorKind: 'timeout' });
    await openMyLocation({ geocoder });
    geocoder.behavior.errorKind = null;

    await advanceTimers(31_000);

    expect(screen.getByText('Mikonkatu 8')).toBeOnTheScreen();
  });
});
