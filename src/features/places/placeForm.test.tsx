import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_POSITION } from '../../../dev/fakes/fakeLocation';
import { CAMP, createPlace, fillField, openPlaces } from '../../../test/openPlaces';
import { runEvent } from '../../../test/renderApp';

const openForm = () =>
  openPlaces([], {
    route: 'PlaceForm',
    params: {
      pickedPosition: { ...DEFAULT_POSITION, name: 'Ateneum', address: null, altitudeM: null },
    },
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
