import { screen } from '@testing-library/react-native';

import { FakePhone } from '../../../../dev/fakes/FakePhone';
import {
  advanceTimers,
  ANIMATION_MILLIS,
  renderApp,
  runEvent,
  terminateApp,
} from '../../../../test/renderApp';
import { getMeasureStores } from '../store';

/** 100 m of arc on a sphere with a radius of 6,371 km. */
const SIDE_DEG = 0.000899322;
const SQUARE = [
  { lat: 0, lon: 10 },
  { lat: 0, lon: 10 + SIDE_DEG },
  { lat: SIDE_DEG, lon: 10 + SIDE_DEG },
  { lat: SIDE_DEG, lon: 10 },
];
const MEADOW = {
  id: 'meadow',
  name: 'Meadow',
  vertices: SQUARE,
  areaM2: 10_000,
  perimeterM: 400,
  createdAt: '2026-09-06T09:00:00.000Z',
};

async function openArea({ points = [], shapes = [], ...options } = {}) {
  const app = await renderApp({
    route: 'Area',
    seed: runtime => Promise.all(shapes.map(getMeasureStores(runtime).shapes.put)),
    ...options,
  });
  for (const point of points) {
    await runEvent(() => app.phone.map.props.onPress(point));
  }
  const press = async name => {
    await app.user.press(screen.getByRole('button', { name }));
    await advanceTimers(ANIMATION_MILLIS);
  };
  const saveName = async name => {
    await app.user.clear(screen.getByLabelText('Name'));
    await app.user.type(screen.getByLabelText('Name'), name, { submitEditing: true });
    await advanceTimers(ANIMATION_MILLIS);
  };
  const { areaDraft, shapes: shapeStore } = getMeasureStores(app.runtime);
  return {
    ...app,
    press,
    saveName,
    getPoints: () => areaDraft.getState().points,
    getShapes: () => shapeStore.getState().items,
  };
}

const findMarker = (phone, label) =>
  phone.map.props.markers.find(marker => marker.accessibilityLabel === label);

