import { screen } from '@testing-library/react-native';

import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { MEADOW, openArea, SQUARE } from '../../../../test/openArea';
import { renderApp, runEvent, terminateApp } from '../../../../test/renderApp';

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
