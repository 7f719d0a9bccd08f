import { fireEvent, screen } from '@testing-library/react-native';

import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { advanceTimers, ANIMATION_MILLIS, renderApp, runEvent } from '../../../../test/renderApp';
import { createClimb, createDocument, createPoint } from '../../../../test/trackFixtures';
import { listLines, pressButton } from '../../../../test/trackScreens';
import { serializeGpx } from '../gpx/serializeGpx';
import { addTrack } from '../library/trackLibrary';

const CLIMB = createDocument(createClimb(101));
const TWO_TRACKS = {
  tracks: [
    { name: 'Ridge', segments: [createClimb(20)] },
    { name: 'Descent', segments: [createClimb(10)] },
  ],
  routes: [],
  waypoints: ['A', 'B', 'C', 'D', 'E'].map((name, index) =>
    createPoint(46 + index / 1000, { name }),
  ),
};

async function importText(app, text) {
  app.phone.files.setPickedFile('walk.gpx', text);
  await pressButton(app, 'Import GPX');
}

async function openTrack(gpx) {
  const app = await renderApp({
    route: 'Tracks',
    seed: runtime => addTrack(runtime, gpx, { name: 'Walk', source: 'gpx' }),
  });
  await pressButton(app, /Walk/);
  return app;
}

function listWaypointCaptions({ phone }) {
  return phone.map.props.markers
    .filter(marker => marker.id.startsWith('waypoint'))
    .map(marker => marker.caption);
}

describe('library', () => {
  async function renderLibrary() {
    return renderApp({
      route: 'Tracks',
      async seed(runtime) {
        await addTrack(runtime, CLIMB, { name: 'Walk long', source: 'recorded' });
        await advanceTimers(1);
        await addTrack(runtime, createDocument(createClimb(5)), {
          name: 'Walk short',
          source: 'gpx',
        });
      },
    });
  }

  function listNames() {
    return screen.getAllByText(/^Walk /).map(text => text.props.children);
  }

  it('imports two tracks and five waypoints as one entry, with its waypoints and elevation chart', async () => {
    const app = await renderApp({ route: 'Tracks' });

    await importText(app, serializeGpx(TWO_TRACKS));
    expect(screen.getByRole('radio', { name: 'All 1' })).toBeOnTheScreen();
    await pressButton(app, /^Ridge/);

    expect(listWaypointCaptions(app)).toEqual(['A', 'B', 'C', 'D', 'E']);
    expect(screen.getByLabelText('Elevation chart')).toBeOnTheScreen();
  });

  it('shows why a malformed file cannot be read, and adds nothing', async () => {
    const app = await renderApp({ route: 'Tracks' });

    await importText(app, '<gpx><trk><trkseg><trkpt lat="46" lon="8"/>');

    expect(screen.getByText('Could not read this GPX file')).toBeOnTheScreen();
    expect(screen.getByText(/It ends before it is complete/)).toBeOnTheScreen();
    expect(screen.getByText('No tracks yet')).toBeOnTheScreen();
  });

  it('decides from the content whether a file is GPX', async () => {
    const app = await renderApp({ route: 'Tracks' });
    app.phone.files.setPickedFile('download.bin', serializeGpx(CLIMB));

    await pressButton(app, 'Import GPX');

    expect(screen.getByText('Walk')).toBeOnTheScreen();
  });

  it('opens the library and imports a file that another app hands over', async () => {
    const { phone } = await renderApp();

    await runEvent(() =>
      phone.files.openedFiles.emit(phone.files.addExternalFile('walk.gpx', serializeGpx(CLIMB))),
    );
    await advanceTimers(ANIMATION_MILLIS);

    expect(screen.getByRole('button', { name: /^Walk/ })).toBeOnTheScreen();
  });

  it('shows progress, and adds nothing after Cancel', async () => {
    const app = await renderApp({ route: 'Tracks' });
    const readBytes = app.phone.files.readBytes.bind(app.phone.files);
    app.phone.files.readBytes = (...args) =>
      new Promise(resolve => setTimeout(() => resolve(readBytes(...args)), 5000));
    await importText(app, serializeGpx(CLIMB));
    expect(screen.getByRole('progressbar', { name: 'Importing' })).toBeOnTheScreen();

    await pressButton(app, 'Cancel');
    await advanceTimers(5000);

    expect(screen.getByText('No tracks yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import GPX' })).toBeOnTheScreen();
  });

  it('filters by source', async () => {
    const { user } = await renderLibrary();

    await user.press(screen.getByRole('radio', { name: 'Recorded 1' }));

    expect(listNames()).toEqual(['Walk long']);
  });

  it('sorts by distance', async () => {
    const app = await renderLibrary();
    expect(listNames()).toEqual(['Walk short', 'Walk long']);

    await pressButton(app, 'Sort tracks');
    await pressButton(app, 'Longest');

    expect(listNames()).toEqual(['Walk long', 'Walk short']);
  });

  it('lists tracks without reading their points', async () => {
    const phone = new FakePhone();
    const getMany = jest.spyOn(phone.storage, 'getMany');

    await renderApp({
      phone,
      route: 'Tracks',
      seed: runtime => addTrack(runtime, CLIMB, { name: 'Walk', source: 'gpx' }),
    });

    expect(screen.getByText('1.11 km')).toBeOnTheScreen();
    expect(getMany.mock.calls.flat(2).join()).not.toContain('trackChunks');
  });
});

