import { screen } from '@testing-library/react-native';

import { FakeDeviceLogServer } from '../../../../dev/fakes/FakeDeviceLogServer';
import { advanceTimers, ANIMATION_MILLIS, renderApp, runEvent } from '../../../../test/renderApp';

const CODE = 'M3VH82PA';

let server: FakeDeviceLogServer;

function createDeviceFix(ageMinutes: number, lat = 60.17) {
  return {
    lat,
    lon: 24.94,
    accM: 12,
    batteryPct: 41,
    time: new Date(Date.now() - ageMinutes * 60_000).toISOString(),
  };
}

beforeEach(() => {
  jest.setSystemTime(new Date(2027, 0, 10, 12, 30));
  server = new FakeDeviceLogServer();
  server.logs.set(CODE, [createDeviceFix(20), createDeviceFix(35, 60.18)]);
});

async function openLog() {
  const app = await renderApp({ route: 'DeviceLog', params: { code: CODE }, deviceLogApi: server });
  await advanceTimers(ANIMATION_MILLIS);
  return app;
}

async function lookUpCode(text: string) {
  const app = await renderApp({ route: 'FindDevice', deviceLogApi: server });
  async function press(...names: (string | RegExp)[]) {
    for (const name of names) {
      await app.user.press(screen.getByRole('button', { name }));
      await advanceTimers(0);
      await advanceTimers(ANIMATION_MILLIS);
    }
  }
  await app.user.paste(screen.getByLabelText('The other device’s code'), text);
  await press('View');
  return { ...app, press };
}

describe('looking up a code', () => {
  it('opens the log of a code typed in lower case with a dash', async () => {
    await lookUpCode('m3vh-82pa');

    expect(screen.getByText('Last seen 20 min ago')).toBeOnTheScreen();
  });

  it('says that an unknown code was not found, and keeps the text', async () => {
    await lookUpCode('ZZZZ ZZZZ');

    expect(screen.getByText('Code not found')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('ZZZZ ZZZZ')).toBeOnTheScreen();
  });

  it.each([
    ['unreachable', /Could not reach the server/],
    ['throttled', /Too many attempts/],
  ] as const)('names a failure of kind %s', async (failure, expectedMessage) => {
    server.failure = failure;

    await lookUpCode(CODE);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('remembers the device under the name that it is given', async () => {
    const { press, user } = await lookUpCode(CODE);
    await press('Rename');

    await user.paste(screen.getByLabelText('Name'), 'Work phone');
    await press('Save', 'Back');

    expect(screen.getByRole('button', { name: 'Work phone' })).toBeOnTheScreen();
  });

  it('forgets a device, with an undo', async () => {
    const { press } = await lookUpCode(CODE);

    await press('Back', 'Options for Phone M3VH', /Forget this device/);
    expect(screen.queryByText('M3VH 82PA')).toBeNull();
    await press('Undo');

    expect(screen.getByText('M3VH 82PA')).toBeOnTheScreen();
  });
});

describe('the live view', () => {
  it('shows a fix as it is uploaded', async () => {
    await openLog();

    await runEvent(() => server.uploadFixes(CODE, [createDeviceFix(0)]));
    await advanceTimers(10);

    expect(screen.getByText('Last seen just now')).toBeOnTheScreen();
  });

  it('reconnects after the stream drops', async () => {
    await openLog();

    await runEvent(() => server.closeStreams(CODE));
    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
    await advanceTimers(1100);

    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  it('catches up on missed fixes, older ones included', async () => {
    await openLog();
    await runEvent(() => server.closeStreams(CODE));

    await server.uploadFixes(CODE, [createDeviceFix(5), createDeviceFix(50)]);
    await advanceTimers(1100);

    expect(screen.getByText('4 positions')).toBeOnTheScreen();
  });

  it('polls when a stream goes silent without closing', async () => {
    await openLog();
    server.streams.clear();

    await server.uploadFixes(CODE, [createDeviceFix(5)]);
    await advanceTimers(30_000);

    expect(screen.getByText('3 positions')).toBeOnTheScreen();
  });

  it('keeps the log on screen while offline', async () => {
    const { phone } = await openLog();
    server.failure = 'unreachable';

    await runEvent(() => phone.connectivity.set(false));
    await advanceTimers(10);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('2 positions')).toBeOnTheScreen();
  });

  it('loads by itself once the server is back', async () => {
    server.failure = 'unreachable';
    await openLog();
    expect(screen.getByText('Waiting for connection')).toBeOnTheScreen();

    server.failure = null;
    await advanceTimers(30_000);

    expect(screen.getByText('2 positions')).toBeOnTheScreen();
  });

  it('closes the stream in the background', async () => {
    const { phone } = await openLog();
    expect(server.streams.size).toBe(1);

    await runEvent(() => phone.appLifecycle.set(false));

    expect(server.streams.size).toBe(0);
  });

  it('removes the log when its code is erased', async () => {
    await openLog();

    await runEvent(() => server.deleteDevice(CODE));
    await advanceTimers(10);

    expect(screen.getByText('Code not found')).toBeOnTheScreen();
  });

  it('asks only once for an unknown code', async () => {
    server.logs.clear();
    await openLog();

    await advanceTimers(300_000);

    expect(server.requestCount).toBe(1);
  });

  it('moves the pin to the fix that is chosen in the list', async () => {
    const { user, phone } = await openLog();

    await user.press(screen.getByRole('button', { name: /^11:55/ }));

    expect(phone.map.props.markers?.find(marker => marker.kind === 'pin')?.position.lat).toBe(
      60.18,
    );
  });

  it('shows how far away the device is', async () => {
    const { emitFix } = await openLog();

    // 0.001° of latitude is 111 m.
    await emitFix({ lat: 60.171, lon: 24.94 });

    expect(screen.getByText('111 m')).toBeOnTheScreen();
  });
});
