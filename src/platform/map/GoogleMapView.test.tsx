import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { PixelRatio, Platform } from 'react-native';
import RNFS from 'react-native-fs';

import { GoogleMapView } from './GoogleMapView';
import { evictOldTiles, getTileCachePath } from './tileCache';

const mockNativeMap = {
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  getCamera: jest.fn(),
  takeSnapshot: jest.fn(),
  coordinateForPoint: jest.fn(),
};

jest.mock('@react-native-community/netinfo', () => ({
  fetch: async () => ({ isConnected: true }),
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  function MockMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockNativeMap);
    return createElement('MapView', props);
  }
  const overlays = {
    Circle: 'Circle',
    Marker: 'Marker',
    Polygon: 'Polygon',
    Polyline: 'Polyline',
    UrlTile: 'UrlTile',
  };
  return { __esModule: true, default: MockMapView, PROVIDER_GOOGLE: 'google', ...overlays };
});

const ORIGIN = { lat: 0, lon: 0 };
const OVERLAY = { urlTemplate: 'https://tiles.test/rain/{z}/{x}/{y}.png', maxZoom: 7 };
const DOTTED_LINE = { id: 'line', kind: 'dotted', points: [ORIGIN, { lat: 0, lon: 0.01 }] };

const getNative = type => screen.UNSAFE_getByType(type);
const emitMapEvent = (name, ...args) => act(async () => getNative('MapView').props[name](...args));
const createEvent = (latitude, longitude) => ({
  nativeEvent: { coordinate: { latitude, longitude } },
});

function createMap(props) {
  return <GoogleMapView layer="standard" initialCamera={{ center: ORIGIN, zoom: 16 }} {...props} />;
}

function renderMap(props = {}) {
  const ref = createRef();
  render(createMap({ ref, ...props }));
  return ref;
}

afterEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

describe('camera', () => {
  it('applies a move that was requested before the map was ready', async () => {
    renderMap().current.moveTo({ lat: 60, lon: 25 }, 12);

    await emitMapEvent('onMapReady');

    expect(mockNativeMap.setCamera).toHaveBeenCalledWith(
      expect.objectContaining({ center: { latitude: 60, longitude: 25 }, zoom: 12 }),
    );
  });

  it('zooms from where the user left the map', async () => {
    const ref = renderMap();
    await emitMapEvent('onMapReady');
    mockNativeMap.getCamera.mockResolvedValue({ center: { latitude: 5, longitude: 6 }, zoom: 9 });
    await emitMapEvent('onRegionChangeComplete');

    ref.current.zoomBy(1);

    expect(mockNativeMap.animateCamera.mock.lastCall[0]).toMatchObject({
      center: { latitude: 5, longitude: 6 },
      zoom: 10,
    });
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with isGesture %s reports %d gestures', async (isGesture, expectedCount) => {
    const onGesture = jest.fn();
    renderMap({ onGesture });

    await emitMapEvent('onRegionChangeStart', {}, { isGesture });

    expect(onGesture).toHaveBeenCalledTimes(expectedCount);
  });
});

it('shows satellite pictures with their labels', () => {
  renderMap({ layer: 'satellite' });

  expect(getNative('MapView').props).toMatchObject({ provider: 'google', mapType: 'hybrid' });
});

it.each(['file:///cache/map.jpg', '/cache/map.jpg'])(
  'resolves the snapshot %s to a path',
  async result => {
    const ref = renderMap();
    await emitMapEvent('onMapReady');
    mockNativeMap.takeSnapshot.mockResolvedValue(result);

    await expect(ref.current.takeSnapshot()).resolves.toBe('/cache/map.jpg');
  },
);

