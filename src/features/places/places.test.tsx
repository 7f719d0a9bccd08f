import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { DEFAULT_POSITION } from '../../../dev/fakes/fakeLocation';
import { FakePhone } from '../../../dev/fakes/FakePhone';
import { advanceTimers, ANIMATION_MILLIS, renderApp, runEvent } from '../../../test/renderApp';
import { parseCoordinates } from '../../shared/utils/coordinates/parseCoordinates';
import { computeDestination, computeDistanceM } from '../../shared/utils/geodesy';
import type { Place } from '../../store/placesStore';

const getPositionNorth = (distanceM: number) => computeDestination(DEFAULT_POSITION, 0, distanceM);

function createPlace(name: string, northM: number, overrides: Partial<Place> = {}): Place {
  return {
    id: name,
    name,
    ...getPositionNorth(northM),
    alt: 12,
    address: null,
    note: '',
    createdAt: '2026-06-01T12:00:00.000Z',
    ...overrides,
  };
}

const CAMP = createPlace('Camp', 300);

async function openPlaces(places: Place[], options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({
    route: 'Places',
    seed: runtime => Promise.all(places.map(runtime.stores.places.put)),
    ...options,
  });
  await app.emitFix();
  async function pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) {
      await app.user.press(screen.getByRole('button', { name }));
      await advanceTimers(ANIMATION_MILLIS);
    }
  }
  return { ...app, pressButtons, getPlaces: () => app.runtime.stores.places.getState().items };
}

const openForm = () =>
  openPlaces([], {
    route: 'PlaceForm',
    params: {
      pickedPosition: { ...DEFAULT_POSITION, name: 'Ateneum', address: null, altitudeM: null },
    },
  });

const fillField = (label: string, text: string) =>
  runEvent(() => fireEvent.changeText(screen.getByLabelText(label), text));

const listRowNames = () => screen.getAllByText(/^Stop \w+$/).map(title => title.props.children);

