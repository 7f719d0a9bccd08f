import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { FakePhone } from '../../../dev/fakes/FakePhone';
import {
  CAMP,
  createPlace,
  fillField,
  getPositionNorth,
  openPlaces,
} from '../../../test/openPlaces';
import { advanceTimers, ANIMATION_MILLIS } from '../../../test/renderApp';
import { parseCoordinates } from '../../shared/utils/coordinates/parseCoordinates';
import { computeDistanceM } from '../../shared/utils/geodesy';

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