describe('track detail', () => {
  it('draws one line per segment', async () => {
    const app = await openTrack(
      createDocument(
        [createPoint(46), createPoint(46.001)],
        [createPoint(46.1), createPoint(46.101)],
      ),
    );

    expect(listLines(app, 'track')).toMatchObject([
      { points: [{ lat: 46 }, { lat: 46.001 }] },
      { points: [{ lat: 46.1 }, { lat: 46.101 }] },
    ]);
  });

  it('has no speed chart without timestamps', async () => {
    await openTrack(
      createDocument(createClimb(20).map(point => ({ ...point, timestampMillis: null }))),
    );

    expect(screen.getByLabelText('Elevation chart')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Speed chart')).not.toBeOnTheScreen();
  });

  it('shows a file with only waypoints on the map, without charts', async () => {
    const app = await renderApp({ route: 'Tracks' });
    await importText(app, '<gpx version="1.1"><wpt lat="46" lon="8"><name>007</name></wpt></gpx>');

    await pressButton(app, /^walk/);

    expect(listWaypointCaptions(app)).toEqual(['007']);
    expect(screen.queryByLabelText(/chart/)).not.toBeOnTheScreen();
  });

  it('moves the dot on the map with the cursor of the charts', async () => {
    const { phone } = await openTrack(CLIMB);

    fireEvent(screen.getByLabelText('Position along the track'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByText('595 m')).toBeOnTheScreen();
    expect(phone.map.props.markers.find(marker => marker.id === 'cursor').position.lat).toBe(
      46.0095,
    );
  });

  it('exports a renamed track so that it imports under the same name', async () => {
    const app = await openTrack(CLIMB);
    await pressButton(app, 'Track options');
    await pressButton(app, 'Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Tea & <Cake>');
    await pressButton(app, 'Save');

    await pressButton(app, 'Export as GPX');
    const text = app.phone.files.readText(app.phone.sharing.files[0].path);
    await pressButton(app, 'Back');
    await importText(app, text);

    expect(text).toContain('<name>Tea &amp; &lt;Cake&gt;</name>');
    expect(screen.getAllByText('Tea & <Cake>')).toHaveLength(2);
  });

  it('returns to an empty library after deleting', async () => {
    const app = await openTrack(CLIMB);

    await pressButton(app, 'Track options');
    await pressButton(app, 'Delete');

    expect(screen.getByText('No tracks yet')).toBeOnTheScreen();
  });

  it('shows the track beneath the Trekking map', async () => {
    const app = await openTrack(CLIMB);

    await pressButton(app, 'Track options');
    await pressButton(app, /Follow this track/);

    expect(listLines(app, 'guide')).toMatchObject([{ points: [{ lat: 46 }, { lat: 46.01 }] }]);
  });
});
