import { createFix } from '../../../dev/fakes/fakeLocation';
import { startRuntime, terminateProcess } from '../../../test/startRuntime';
import { HIGH_RATE } from './locationPlan';

let phone;
let tracker;
let deliveredLats;
let writeDurationMillis;

function createNextFix(lat) {
  jest.setSystemTime(Date.now() + 1000);
  return createFix({ lat });
}

function recordWithoutEvent(...lats) {
  lats.forEach(lat => tracker.backlog.set(`row-${lat}`, createNextFix(lat)));
}

beforeEach(async () => {
  const app = await startRuntime();
  phone = app.phone;
  tracker = phone.backgroundTracker;
  deliveredLats = [];
  writeDurationMillis = 0;
  app.runtime.location.register({
    ...HIGH_RATE,
    background: { label: 'Trek', isContinuous: true },
    async onFix(fix) {
      if (writeDurationMillis > 0) {
        await new Promise(resolve => setTimeout(resolve, writeDurationMillis));
      }
      deliveredLats.push(fix.lat);
    },
  });
  phone.appLifecycle.set(false);
  await jest.advanceTimersByTimeAsync(0);
});

it('delivers rows that had no event before the next live fix', async () => {
  recordWithoutEvent(1, 2);

  await tracker.recordFix(createNextFix(3));

  expect(deliveredLats).toEqual([1, 2, 3]);
});

it('delivers rows that had no event when the app is opened', async () => {
  recordWithoutEvent(1, 2);

  phone.appLifecycle.set(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(deliveredLats).toEqual([1, 2]);
});

it('delivers each fix once and in order while deliveries are slow', async () => {
  writeDurationMillis = 20_000;

  tracker.recordFix(createNextFix(1));
  recordWithoutEvent(2);
  tracker.recordFix(createNextFix(3));
  tracker.recordFix(createNextFix(4));
  await jest.advanceTimersByTimeAsync(100_000);

  expect(deliveredLats).toEqual([1, 2, 3, 4]);
});

it('ignores the late event of a row that has been replayed', async () => {
  recordWithoutEvent(1);
  const lateRow = { id: 'row-1', fix: tracker.backlog.get('row-1') };
  await tracker.recordFix(createNextFix(2));

  await tracker.listener.onFix(lateRow);

  expect(deliveredLats).toEqual([1, 2]);
});

it('delivers each row once when rows cannot be deleted', async () => {
  tracker.deleteFromBacklog = () => Promise.reject(new Error('The database is locked'));
  recordWithoutEvent(1, 2);

  await tracker.recordFix(createNextFix(3));
  await tracker.recordFix(createNextFix(4));

  expect(deliveredLats).toEqual([1, 2, 3, 4]);
});

it('delivers a live fix when the backlog cannot be read', async () => {
  tracker.readBacklog = () => Promise.reject(new Error('The database is locked'));

  await tracker.recordFix(createNextFix(1));

  expect(deliveredLats).toEqual([1]);
});

it('keeps the backlog when a feature’s store cannot be read at launch', async () => {
  terminateProcess(phone);
  recordWithoutEvent(1, 2);
  const getMany = phone.storage.getMany.bind(phone.storage);
  phone.storage.getMany = keys =>
    keys.includes('deviceLog') ? Promise.reject(new Error('Read failed')) : getMany(keys);

  await startRuntime({ phone });

  expect(tracker.backlog.size).toBe(2);
});
