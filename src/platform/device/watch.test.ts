import {
  getIsWatchAppInstalled,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

import NativeTrigpoint from '../specs/NativeTrigpoint';
import { createWatch as createAppleWatch } from './watch.ios';

// Without the extension, Jest resolves the iOS file.
const { createWatch: createWearWatch } = require('./watch.ts');

jest.mock('react-native-watch-connectivity', () => ({
  getIsWatchAppInstalled: jest.fn(),
  updateApplicationContext: jest.fn(),
  watchEvents: { addListener: jest.fn() },
}));
jest.mock('../specs/NativeTrigpoint', () => ({ sendWearSnapshot: jest.fn() }));

function emitInstalled() {
  const [, listener] = watchEvents.addListener.mock.calls.find(([name]) => name === 'installed');
  listener(true);
}

beforeEach(() => jest.clearAllMocks());

describe('Apple Watch', () => {
  it('receives the snapshot as one string in the application context', async () => {
    getIsWatchAppInstalled.mockResolvedValue(true);

    await createAppleWatch().sendSnapshot('{"speed":null}');

    expect(updateApplicationContext.mock.calls).toEqual([[{ snapshot: '{"speed":null}' }]]);
  });

  it('receives only the latest snapshot once the session reports the watch app', async () => {
    getIsWatchAppInstalled.mockResolvedValue(false);
    const watch = createAppleWatch();
    await watch.sendSnapshot('first');
    await watch.sendSnapshot('second');

    emitInstalled();

    expect(updateApplicationContext.mock.calls).toEqual([[{ snapshot: 'second' }]]);
  });

  it('keeps its cached snapshot until the phone has built one', () => {
    createAppleWatch();

    emitInstalled();

    expect(updateApplicationContext).not.toHaveBeenCalled();
  });
});

describe('Wear OS', () => {
  it('receives the snapshot through the native module', async () => {
    await createWearWatch().sendSnapshot('{"speed":null}');

    expect(NativeTrigpoint.sendWearSnapshot).toHaveBeenCalledWith('{"speed":null}');
  });

  it('rejects when the Data Layer fails', async () => {
    NativeTrigpoint.sendWearSnapshot.mockRejectedValueOnce(new Error('E_WEAR_SNAPSHOT'));

    await expect(createWearWatch().sendSnapshot('{}')).rejects.toThrow('E_WEAR_SNAPSHOT');
  });
});
