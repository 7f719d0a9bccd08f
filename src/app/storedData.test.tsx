import { screen } from '@testing-library/react-native';

import { FakePhone } from '../../dev/fakes/FakePhone';
import { advanceTimers, renderApp, runEvent } from '../../test/renderApp';
import release10 from '../../test/storedData/release-1.0.json';
import { Persistence } from '../shared/storage/persistence';

// A sample is what a released version wrote to a phone. Never edit one: add a migration.
const TRACK_IDS = Object.keys(release10.values)
  .filter(key => key.startsWith('tracks/'))
  .map(key => key.replace('tracks/', ''));

function openSample(route) {
  const phone = new FakePhone();
  phone.connectivity.set(false);
  Object.entries(release10.values).forEach(([key, value]) =>
    phone.storage.values.set(key, JSON.stringify(value)),
  );
  jest.setSystemTime(new Date(release10.savedAt));
  return renderApp({ route, phone });
}

afterEach(() => jest.restoreAllMocks());

it('reads every value of release 1.0 without dropping a field', async () => {
  const readValues = jest.spyOn(Persistence.prototype, 'readValues');
  const { runtime } = await openSample('Home');
  const routes = [
    ...runtime.tools.map(tool => ({ name: tool.route })),
    ...TRACK_IDS.map(trackId => ({ name: 'TrackDetail', params: { trackId } })),
  ];

  for (const route of routes) {
    await runEvent(() => runtime.openRoute(route));
    await advanceTimers(100);
  }

  const reads = await Promise.all(readValues.mock.results.map(result => result.value));
  const firstReadByKey = Object.fromEntries(reads.flatMap(values => [...values]).reverse());
  const expected = Object.fromEntries(
    Object.entries(release10.values).map(([key, { data }]) => [key, data]),
  );
  expect(firstReadByKey).toMatchObject(expected);
});

it.each([
  ['Places', 'Camp Mühle'],
  ['Tracks', 'Morning walk'],
  ['Tracks', 'Ridge'],
  ['AreaShapes', 'Meadow'],
  ['GpsAlarms', 'Vianen'],
  ['FindDevice', 'Work phone'],
])('lists in %s the "%s" of release 1.0', async (route, name) => {
  await openSample(route);

  expect(screen.getByText(name)).toBeOnTheScreen();
});

it('resumes the background tasks of release 1.0', async () => {
  const { phone } = await openSample('Home');

  expect(phone.backgroundTracker.config.notificationText.split(/[:,] /).sort()).toEqual([
    'Active',
    'Find Device',
    'GPS Alarm',
    'Trekking',
  ]);
});