describe('list', () => {
  it('lists a tagged location with its coordinates, and is empty after deleting it', async () => {
    const { pressButtons } = await openPlaces([], { route: 'MyLocation' });
    await pressButtons('Tag');
    await fillField('Name', 'Camp');
    await pressButtons('Save', 'Back', /Places$/, /^Camp/);
    expect(screen.getByText('60.16952° N, 24.94545° E')).toBeOnTheScreen();

    await pressButtons('Delete');

    expect(screen.getByText('No places yet')).toBeOnTheScreen();
  });

  it('restores a deleted place with Undo', async () => {
    const { pressButtons, getPlaces } = await openPlaces([CAMP]);

    await pressButtons(/^Camp/, 'Delete', 'Undo');

    expect(getPlaces()).toEqual([CAMP]);
  });

  it('updates the distance with each fix', async () => {
    const { emitFix } = await openPlaces([CAMP]);

    await emitFix(getPositionNorth(100));

    expect(screen.getByText('200 m')).toBeOnTheScreen();
  });

  it('shows no distance from a stale fix', async () => {
    await openPlaces([CAMP]);

    await advanceTimers(20_000);

    expect(screen.queryByText('300 m')).toBeNull();
  });

  it('does not re-render a row for a fix', async () => {
    const getName = jest.fn(() => 'Camp');
    const { emitFix } = await openPlaces([
      Object.defineProperty({ ...CAMP }, 'name', { get: getName }),
    ]);
    await advanceTimers(ANIMATION_MILLIS);
    getName.mockClear();

    await emitFix(getPositionNorth(10));

    expect(getName).not.toHaveBeenCalled();
  });

  it.each([
    [200, ['Stop B', 'Stop A']],
    [260, ['Stop A', 'Stop B']],
  ])('re-sorts only after 250 m: at %d m the order is %j', async (movedM, expectedNames) => {
    const { emitFix } = await openPlaces([createPlace('Stop A', 200), createPlace('Stop B', 0)]);

    await emitFix(getPositionNorth(movedM));

    expect(listRowNames()).toEqual(expectedNames);
  });

  it('mounts only the first rows of 2,000 places', async () => {
    await openPlaces(
      Array.from({ length: 2000 }, (_, index) => createPlace(`Stop ${index}`, index)),
    );

    expect(screen.getByText('2,000 places')).toBeOnTheScreen();
    expect(listRowNames().length).toBeLessThan(50);
  });

  it('filters by note, without regard to accents', async () => {
    await openPlaces([createPlace('Stop A', 0), createPlace('Stop B', 9, { note: 'Café' })]);

    await fillField('Filter places', 'cafe');

    expect(listRowNames()).toEqual(['Stop B']);
  });

  it('dismisses the filter’s keyboard when a place opens', async () => {
    const { pressButtons } = await openPlaces([CAMP]);
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButtons(/^Camp/);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('stays reachable with location denied', async () => {
    const phone = new FakePhone();
    phone.permissions.setAll('blocked');

    await openPlaces([CAMP], { phone });

    expect(screen.getByText('Camp')).toBeOnTheScreen();
  });

  it('opens the compass with the place as its target', async () => {
    const { pressButtons, runtime } = await openPlaces([CAMP]);

    await pressButtons(/^Camp/, 'Navigate with compass');

    expect(runtime.stores.compassTarget.getState().target).toMatchObject({
      name: 'Camp',
      lat: CAMP.lat,
    });
    expect(screen.getByRole('heading', { name: 'Compass' })).toBeOnTheScreen();
  });

  it.each(['decimal', 'dms', 'utm', 'mgrs'] as const)(
    'shares and copies text that parses back in %s format',
    async coordinateFormat => {
      const place = createPlace('Camp 12, 34', 300, { address: '5 Mill Lane, 67' });
      const { pressButtons, phone } = await openPlaces([place], { settings: { coordinateFormat } });

      await pressButtons(/^Camp/, 'Share', 'Copy coordinates');

      for (const text of [phone.sharing.texts[0], phone.clipboard.text]) {
        expect(computeDistanceM(parseCoordinates(text ?? '')!, place)).toBeLessThan(2);
      }
    },
  );
});

describe('form', () => {
  it('saves the prefilled name with the address that it looked up', async () => {
    const { pressButtons, getPlaces } = await openForm();

    await pressButtons('Save');

    expect(getPlaces()).toMatchObject([
      { name: 'Ateneum', address: 'Mikonkatu 8, 00100 Helsinki, Finland' },
    ]);
  });

  it.each([
    ['   ', 'Enter a name'],
    ['x'.repeat(61), 'Use at most 60 characters'],
  ])('rejects the name "%s"', async (name, expectedError) => {
    const { pressButtons } = await openForm();
    await fillField('Name', name);

    await pressButtons('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('keeps the text when the write fails', async () => {
    const { pressButtons, phone } = await openForm();
    await fillField('Note', 'By the fountain');
    phone.storage.failsWrites = true;

    await pressButtons('Save');

    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('By the fountain');
  });

  it('stays open when the user declines to discard typed text', async () => {
    const { pressButtons, phone } = await openForm();
    await fillField('Note', 'By the fountain');
    phone.dialogs.isConfirmed = false;

    await pressButtons('Back');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('By the fountain');
  });

  it('closes without a question after saving', async () => {
    const { pressButtons, phone } = await openForm();
    await fillField('Note', 'By the fountain');

    await pressButtons('Save');

    expect(phone.dialogs.shown).toEqual([]);
    expect(screen.queryByText('Save as Place')).toBeNull();
  });

  it('keeps the street when a place that is named after it is renamed', async () => {
    const address = 'Mikonkatu 8, 00100 Helsinki';
    const { pressButtons, getPlaces } = await openPlaces([
      createPlace('Mikonkatu 8', 0, { address }),
    ]);
    await pressButtons(/^Mikonkatu 8/, 'Edit');
    await fillField('Name', 'Office');

    await pressButtons('Save');

    expect(getPlaces()).toMatchObject([{ name: 'Office', address }]);
  });

  it('creates one place for a double tap on Save', async () => {
    const { getPlaces } = await openForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await runEvent(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(getPlaces()).toHaveLength(1);
  });

  it('keeps the altitude when the picker is confirmed without moving the pin', async () => {
    const { pressButtons, getPlaces } = await openPlaces([CAMP]);

    await pressButtons(/^Camp/, 'Edit', 'Change position', 'Use this position', 'Save');

    expect(getPlaces()).toMatchObject([{ alt: 12 }]);
  });

  it('keeps the ID and the typed name when an edited place is moved', async () => {
    const { pressButtons, getPlaces } = await openPlaces([CAMP]);
    await pressButtons(/^Camp/, 'Edit');
    await fillField('Name', 'Base camp');

    await pressButtons('Change position', 'Use my current position', 'Save');

    expect(getPlaces()).toMatchObject([
      { id: CAMP.id, name: 'Base camp', ...DEFAULT_POSITION, alt: 18 },
    ]);
  });
});

describe('position picker', () => {
  it('returns a position tapped on the map', async () => {
    const { pressButtons, phone } = await openPlaces([CAMP]);
    await pressButtons('Add a place', /^Choose on the map/);

    await runEvent(() => phone.map.props.onPress?.({ lat: 61.5, lon: 23.75 }));
    await pressButtons('Use this position');

    expect(screen.getByText('Save as Place')).toBeOnTheScreen();
    expect(screen.getByText('61.50000° N, 23.75000° E')).toBeOnTheScreen();
  });

  it('returns coordinates typed with decimal commas', async () => {
    const { pressButtons, user } = await openPlaces([CAMP]);
    await pressButtons('Add a place', /^Type coordinates/);

    await user.paste(screen.getByPlaceholderText(/^45/), '-33,85 151,2');
    await pressButtons('Use this position');

    expect(screen.getByText('33.85000° S, 151.20000° E')).toBeOnTheScreen();
    expect(screen.getByText('Save as Place')).toBeOnTheScreen();
  });

  it('rejects coordinates that are out of range', async () => {
    const { pressButtons, user } = await openPlaces([CAMP]);
    await pressButtons('Add a place', /^Type coordinates/);

    await user.paste(screen.getByPlaceholderText(/^45/), '95.1, 200.5');
    await pressButtons('Use this position');

    expect(screen.getByText(/not valid coordinates/)).toBeOnTheScreen();
  });

  it('returns a saved place with its name', async () => {
    const { pressButtons } = await openPlaces([CAMP], {
      route: 'PositionPicker',
      params: { returnRoute: 'PlaceForm', initialSource: 'places' },
    });

    await pressButtons(/^Camp/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Camp');
  });
});
