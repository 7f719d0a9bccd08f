import type { AppRuntime } from '../../src/core/runtime/appRuntime';
import type { NamedPosition } from '../../src/shared/types/geo';
import { computeDestination } from '../../src/shared/utils/geodesy';
import type { Place } from '../../src/store/placesStore';
import { DEFAULT_POSITION } from '../fakes/fakeLocation';
import type { Scenario } from './scenario';

type SamplePlace = Pick<Place, 'name' | 'lat' | 'lon'> & Partial<Place>;

const SAMPLE_PLACES: SamplePlace[] = [
  {
    name: 'Car',
    lat: 60.16847,
    lon: 24.94802,
    alt: 9,
    address: 'Kluuvikatu 2, 00100 Helsinki',
    note: 'Level P2, row 14',
  },
  { name: 'Hotel', lat: 60.17283, lon: 24.94711, alt: 11, address: 'Vilhonkatu 4, 00100 Helsinki' },
  {
    name: 'Ferry pier',
    lat: 60.16706,
    lon: 24.95481,
    alt: 2,
    address: 'Kauppatori, 00170 Helsinki',
  },
  { name: 'Sunset rocks', lat: 60.15412, lon: 24.95693, alt: 14 },
  {
    name: 'Camp',
    lat: 60.31037,
    lon: 24.51322,
    alt: 64,
    note: 'Flat ground by the lake. Firewood is in the shelter.',
  },
  { name: 'Halti summit', lat: 69.30778, lon: 21.27222, alt: 1324 },
];

const LONG_PLACE: SamplePlace = {
  ...DEFAULT_POSITION,
  name: 'The second lean-to shelter after the long boardwalk, by lake',
  address: 'Llanfairpwllgwyngyll Railway Station Visitor Centre, Holyhead Road, Isle of Anglesey',
  note: 'The gate closes at dusk. '.repeat(8),
};

const PICKED_POSITION: NamedPosition = {
  ...DEFAULT_POSITION,
  name: 'Mikonkatu 8',
  address: null,
  altitudeM: 18,
};

function savePlaces(runtime: AppRuntime, samples: SamplePlace[]): Promise<unknown> {
  const defaults = { alt: null, address: null, note: '', createdAt: new Date().toISOString() };
  return Promise.all(
    samples.map((sample, index) =>
      runtime.stores.places.put({ id: `sample-${index}`, ...defaults, ...sample }),
    ),
  );
}

export const seedDemo: Scenario['seed'] = runtime => savePlaces(runtime, SAMPLE_PLACES);

const EMPTY: Scenario = { routes: [{ name: 'Places' }] };
const FILLED: Scenario = { ...EMPTY, seed: seedDemo };
const LONG: Scenario = {
  ...EMPTY,
  seed: runtime => savePlaces(runtime, [LONG_PLACE, ...SAMPLE_PLACES]),
};
const denyLocation: Scenario['configure'] = phone => phone.permissions.setAll('blocked');

function createPickerScenario(initialSource: 'map' | 'places' | 'coordinates'): Scenario {
  return {
    routes: [{ name: 'PositionPicker', params: { returnRoute: 'PlaceForm', initialSource } }],
    seed: seedDemo,
  };
}

export const scenarios: Record<string, Scenario> = {
  empty: EMPTY,
  emptyDenied: { ...EMPTY, configure: denyLocation },
  filled: FILLED,
  denied: { ...FILLED, configure: denyLocation },
  detail: { ...FILLED, steps: [{ press: 'Kluuvikatu' }] },
  deleted: { ...FILLED, steps: [{ press: 'Kluuvikatu' }, { press: 'Delete' }] },
  add: { ...FILLED, steps: [{ press: 'Add a place' }] },
  noMatches: { ...FILLED, steps: [{ fill: 'Filter places', text: 'harbour' }] },
  longNames: { ...LONG, steps: [{ press: 'lean-to' }] },
  many: {
    ...EMPTY,
    seed: runtime =>
      savePlaces(
        runtime,
        Array.from({ length: 2000 }, (_, index) => ({
          name: `Survey point ${index + 1}`,
          ...computeDestination(DEFAULT_POSITION, index * 137.5, 30 + index * 45),
        })),
      ),
  },
  form: { routes: [{ name: 'PlaceForm', params: { pickedPosition: PICKED_POSITION } }] },
  formInvalid: { routes: [{ name: 'PlaceForm' }], steps: [{ press: 'Save' }] },
  formEdit: { routes: [{ name: 'PlaceForm', params: { placeId: 'sample-0' } }], seed: seedDemo },
  pickerMap: { ...createPickerScenario('map'), steps: [{ tapAt: [130, 280] }] },
  pickerPlaces: createPickerScenario('places'),
  pickerNoPlaces: { ...createPickerScenario('places'), seed: undefined },
  pickerCoordinates: {
    ...createPickerScenario('coordinates'),
    steps: [{ fill: 'Coordinates', text: '60,31037 24,51322' }],
  },
  pickerInvalid: {
    ...createPickerScenario('coordinates'),
    steps: [{ fill: 'Coordinates', text: '95.1, 24.5' }, { press: 'Use this position' }],
  },
};