describe('taps', () => {
  it.each(['onPress', 'onPoiClick'])('reports %s as a tap on the map', async eventName => {
    const onPress = jest.fn();
    renderMap({ onPress });

    await emitMapEvent(eventName, createEvent(1, 2));

    expect(onPress).toHaveBeenCalledWith({ lat: 1, lon: 2 });
  });

  it('passes a tap on a label through to the map', async () => {
    const onPress = jest.fn();
    renderMap({
      onPress,
      markers: [{ id: 'side', kind: 'label', text: '83 m', position: ORIGIN }],
    });
    mockNativeMap.coordinateForPoint.mockImplementation(async ({ x, y }) => ({
      latitude: y,
      longitude: x,
    }));

    fireEvent(getNative('MapView'), 'touchStart', {
      nativeEvent: { locationX: 30, locationY: 40 },
    });
    await act(async () => getNative('Marker').props.onPress());

    expect(onPress).toHaveBeenCalledWith({ lat: 40, lon: 30 });
  });
});

describe('markers', () => {
  const createMarkers = number => [{ id: 'result', kind: 'number', number, position: ORIGIN }];

  it('stops tracking a view once it has been drawn', async () => {
    renderMap({ markers: createMarkers(1) });

    await act(() => jest.advanceTimersByTimeAsync(500));

    expect(getNative('Marker').props.tracksViewChanges).toBe(false);
  });

  it('tracks a view again when its appearance changes', async () => {
    renderMap({ markers: createMarkers(1) });
    await act(() => jest.advanceTimersByTimeAsync(500));

    screen.rerender(createMap({ markers: createMarkers(2) }));

    expect(getNative('Marker').props.tracksViewChanges).toBe(true);
  });

  it('reports where a marker is dropped', () => {
    const onDragEnd = jest.fn();
    renderMap({
      markers: [{ id: 'stop', kind: 'pin', icon: 'bell', position: ORIGIN, onDragEnd }],
    });

    act(() => getNative('Marker').props.onDragEnd(createEvent(3, 4)));

    expect(onDragEnd).toHaveBeenCalledWith({ lat: 3, lon: 4 });
  });
});

describe('shapes', () => {
  it('measures dashes in pixels on Android', () => {
    Platform.OS = 'android';
    renderMap({ lines: [DOTTED_LINE] });

    expect(getNative('Polyline').props.lineDashPattern).toEqual([
      2.5 * PixelRatio.get(),
      4 * PixelRatio.get(),
    ]);
  });

  it('measures dashes in metres on iOS', () => {
    renderMap({ lines: [DOTTED_LINE] });

    expect(getNative('Polyline').props.lineDashPattern).toEqual([
      expect.closeTo(2.5 * 2.386),
      expect.closeTo(4 * 2.386),
    ]);
  });

  it('leaves out a polygon without vertices', () => {
    renderMap({ polygons: [{ id: 'empty', vertices: [] }] });

    expect(screen.UNSAFE_queryByType('Polygon')).toBeNull();
  });
});

describe('tile cache', () => {
  it('lies in the cache directory on Android', () => {
    Platform.OS = 'android';
    renderMap({ tileOverlay: OVERLAY });

    expect(getNative('UrlTile').props.tileCachePath).toMatch(/^\/cache\/map-tiles\/\w+$/);
  });

  it('keeps two overlays apart', () => {
    expect(getTileCachePath(OVERLAY.urlTemplate)).not.toBe(
      getTileCachePath('https://tiles.test/heat/{z}/{x}/{y}.png'),
    );
  });

  it('evicts only the old tiles of other overlays', async () => {
    RNFS.exists.mockResolvedValue(true);
    RNFS.readDir.mockResolvedValue([
      { path: getTileCachePath(OVERLAY.urlTemplate), mtime: new Date(0) },
      { path: '/cache/map-tiles/old', mtime: new Date(0) },
      { path: '/cache/map-tiles/recent', mtime: new Date() },
    ]);

    await evictOldTiles(OVERLAY.urlTemplate);

    expect(RNFS.unlink.mock.calls).toEqual([['/cache/map-tiles/old']]);
  });
});
