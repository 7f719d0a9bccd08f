import { addRecent, getRecentSearches } from '../../src/features/address-finder/store';
import { FAKE_ADDRESSES, FakeGeocoder } from '../fakes/FakeGeocoder';
import type { Scenario, ScreenshotStep } from './scenario';

const routes: Scenario['routes'] = [{ name: 'AddressFinder' }];

const PLACES = [
  { name: 'Office', address: 'Keskuskatu 3, 00100 Helsinki', lat: 60.1688, lon: 24.9429 },
  { name: 'Home', address: 'Snellmaninkatu 18, 00170 Helsinki', lat: 60.1745, lon: 24.9529 },
  { name: 'Camp', address: null, lat: 60.3102, lon: 24.5187 },
];

export const seedDemo: NonNullable<Scenario['seed']> = async runtime => {
  for (const result of FAKE_ADDRESSES.filter(({ name }) => ['Ateneum', 'Kiasma'].includes(name))) {
    await getRecentSearches(runtime).update(({ recents }) => ({
      recents: addRecent(recents, { ...result, kind: 'address' }),
    }));
  }
};

const seedSaved: Scenario['seed'] = async (runtime, ...context) => {
  await seedDemo(runtime, ...context);
  for (const place of PLACES) {
    await runtime.stores.places.put({
      ...place,
      id: place.name,
      alt: null,
      note: '',
      createdAt: new Date().toISOString(),
    });
  }
};

function createSearch(
  text: string,
  behavior?: ConstructorParameters<typeof FakeGeocoder>[0],
  ...steps: ScreenshotStep[]
): Scenario {
  return {
    routes,
    configure: () => ({ geocoder: new FakeGeocoder(behavior) }),
    steps: [{ fill: 'Search an address or place', text }, { waitMillis: 900 }, ...steps],
  };
}

const LONG_RESULT = {
  name: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch Railway Station',
  address: 'Holyhead Road, Llanfair Pwllgwyngyll, Isle of Anglesey LL61 5UJ, United Kingdom',
  lat: 53.2209,
  lon: -4.2092,
};
const seedLongName: Scenario['seed'] = runtime =>
  getRecentSearches(runtime).update({ recents: [{ ...LONG_RESULT, kind: 'address' }] });

export const scenarios: Record<string, Scenario> = {
  firstUse: { routes },
  idle: { routes, seed: seedSaved },
  loading: createSearch('Helsinki c', { delayMillis: 7500 }),
  results: createSearch('Helsinki c'),
  selected: createSearch('Helsinki c', {}, { press: '2 Helsinki Cathedral' }, { waitMillis: 600 }),
  noMatches: createSearch('Qwzx'),
  timeout: createSearch('Helsinki c', { delayMillis: 60_000 }, { waitForText: 'taking too long' }),
  townsOnly: createSearch('Helsin', { precision: 'town', isDegraded: true }),
  streetSearchDown: createSearch('Kaivokatu 2', { precision: 'town', isDegraded: true }),
  serverDown: createSearch('Kaivokatu 2', { errorKind: 'unreachable' }),
  refused: { ...createSearch('katu', { errorKind: 'refused' }), seed: seedSaved },
  offline: {
    ...createSearch('katu'),
    configure: phone => phone.connectivity.set(false),
    seed: seedSaved,
  },
  coordinates: createSearch('60°10\'19.3"N 24°56\'12.3"E'),
  offlineCoordinates: {
    ...createSearch('60.17204, 24.93674', {}, { press: 'Coordinates' }),
    configure: phone => phone.connectivity.set(false),
  },
  shortPlusCode: createSearch('V75V+8Q Paris'),
  longPress: {
    routes,
    configure: () => ({ geocoder: new FakeGeocoder({ precision: 'town' }) }),
    steps: [{ tapAt: [90, 520], holdMillis: 900 }],
  },
  permissionDenied: {
    ...createSearch('Helsinki c'),
    configure: phone => phone.permissions.setAll('blocked'),
  },
  longName: { routes, seed: seedLongName, steps: [{ press: 'Railway Station' }] },
  layers: { routes, steps: [{ press: 'Map layer' }] },
};
