import { screen } from '@testing-library/react-native';

import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { openArea, SIDE_DEG, SQUARE } from '../../../../test/openArea';
import {
  advanceTimers,
  ANIMATION_MILLIS,
  runEvent,
  terminateApp,
} from '../../../../test/renderApp';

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
