import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FakePhone } from '../../../dev/fakes/FakePhone';
import { advanceTimers, runEvent } from '../../../test/renderApp';
import { startRuntime } from '../../../test/startRuntime';
import { RuntimeContext } from '../runtime/RuntimeContext';
import { AppMap } from './AppMap';

const TROMSO = { lat: 69.65, lon: 18.96 };
const LOAD_TIMEOUT_MILLIS = 2000;

async function renderMap({
  layer = 'standard',
  isOnline = true,
  loadsTiles = true,
  hasKey = true,
  settings,
} = {}) {
  const phone = new FakePhone();
  phone.map.loadsTiles = loadsTiles;
  if (!hasKey) {
    phone.MapView = null;
  }
  const { runtime } = await startRuntime({ phone, settings });
  phone.connectivity.set(isOnline);
  const ref = createRef();
  const onCameraChange = jest.fn();
  const createMap = currentLayer => (
    <GestureHandlerRootView>
      <RuntimeContext value={runtime}>
        <AppMap ref={ref} layer={currentLayer} onCameraChange={onCameraChange} />
      </RuntimeContext>
    </GestureHandlerRootView>
  );
  render(createMap(layer));
  await advanceTimers(0);
  return { phone, ref, onCameraChange, setLayer: newLayer => screen.rerender(createMap(newLayer)) };
}

const queryGrid = () => screen.queryByTestId('grid-map');

it.each([
  ['without a Maps key', { hasKey: false }],
  ['for the grid layer', { layer: 'grid' }],
  ['when the street map does not load offline', { isOnline: false, loadsTiles: false }],
])('shows the grid %s', async (_, options) => {
  await renderMap(options);

  await advanceTimers(LOAD_TIMEOUT_MILLIS);

  expect(queryGrid()).toBeOnTheScreen();
});

it.each([
  ['that loads cached tiles offline', { isOnline: false }],
  ['that loads slowly online', { loadsTiles: false }],
])('keeps a street map %s', async (_, options) => {
  await renderMap(options);

  await advanceTimers(10 * LOAD_TIMEOUT_MILLIS);

  expect(queryGrid()).toBeNull();
});

it('returns to the street map when the phone is online again', async () => {
  const { phone } = await renderMap({ isOnline: false, loadsTiles: false });
  await advanceTimers(LOAD_TIMEOUT_MILLIS);

  await runEvent(() => phone.connectivity.set(true));

  expect(queryGrid()).toBeNull();
});

it('falls back when a street map that loaded earlier is chosen again offline', async () => {
  const { phone, setLayer } = await renderMap();
  setLayer('grid');
  phone.map.loadsTiles = false;
  await runEvent(() => phone.connectivity.set(false));

  setLayer('standard');
  await advanceTimers(LOAD_TIMEOUT_MILLIS);

  expect(queryGrid()).toBeOnTheScreen();
});

it('hands the camera of the grid to the street map', async () => {
  const { phone, ref, setLayer } = await renderMap({ layer: 'grid' });
  act(() => ref.current.moveTo(TROMSO, 12));
  act(() => ref.current.zoomBy(1));
  await advanceTimers(1000);

  setLayer('standard');

  expect(phone.map.props.initialCamera).toEqual({
    center: { lat: expect.closeTo(69.65), lon: expect.closeTo(18.96) },
    zoom: 13,
  });
});

it('repeats on the grid a fit that the street map never showed', async () => {
  const { ref, onCameraChange } = await renderMap({ isOnline: false, loadsTiles: false });
  ref.current.fitTo([TROMSO], { maxZoom: 14 });

  await advanceTimers(LOAD_TIMEOUT_MILLIS);

  expect(onCameraChange).toHaveBeenLastCalledWith({
    center: { lat: expect.closeTo(69.65), lon: expect.closeTo(18.96) },
    zoom: 14,
  });
});

it("passes the user's units to the scale bar", async () => {
  const { phone } = await renderMap({ settings: { units: 'imperial' } });

  expect(phone.map.props.units).toBe('imperial');
});
