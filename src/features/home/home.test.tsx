import { fireEvent, screen } from '@testing-library/react-native';

import { FakePhone } from '../../../dev/fakes/FakePhone';
import {
  advanceTimers,
  ANIMATION_MILLIS,
  renderApp,
  runEvent,
  terminateApp,
} from '../../../test/renderApp';
import { useLocation } from '../../core/location/useLocation';
import type { AppRuntime } from '../../core/runtime/appRuntime';
import type { ActiveRecording } from '../../store/recordingsStore';

const listTileIds = () =>
  screen.getAllByTestId(/^tile-/).map(tile => tile.props.testID.replace('tile-', ''));

function createRecording(overrides: Partial<ActiveRecording> = {}): ActiveRecording {
  return {
    label: 'Recording trip',
    route: 'Places',
    distanceM: 12_400,
    elapsedMillis: 60_000,
    runningSinceMillis: Date.now(),
    stop: jest.fn(),
    ...overrides,
  };
}

async function editTools(edit: (app: Awaited<ReturnType<typeof renderApp>>) => Promise<unknown>) {
  const app = await renderApp({ route: 'EditTools' });
  await edit(app);
  await app.user.press(screen.getByRole('button', { name: 'Done' }));
  await advanceTimers(ANIMATION_MILLIS);
  return app;
}

describe('tiles', () => {
  it('shows every registered tool in its default order', async () => {
    const { runtime } = await renderApp();

    expect(listTileIds()).toEqual(runtime.tools.map(tool => tool.id));
  });

  it('opens a tool from its tile', async () => {
    const { user } = await renderApp();

    await user.press(screen.getByTestId('tile-places'));

    expect(screen.getByText('No places yet')).toBeOnTheScreen();
  });

  it('re-renders only the tile whose value a fix changed', async () => {
    const renderedIds: string[] = [];
    function replaceTools(runtime: AppRuntime) {
      const gridTool = runtime.tools.find(tool => tool.placement === 'grid')!;
      runtime.tools = (['speedMs', 'altitudeM'] as const).map(id => ({
        ...gridTool,
        id,
        Tile: function RecordingTile() {
          useLocation(state => state.fix?.[id]);
          renderedIds.push(id);
          return null;
        },
      }));
    }
    const { emitFix } = await renderApp({ seed: async runtime => replaceTools(runtime) });
    await emitFix({ speedMs: 1 });
    renderedIds.length = 0;

    await emitFix({ speedMs: 2 });

    expect(renderedIds).toEqual(['speedMs']);
  });

  it('marks a tool that is unavailable in the region', async () => {
    const { runtime } = await renderApp();

    await runEvent(() => runtime.stores.unavailableTools.setState({ toolIds: ['places'] }));

    expect(screen.getByText('Not available in your region')).toBeOnTheScreen();
    expect(listTileIds()).not.toContain('places');
  });

  it('leads to the system settings when location is denied', async () => {
    const phone = new FakePhone();
    phone.permissions.setAll('blocked');
    const { user } = await renderApp({ phone });

    await user.press(screen.getByRole('button', { name: /Location access is off/ }));

    expect(phone.permissions.openedSettings).toEqual(['app']);
  });
});

describe('edit mode', () => {
  it('keeps a tool hidden after a relaunch', async () => {
    const { phone } = await editTools(({ user }) =>
      user.press(screen.getByLabelText('Hide Places')),
    );
    await terminateApp(phone);

    await renderApp({ phone });

    expect(listTileIds()).not.toContain('places');
  });

  it('shows a hidden tool again at its index', async () => {
    const { runtime } = await editTools(async ({ user }) => {
      await user.press(screen.getByLabelText('Hide Places'));
      await user.press(screen.getByLabelText('Show Places'));
    });

    expect(listTileIds()).toEqual(runtime.tools.map(tool => tool.id));
  });

  it('hides a banner', async () => {
    await editTools(({ user }) =>
      user.press(screen.getByRole('switch', { name: 'Show My Location' })),
    );

    expect(listTileIds()).not.toContain('my-location');
  });

  it('reorders a tile through an accessibility action', async () => {
    const { runtime } = await editTools(() =>
      runEvent(() =>
        fireEvent(screen.getByLabelText(/^Places, \d+ of/), 'accessibilityAction', {
          nativeEvent: { actionName: 'moveEarlier' },
        }),
      ),
    );

    expect(listTileIds().indexOf('places')).toBe(
      runtime.tools.findIndex(tool => tool.id === 'places') - 1,
    );
  });

  it('resets to the default layout', async () => {
    await editTools(async ({ user }) => {
      await user.press(screen.getByLabelText('Hide Places'));
      await user.press(screen.getByRole('button', { name: 'Reset to default' }));
    });

    expect(listTileIds()).toContain('places');
  });

  it('undoes a reset', async () => {
    await editTools(async ({ user }) => {
      await user.press(screen.getByLabelText('Hide Places'));
      await user.press(screen.getByRole('button', { name: 'Reset to default' }));
      await user.press(screen.getByRole('button', { name: 'Undo' }));
    });

    expect(listTileIds()).not.toContain('places');
  });
});

describe('recording strips', () => {
  it('advances the duration of a running recording but not of a paused one', async () => {
    const { runtime } = await renderApp();
    const trek = createRecording({ label: 'Trek paused', runningSinceMillis: null });
    await runEvent(() => runtime.stores.recordings.setState({ trip: createRecording(), trek }));

    await advanceTimers(5000);

    expect(screen.getByRole('button', { name: /^Recording trip/ })).toHaveTextContent(
      /12\.4 km1:05/,
    );
    expect(screen.getByRole('button', { name: /^Trek paused/ })).toHaveTextContent(/1:00/);
  });

  it.each([false, true])(
    'stops a trip only after one confirmation (answer: %s)',
    async isConfirmed => {
      const { phone, runtime, user } = await renderApp({ route: 'Speedometer' });
      await user.press(screen.getByRole('button', { name: /^Start/ }));
      await user.press(screen.getByRole('button', { name: 'Back' }));
      await advanceTimers(ANIMATION_MILLIS);
      phone.dialogs.isConfirmed = isConfirmed;

      await user.press(screen.getByRole('button', { name: /^Stop: / }));

      expect(phone.dialogs.shown).toHaveLength(1);
      expect(runtime.stores.recordings.getState().trip === null).toBe(isConfirmed);
    },
  );

  it('stops only the recording whose button is pressed', async () => {
    const { runtime, user } = await renderApp();
    const trip = createRecording();
    const trek = createRecording({ label: 'Recording trek' });
    await runEvent(() => runtime.stores.recordings.setState({ trip, trek }));

    await user.press(screen.getByRole('button', { name: 'Stop: Recording trek' }));

    expect(trek.stop).toHaveBeenCalledTimes(1);
    expect(trip.stop).not.toHaveBeenCalled();
  });
});
