import { screen } from '@testing-library/react-native';

import { FakePhone } from '../../dev/fakes/FakePhone';
import { advanceTimers, ANIMATION_MILLIS, renderApp, runEvent } from '../../test/renderApp';
import { FEATURES } from './features';

const TOOL_ROUTES = FEATURES.flatMap(feature => feature.tools.map(tool => tool.route));

function listActiveHardware(phone) {
  const states = {
    watcher: phone.foregroundLocation.watch,
    tracker: phone.backgroundTracker.config,
    receiver: phone.gnss.signals.count + phone.gnss.time.count,
    display: phone.keepAwake.holderCount,
  };
  return [...Object.keys(states).filter(name => states[name]), ...phone.sensors.listActiveNames()];
}

it('tells the user when a write fails', async () => {
  const { phone, runtime } = await renderApp();
  phone.storage.failsWrites = true;

  await runEvent(() => runtime.stores.settings.update({ units: 'imperial' }));

  expect(screen.getByText(/Could not save to this phone/)).toBeOnTheScreen();
});

describe('battery use', () => {
  it.each([
    ['high', { intervalMillis: 1000, distanceFilterM: 0 }],
    ['balanced', { intervalMillis: 10_000, distanceFilterM: 20 }],
  ])('requests the rate of %s mode', async (batteryMode, rate) => {
    const { phone } = await renderApp({ route: 'MyLocation', settings: { batteryMode } });

    expect(phone.foregroundLocation.watch.rate).toEqual(rate);
  });

  it.each(['Home', ...TOOL_ROUTES])(
    'releases GPS and sensors when the app leaves %s for the background',
    async route => {
      const { phone, emitFix } = await renderApp({ route });
      await emitFix();

      await runEvent(() => phone.appLifecycle.set(false));

      expect(listActiveHardware(phone)).toEqual([]);
    },
  );

  it.each(TOOL_ROUTES)('releases GPS and sensors when another screen covers %s', async route => {
    const { phone, runtime, emitFix } = await renderApp({ route });
    await emitFix();

    await runEvent(() => runtime.openRoute({ name: 'Licenses' }));
    await advanceTimers(ANIMATION_MILLIS);

    expect(listActiveHardware(phone)).toEqual([]);
  });
});

it.each(TOOL_ROUTES)(
  'opens %s offline with every permission denied and no Maps key',
  async route => {
    const phone = new FakePhone();
    phone.permissions.setAll('blocked');
    phone.connectivity.set(false);
    phone.MapView = null;

    await renderApp({ route, phone });

    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  },
);
