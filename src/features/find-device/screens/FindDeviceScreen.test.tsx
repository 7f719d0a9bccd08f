import { screen } from '@testing-library/react-native';

import { FakeDeviceLogServer, FIRST_CODE } from '../../../../dev/fakes/FakeDeviceLogServer';
import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { advanceTimers, ANIMATION_MILLIS, renderApp, runEvent } from '../../../../test/renderApp';
import { getDeviceLogger } from '../controllers/DeviceLogger';
import { getDeviceLogStore } from '../store';

let phone: FakePhone;
let server: FakeDeviceLogServer;

beforeEach(() => {
  jest.setSystemTime(new Date(2027, 0, 10, 12, 30));
  phone = new FakePhone();
  server = new FakeDeviceLogServer();
});

async function openFindDevice({
  isLogging = true,
  route = 'FindDevice' as 'FindDevice' | 'Home',
} = {}) {
  const app = await renderApp({
    route,
    phone,
    deviceLogApi: server,
    async seed(runtime) {
      if (isLogging) {
        await getDeviceLogger(runtime).switchOn();
        await getDeviceLogStore(runtime).update({ codeStatus: 'saved' });
      }
    },
  });
  async function press(...names: (string | RegExp)[]) {
    for (const name of names) {
      await app.user.press(screen.getByRole(name === SWITCH_NAME ? 'switch' : 'button', { name }));
      await advanceTimers(0);
      await advanceTimers(ANIMATION_MILLIS);
    }
  }
  return { ...app, press };
}

const SWITCH_NAME = 'Log this phone’s location';
const SAVE_MESSAGE = /Keep the code somewhere else/;

describe('switching on', () => {
  it('leads to saving the code', async () => {
    const { press } = await openFindDevice({ isLogging: false });

    await press(SWITCH_NAME, 'Copy');

    expect(phone.clipboard.text).toBe('K7QM 4XTD');
  });

  it('shows a reminder until the code is saved', async () => {
    const reminder = 'You need it if this phone is lost.';
    const { press } = await openFindDevice({ isLogging: false });

    await press(SWITCH_NAME);
    expect(screen.getByText(reminder)).toBeOnTheScreen();
    await press('Share');

    expect(screen.queryByText(reminder)).toBeNull();
  });

  it('works offline, and leads to saving the code once it arrives', async () => {
    phone.connectivity.set(false);
    const { press } = await openFindDevice({ isLogging: false });

    await press(SWITCH_NAME);
    expect(screen.getByText('Your code arrives with the first connection.')).toBeOnTheScreen();
    await runEvent(() => phone.connectivity.set(true));
    await advanceTimers(ANIMATION_MILLIS);

    expect(screen.getByText(SAVE_MESSAGE)).toBeOnTheScreen();
  });

  it('asks for each permission that logging needs', async () => {
    phone.permissions.setAll('requestable');
    const { press } = await openFindDevice({ isLogging: false });

    await press(SWITCH_NAME);

    expect(phone.permissions.requestedNames).toEqual([
      'location',
      'backgroundLocation',
      'notifications',
    ]);
  });
});

describe('the log', () => {
  it('leads with the age, accuracy and battery level of the latest fix', async () => {
    const { emitFix } = await openFindDevice();

    await emitFix();
    await advanceTimers(120_000);

    expect(screen.getByText('Last seen 2 min ago')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^12:30, .*, ±4 m, battery 78%$/ }),
    ).toBeOnTheScreen();
  });

  it('shows the time of the last upload', async () => {
    const { emitFix } = await openFindDevice();

    await emitFix();

    expect(screen.getByText('Uploaded 12:30')).toBeOnTheScreen();
  });

  it('waits for a connection when the server is too slow', async () => {
    const { emitFix } = await openFindDevice();
    server.delayMillis = Infinity;

    await emitFix();
    await advanceTimers(8000);

    expect(screen.getByText('Waiting for connection')).toBeOnTheScreen();
  });

  it('opens in full, also without location access', async () => {
    const { emitFix, press, runtime } = await openFindDevice();
    await emitFix();
    phone.permissions.setAll('blocked');
    await runEvent(() => runtime.location.refreshAccess());

    await press('Open the full log');

    expect(screen.getByText('1 position')).toBeOnTheScreen();
  });

  it('follows the chosen interval', async () => {
    const { user, runtime } = await openFindDevice();

    await user.press(screen.getByRole('radio', { name: '5 min' }));

    expect(getDeviceLogStore(runtime).getState().intervalMin).toBe(5);
  });
});

