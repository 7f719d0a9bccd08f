import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { GridMap } from './GridMap';

/** At this zoom one degree of longitude is 1,000 pt wide. */
const ZOOM = Math.log2(360_000 / 256);
const ORIGIN = { lat: 0, lon: 0 };

const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(1000));

function createMap(props) {
  return (
    <GestureHandlerRootView>
      <GridMap
        layer="grid"
        initialCamera={{ center: ORIGIN, zoom: ZOOM }}
        captureView={async () => '/cache/grid.jpg'}
        {...props}
      />
    </GestureHandlerRootView>
  );
}

async function renderMap(props = {}) {
  const ref = createRef();
  const onCameraChange = jest.fn();
  render(createMap({ ref, onCameraChange, ...props }));
  fireEvent(screen.getByTestId('grid-map'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 800 } },
  });
  await finishAnimations();
  return { ref, onCameraChange, getCamera: () => onCameraChange.mock.lastCall[0] };
}

async function performGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await finishAnimations();
}

function performDrag(testId, translationX) {
  return performGesture(testId, [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX, velocityX: 0, velocityY: 0 },
  ]);
}

function expectPosition(lat, lon) {
  return { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) };
}

it('reports the position of a tap relative to the padded area', async () => {
  const onPress = jest.fn();
  await renderMap({ onPress, padding: { bottom: 400 } });

  await performGesture('map-tap', [{ state: State.ACTIVE, x: 300, y: 200 }]);

  expect(onPress).toHaveBeenCalledWith(expectPosition(0, 0.1));
});

it('zooms at the end of a running fling, not at its start', async () => {
  const { ref, getCamera } = await renderMap();
  await act(async () =>
    fireGestureHandler(getByGestureTestId('map-pan'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.END, translationX: 0, velocityX: -1000, velocityY: 0 },
    ]),
  );
  await act(() => jest.advanceTimersByTimeAsync(100));

  act(() => ref.current.zoomBy(1));
  await finishAnimations();

  expect(getCamera().center).toEqual(expectPosition(0, 0.2));
});

it('keeps its canvas mounted while the camera moves', async () => {
  const { ref } = await renderMap();
  const getCanvases = () => screen.getAllByTestId('map-canvas', { includeHiddenElements: true });
  const [canvas] = getCanvases();

  act(() => ref.current.moveTo({ lat: 0, lon: 0.5 }));
  await act(() => jest.advanceTimersByTimeAsync(200));

  expect(getCanvases().map(current => current === canvas)).toEqual([true]);
});

it('reports the position of a long press', async () => {
  const onLongPress = jest.fn();
  await renderMap({ onLongPress });

  await performGesture('map-long-press', [{ state: State.ACTIVE, x: 200, y: 300 }]);

  expect(onLongPress).toHaveBeenCalledWith(expectPosition(0.1, 0));
});

it('pans across the antimeridian', async () => {
  const { getCamera } = await renderMap({
    initialCamera: { center: { lat: 0, lon: 179.95 }, zoom: ZOOM },
  });

  await performDrag('map-pan', -100);

  expect(getCamera().center).toEqual(expectPosition(0, -179.95));
});

it('reports the start of a pan as a gesture', async () => {
  const onGesture = jest.fn();
  await renderMap({ onGesture });

  await performDrag('map-pan', 50);

  expect(onGesture).toHaveBeenCalledTimes(1);
});

it('zooms in one level on a double tap', async () => {
  const { getCamera } = await renderMap();

  await performGesture('map-double-tap', [{ state: State.ACTIVE, x: 200, y: 400 }]);

  expect(getCamera().zoom).toBeCloseTo(ZOOM + 1);
});

it('zooms two levels when a pinch spreads fourfold', async () => {
  const { getCamera } = await renderMap();

  await performGesture('map-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 4 }, { scale: 4 }]);

  expect(getCamera().zoom).toBeCloseTo(ZOOM + 2);
});

it('reports where a marker is dropped', async () => {
  const onDragEnd = jest.fn();
  await renderMap({
    markers: [{ id: 'stop', kind: 'pin', icon: 'bell', position: ORIGIN, onDragEnd }],
  });

  await performDrag('marker-drag-stop', 50);

  expect(onDragEnd).toHaveBeenCalledWith(expectPosition(0, 0.05));
});

it('offers a pressable marker as a labelled button', async () => {
  const onPress = jest.fn();
  await renderMap({
    markers: [
      { id: 'camp', kind: 'vertex', position: ORIGIN, accessibilityLabel: 'Camp', onPress },
    ],
  });

  fireEvent.press(screen.getByRole('button', { name: 'Camp' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('keeps the requested zoom when a second move interrupts the first', async () => {
  const { ref, getCamera } = await renderMap();

  act(() => {
    ref.current.moveTo(ORIGIN, 11);
    ref.current.moveTo({ lat: 0, lon: 0.01 });
  });
  await finishAnimations();

  expect(getCamera()).toEqual({ center: expectPosition(0, 0.01), zoom: 11 });
});

describe('a fit', () => {
  const points = [ORIGIN, { lat: 1, lon: 0 }];

  async function renderFittedMap() {
    const { ref, onCameraChange, getCamera } = await renderMap();
    act(() => ref.current.fitTo(points));
    await finishAnimations();
    const growSheet = async () => {
      screen.rerender(createMap({ ref, onCameraChange, padding: { bottom: 400 } }));
      await finishAnimations();
    };
    return { getCamera, growSheet, fittedZoom: getCamera().zoom };
  }

  it('is repeated when the padding grows', async () => {
    const { getCamera, growSheet, fittedZoom } = await renderFittedMap();

    await growSheet();

    expect(getCamera().zoom).toBeLessThan(fittedZoom - 1);
  });

  it('is not repeated after the user has moved the map', async () => {
    const { getCamera, growSheet, fittedZoom } = await renderFittedMap();

    await performDrag('map-pan', 50);
    await growSheet();

    expect(getCamera().zoom).toBe(fittedZoom);
  });
});

it('shows the scale in the given units', async () => {
  await renderMap({ units: 'imperial' });

  expect(screen.getByText('5 mi', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('draws the tiles of an overlay', async () => {
  await renderMap({
    tileOverlay: { urlTemplate: 'https://tiles.test/{z}/{x}/{y}.png', maxZoom: 1 },
  });

  const urls = screen
    .getAllByTestId('map-tile', { includeHiddenElements: true })
    .map(tile => tile.props.source.uri);

  expect(urls).toContain('https://tiles.test/1/1/0.png');
});

it('stripes a tile that fails to load', async () => {
  await renderMap({
    tileOverlay: { urlTemplate: 'https://tiles.test/{z}/{x}/{y}.png', maxZoom: 1 },
  });

  fireEvent(screen.getAllByTestId('map-tile', { includeHiddenElements: true })[0], 'error');

  expect(screen.getByTestId('missing-map-tile', { includeHiddenElements: true })).toBeOnTheScreen();
});