describe('figures', () => {
  it('shows 10,000 m² for a 100 m square', async () => {
    await openArea({ points: SQUARE });

    expect(screen.getByText('10,000 m²')).toBeOnTheScreen();
    expect(screen.getByText('1.00 ha')).toBeOnTheScreen();
    expect(screen.getByText('400 m')).toBeOnTheScreen();
  });

  it('shows 2.47 acres for a 100 m square in imperial units', async () => {
    await openArea({ points: SQUARE, settings: { units: 'imperial' } });

    expect(screen.getByText('2.47 acres')).toBeOnTheScreen();
  });

  it('labels each side with its length', async () => {
    const { phone } = await openArea({ points: SQUARE.slice(0, 3) });

    expect(phone.map.props.markers.flatMap(marker => marker.text ?? [])).toEqual([
      '100 m',
      '100 m',
      '141 m',
    ]);
  });

  it('asks for a third point', async () => {
    await openArea({ points: SQUARE.slice(0, 2) });

    expect(screen.getByText('Add at least 3 points')).toBeOnTheScreen();
  });

  it('shows a warning and no area, and cannot save, when the edges cross', async () => {
    await openArea({
      points: [
        { lat: 60, lon: 10 },
        { lat: 60, lon: 10.0018 },
        { lat: 60.0009, lon: 10 },
        { lat: 60.0009, lon: 10.0018 },
      ],
    });

    expect(screen.getByText('The edges cross')).toBeOnTheScreen();
    expect(screen.queryByText(/m²| ha$/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('editing', () => {
  it('updates the area while a point is dragged', async () => {
    const { phone } = await openArea({ points: SQUARE });

    await runEvent(() => findMarker(phone, 'Point 4').onDrag({ lat: 2 * SIDE_DEG, lon: 10 }));

    expect(screen.getByText('15,000 m²')).toBeOnTheScreen();
  });

  it('undoes a drag', async () => {
    const { phone, press, getPoints } = await openArea({ points: SQUARE });
    await runEvent(() => findMarker(phone, 'Point 4').onDragEnd({ lat: 2 * SIDE_DEG, lon: 10 }));

    await press('Undo');

    expect(getPoints()).toEqual(SQUARE);
  });

  it('undoes Clear', async () => {
    const { press } = await openArea({ points: SQUARE });
    await press('Clear');

    await press('Undo');

    expect(screen.getByText('10,000 m²')).toBeOnTheScreen();
  });

  it('removes a point from its menu', async () => {
    const { phone, press } = await openArea({ points: SQUARE });
    await runEvent(() => findMarker(phone, 'Point 2').onPress());
    await advanceTimers(ANIMATION_MILLIS);

    await press(/Remove point/);

    expect(screen.getByText('5,000 m²')).toBeOnTheScreen();
  });

  it('keeps an unsaved shape across a restart', async () => {
    const { phone } = await openArea({ points: SQUARE });
    await terminateApp(phone);

    await openArea({ phone });

    expect(screen.getByText('10,000 m²')).toBeOnTheScreen();
  });
});

describe('adding the position', () => {
  it('averages five fixes and skips an inaccurate one', async () => {
    const outlierLat = 60.001;
    const { press, emitFix, getPoints } = await openArea();
    await press('Add my position');

    for (const lat of [60, 60.00001, outlierLat, 60.00002, 60.00003, 60.00004]) {
      await advanceTimers(1000);
      await emitFix({ lat, lon: 25, accuracyM: lat === outlierLat ? 80 : 5 });
    }

    expect(getPoints()).toEqual([{ lat: expect.closeTo(60.00002, 7), lon: expect.closeTo(25, 7) }]);
  });

  it('says so when no fix arrives', async () => {
    const { press } = await openArea();
    await press('Add my position');

    await advanceTimers(12_000);

    expect(screen.getByText(/No accurate position yet/)).toBeOnTheScreen();
  });

  it('adds nothing after Cancel', async () => {
    const { press, emitFix, getPoints } = await openArea();
    await press('Add my position');
    await emitFix();

    await press('Cancel reading');
    await advanceTimers(12_000);

    expect(getPoints()).toEqual([]);
  });

  it('adds nothing after the user has left the screen', async () => {
    const { press, emitFix, getPoints } = await openArea();
    await press('Add my position');
    await emitFix();

    await press('My shapes');
    await advanceTimers(12_000);

    expect(getPoints()).toEqual([]);
  });

  it('ignores a repeat of the fix from before the capture', async () => {
    const cachedFix = { timestampMillis: Date.now() };
    const { press, emitFix } = await openArea();
    await emitFix(cachedFix);
    await press('Add my position');

    await emitFix(cachedFix);

    expect(screen.getByText('Stand still: reading 0 of 5')).toBeOnTheScreen();
  });

  it('explains that location access is off', async () => {
    const phone = new FakePhone();
    phone.permissions.setAll('blocked');
    const { press } = await openArea({ phone });

    await press('Add my position');

    expect(screen.getByText('Location access is off')).toBeOnTheScreen();
  });
});

describe('saved shapes', () => {
  it('lists a saved shape after a restart', async () => {
    const { phone, press, saveName } = await openArea({ points: SQUARE });
    await press('Save');
    await saveName('Orchard');
    await terminateApp(phone);

    await renderApp({ phone, route: 'AreaShapes' });

    expect(screen.getByRole('button', { name: 'Orchard' })).toHaveTextContent(/10,000 m²/);
  });

  it('keeps the name on screen when the write fails', async () => {
    const { phone, press, saveName } = await openArea({ points: SQUARE });
    await press('Save');
    phone.storage.failsWrites = true;

    await saveName('Orchard');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Orchard');
  });

  it('reopens a shape', async () => {
    const { press, getPoints } = await openArea({ shapes: [MEADOW] });
    await press('My shapes');

    await press(/^Meadow/);

    expect(getPoints()).toEqual(SQUARE);
  });

  it('stops following the position to show a reopened shape', async () => {
    const { phone, emitFix } = await openArea({ shapes: [MEADOW], params: { shapeId: 'meadow' } });

    await emitFix();

    expect(phone.map.cameraMoves.at(-1).points).toEqual(SQUARE);
  });

  it('saves an edited shape over the original', async () => {
    const { press, saveName, getShapes } = await openArea({
      shapes: [MEADOW],
      params: { shapeId: 'meadow' },
    });
    await press('Undo');

    await press('Save');
    await saveName('Meadow');

    expect(getShapes()).toMatchObject([{ id: 'meadow', areaM2: expect.closeTo(5000, 0) }]);
  });

  it('keeps an unsaved shape when the user declines to open another', async () => {
    const { phone, press, getPoints } = await openArea({
      shapes: [MEADOW],
      points: SQUARE.slice(0, 2),
    });
    phone.dialogs.isConfirmed = false;
    await press('My shapes');

    await press(/^Meadow/);

    expect(getPoints()).toHaveLength(2);
  });

  it('does not present unreadable shapes as an empty list', async () => {
    const phone = new FakePhone();
    const getMany = phone.storage.getMany.bind(phone.storage);
    await openArea({ phone, shapes: [MEADOW] });
    await terminateApp(phone);
    phone.storage.getMany = keys =>
      keys.includes('areaShapes/meadow') ? Promise.reject(new Error('Read failed')) : getMany(keys);

    await renderApp({ phone, route: 'AreaShapes' });

    expect(screen.getByText('Could not read your shapes')).toBeOnTheScreen();
  });

  it('renames a shape', async () => {
    const { press, saveName } = await openArea({ shapes: [MEADOW], route: 'AreaShapes' });
    await press('Options for Meadow');
    await press('Rename');

    await saveName('Pasture');

    expect(screen.getByRole('button', { name: /^Pasture/ })).toBeOnTheScreen();
  });

  it('deletes a shape', async () => {
    const { press } = await openArea({ shapes: [MEADOW], route: 'AreaShapes' });
    await press('Options for Meadow');

    await press('Delete');

    expect(screen.getByText('No saved shapes yet')).toBeOnTheScreen();
  });

  it('counts the shapes on the Home tile', async () => {
    await openArea({ shapes: [MEADOW], route: 'Home' });

    expect(screen.getByText('1 saved')).toBeOnTheScreen();
  });

  it('leaves no shape or draft after Delete all data', async () => {
    const { runtime, getPoints, getShapes } = await openArea({ shapes: [MEADOW], points: SQUARE });

    await runEvent(() => runtime.deleteAllData());

    expect([getShapes(), getPoints()]).toEqual([[], []]);
  });
});
