import { FIRST_CODE } from '../../../../dev/fakes/FakeDeviceLogServer';
import {
  advanceTime,
  INTERVAL_MILLIS,
  launchApp,
  listServerLats,
  logFixes,
  phone,
  server,
  setOnline,
  startLogging,
} from '../../../../test/deviceLogFixture';
import { terminateProcess } from '../../../../test/startRuntime';
import { getRememberedDevices } from '../store';
import { getDeviceLogger } from './DeviceLogger';
import { getDeviceLogSync } from './DeviceLogSync';

describe('the upload queue', () => {
  it('gets the code and uploads with the first connection', async () => {
    await setOnline(false);
    await startLogging();
    await logFixes(1, 2);

    await setOnline(true);

    expect(listServerLats()).toEqual([2, 1]);
  });

  it('keeps the latest 200 fixes', async () => {
    await setOnline(false);
    const { listLocalLats } = await startLogging();
    const lats = Array.from({ length: 203 }, (_, index) => index / 10);

    await logFixes(...lats);

    expect(listLocalLats()).toEqual(lats.slice(3).reverse());
  });

  it.each(['timeout', 'unreachable', 'throttled', 'refused', 'serverError'] as const)(
    'retries one interval after a failure of kind %s',
    async failure => {
      await startLogging();
      server.failure = failure;
      await logFixes(1);
      server.failure = null;

      await advanceTime(INTERVAL_MILLIS - 1);
      expect(listServerLats()).toEqual([]);
      await advanceTime(1);
      expect(listServerLats()).toEqual([1]);
    },
  );

  it('survives a restart', async () => {
    await startLogging();
    server.failure = 'unreachable';
    await logFixes(1);
    terminateProcess(phone);
    server.failure = null;

    await launchApp();

    expect(listServerLats()).toEqual([1]);
  });

  it('sends a confirmed fix only once', async () => {
    await startLogging();
    const uploadFixes = jest.spyOn(server, 'uploadFixes');

    await logFixes(1, 2);

    expect(uploadFixes.mock.calls.map(([, fixes]) => fixes.map(fix => fix.lat))).toEqual([
      [1],
      [2],
    ]);
  });

  it('uploads a fix that is logged during another upload', async () => {
    await startLogging();
    server.delayMillis = 1000;

    await logFixes(1, 2);
    await advanceTime(2000);

    expect(listServerLats()).toEqual([2, 1]);
  });

  it('uploads the fixes around one that the server rejects', async () => {
    await startLogging();
    await setOnline(false);
    await logFixes(1, 2, 91, 4, 5);

    await setOnline(true);

    expect(listServerLats()).toEqual([5, 4, 2, 1]);
  });

  it('stops sending to a code that the server does not know', async () => {
    await startLogging();
    server.logs.clear();
    await logFixes(1);
    server.requestCount = 0;

    await logFixes(2);

    expect(server.requestCount).toBe(0);
  });

  it('uploads the whole log to the replacement of an unknown code', async () => {
    const { runtime } = await startLogging();
    await logFixes(1);
    server.logs.clear();
    await logFixes(2);

    await getDeviceLogSync(runtime).replaceUnknownCode();

    expect(listServerLats('W9RB0001')).toEqual([2, 1]);
  });
});

describe('a backup restored to another phone', () => {
  async function restoreBackup(getDeviceId = async () => 'other-phone') {
    await startLogging();
    await logFixes(1);
    terminateProcess(phone);
    phone.deviceInfo.getDeviceId = getDeviceId;
    return launchApp();
  }

  it('logs to a code of its own', async () => {
    await restoreBackup();

    await logFixes(2);

    expect([listServerLats(FIRST_CODE), listServerLats('W9RB0001')]).toEqual([[1], [2]]);
  });

  it('remembers the previous phone, which may be the lost one', async () => {
    const { runtime } = await restoreBackup();

    expect(getRememberedDevices(runtime).getState().items).toEqual([
      { id: FIRST_CODE, name: 'Previous phone' },
    ]);
  });

  it('leaves the log of the previous phone on the server after Delete all data', async () => {
    const { runtime } = await restoreBackup();

    await runtime.deleteAllData();

    expect([...server.logs.keys()]).toEqual([FIRST_CODE]);
  });

  it('logs without uploading while the phone cannot be identified', async () => {
    const { listLocalLats } = await restoreBackup(() => Promise.reject(new Error('No device ID')));

    await logFixes(2);

    expect([listLocalLats(), listServerLats()]).toEqual([[2, 1], [1]]);
  });
});

describe('Delete all data', () => {
  it('erases the log on the server', async () => {
    const { runtime } = await startLogging();

    await runtime.deleteAllData();

    expect([server.logs.size, phone.dialogs.shown]).toEqual([0, []]);
  });

  it('erases a code that arrives meanwhile', async () => {
    server.delayMillis = 1000;
    const { runtime } = await startLogging();

    await Promise.all([runtime.deleteAllData(), advanceTime(5000)]);

    expect(server.logs.size).toBe(0);
  });

  it('says so when the server cannot be reached', async () => {
    const { runtime } = await startLogging();
    await setOnline(false);

    await runtime.deleteAllData();

    expect(phone.dialogs.shown).toMatchObject([
      { title: 'Your Find Device log is still on the server' },
    ]);
  });

  it('erases the log with the next connection, also after a restart', async () => {
    const { runtime } = await startLogging();
    await setOnline(false);
    await runtime.deleteAllData();
    await advanceTime(0);
    terminateProcess(phone);
    await launchApp();

    await setOnline(true);

    expect(server.logs.size).toBe(0);
  });

  it('lets logging start again with a new code', async () => {
    const { runtime } = await startLogging();
    await logFixes(1);
    await runtime.deleteAllData();

    await getDeviceLogger(runtime).switchOn();
    await advanceTime(0);
    await logFixes(2);

    expect(listServerLats('W9RB0001')).toEqual([2]);
  });
});