describe('limits', () => {
  it('says that background permission is missing, and leads to the settings', async () => {
    phone.permissions.statuses.backgroundLocation = 'blocked';
    const { press } = await openFindDevice();

    await press(/Logs only while Trigpoint is open/);

    expect(phone.permissions.openedSettings).toEqual(['app']);
  });

  it('says that the tracker failed to start, and starts it again', async () => {
    phone.backgroundTracker.failsToStart = true;
    const { press } = await openFindDevice();
    phone.backgroundTracker.failsToStart = false;

    await press(/Logs only while Trigpoint is open/);

    expect(phone.backgroundTracker.config).not.toBeNull();
  });

  it.each([
    ['ios', 1],
    ['android', 0],
  ] as const)(
    'on %s, the note about a phone lying still shows %d times',
    async (platform, expectedCount) => {
      phone.deviceInfo.platform = platform;
      await openFindDevice();

      expect(screen.queryAllByText(/lying still may log less often/)).toHaveLength(expectedCount);
    },
  );

  it.each([
    ['granted', /On 15 min/],
    ['blocked', /Limited/],
  ] as const)(
    'shows on Home whether it logs with background permission %s',
    async (status, expectedText) => {
      phone.permissions.statuses.backgroundLocation = status;
      await openFindDevice({ route: 'Home' });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe('the code', () => {
  async function mailCode(address: string) {
    const { press, user } = await openFindDevice();
    await press('More code options', /Email it to me/);
    await user.paste(screen.getByLabelText('Your email address'), address);
    await press('Send');
  }

  it('is shared with instructions', async () => {
    const { press } = await openFindDevice();

    await press('Share code');

    expect(phone.sharing.texts).toEqual([expect.stringMatching(/K7QM 4XTD.*Find Device/)]);
  });

  it('is mailed to the typed address', async () => {
    await mailCode(' owner@example.com ');

    expect(server.mails).toEqual([{ code: FIRST_CODE, address: 'owner@example.com' }]);
  });

  it('is not mailed to text that is no address', async () => {
    await mailCode('owner');

    expect(screen.getByText('Enter an address like name@example.com')).toBeOnTheScreen();
  });

  it('keeps the address when the mail fails', async () => {
    jest.spyOn(server, 'mailCode').mockRejectedValue(new Error('No mail server'));

    await mailCode('owner@example.com');

    expect(screen.getByText(/could not send the email/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('owner@example.com')).toBeOnTheScreen();
  });

  it('is replaced by New code, which erases both logs', async () => {
    const { press, emitFix } = await openFindDevice();
    await emitFix();

    await press('More code options', /New code/);

    expect([...server.logs]).toEqual([['W9RB0001', []]]);
    expect(screen.getByText('No positions yet')).toBeOnTheScreen();
  });

  it('stays when New code is cancelled', async () => {
    phone.dialogs.isConfirmed = false;
    const { press } = await openFindDevice();

    await press('More code options', /New code/);

    expect([...server.logs.keys()]).toEqual([FIRST_CODE]);
  });

  it('stays, with a message, when New code cannot reach the server', async () => {
    const { press } = await openFindDevice();
    server.failure = 'unreachable';

    await press('More code options', /New code/);

    expect(screen.getByText(/Your current code still works/)).toBeOnTheScreen();
    expect(screen.getByText('K7QM 4XTD')).toBeOnTheScreen();
  });

  it('is replaced on request when the server no longer knows it', async () => {
    const { press } = await openFindDevice();
    server.logs.clear();
    await runEvent(() => phone.appLifecycle.set(false));
    await runEvent(() => phone.appLifecycle.set(true));

    await press(/This code no longer works/);

    expect(screen.getAllByText('W9RB 0001')).not.toHaveLength(0);
  });
});
