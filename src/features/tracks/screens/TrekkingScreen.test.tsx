import { fireEvent, screen } from '@testing-library/react-native';

import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { advanceTimers, renderApp, runEvent } from '../../../../test/renderApp';
import { listLines, pressButton } from '../../../../test/trackScreens';
import { getTrackSummaries } from '../library/trackLibrary';

describe('trekking', () => {
  async function walkLeg(app, startLat) {
    await app.emitFix({ lat: startLat, lon: 8, speedMs: 1.5 });
    await advanceTimers(10_000);
    await app.emitFix({ lat: startLat + 0.0002, lon: 8, speedMs: 1.5 });
  }

  async function renderWalkedTrek() {
    const app = await renderApp({ route: 'Trekking' });
    await pressButton(app, 'Start');
    await walkLeg(app, 46);
    return app;
  }

  it('shows two segments and leaves a pause of a minute out of the duration', async () => {
    const app = await renderWalkedTrek();

    await pressButton(app, 'Pause');
    await advanceTimers(60_000);
    await pressButton(app, 'Resume');
    await walkLeg(app, 46.001);

    expect(listLines(app, 'track')).toHaveLength(2);
    expect(screen.getByText('0:20')).toBeOnTheScreen();
  });

  it('saves the trek and opens it', async () => {
    const app = await renderWalkedTrek();

    await pressButton(app, 'Stop');
    fireEvent.changeText(screen.getByLabelText('Name'), 'To the hut');
    await pressButton(app, 'Finish and save');

    expect(screen.getByRole('heading', { name: 'To the hut' })).toBeOnTheScreen();
  });

  it('is finished from the strip on Home', async () => {
    const app = await renderWalkedTrek();
    await pressButton(app, 'Back');

    await pressButton(app, /^Stop/);

    expect(getTrackSummaries(app.runtime).getState().items).toMatchObject([{ source: 'recorded' }]);
  });

  it('says that recording stops with the screen without background permission', async () => {
    const phone = new FakePhone();
    phone.permissions.statuses.backgroundLocation = 'requestable';

    await renderApp({ phone, route: 'Trekking' });

    expect(screen.getByText('Recording stops with the screen')).toBeOnTheScreen();
  });

  it('says that recording stops with the screen when the tracker fails to start', async () => {
    const app = await renderApp({ route: 'Trekking' });
    app.phone.backgroundTracker.failsToStart = true;

    await pressButton(app, 'Start');

    expect(screen.getByText('Recording stops with the screen')).toBeOnTheScreen();
  });

  it('draws the live path over a route that was imported to follow', async () => {
    const app = await renderApp({ route: 'Trekking' });
    app.phone.files.setPickedFile(
      'Ridge.gpx',
      '<gpx><rte><rtept lat="46" lon="8"/><rtept lat="46.01" lon="8"/></rte></gpx>',
    );
    for (const name of [
      'Follow a track',
      /Open Tracks/,
      'Import GPX',
      /^Ridge/,
      'Track options',
      /Follow this track/,
      'Start',
    ]) {
      await pressButton(app, name);
    }

    await walkLeg(app, 46);

    expect(app.phone.map.props.lines).toMatchObject([
      { kind: 'guide', points: [{ lat: 46 }, { lat: 46.01 }] },
      { kind: 'track', points: [{ lat: 46 }, { lat: 46.0002 }] },
    ]);
  });

  it('can still be stopped after location access is taken away', async () => {
    const { phone, runtime } = await renderWalkedTrek();

    phone.permissions.setAll('blocked');
    await runEvent(() => runtime.location.refreshAccess());

    expect(screen.getByText('Location access is off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });
});
