import type { ComponentType, Ref } from 'react';

import type { Fix, LatLon } from '../types/geo';
import type { IconName } from '../types/icon';
import type { UnitSystem } from '../types/units';

export type MapLayer = 'standard' | 'terrain' | 'satellite' | 'grid';

/** `zoom` is the Web Mercator level with 256 pt tiles. */
export type MapCamera = { center: LatLon; zoom: number };

export type MapPadding = { top: number; right: number; bottom: number; left: number };

export type MapMarkerAppearance =
  /** A 36 pt teardrop whose tip is the position. */
  | { kind: 'pin'; icon: IconName }
  /** A filled disc with an icon, such as a start flag or a waypoint. */
  | { kind: 'badge'; icon: IconName }
  /** A filled disc with a number. */
  | { kind: 'number'; number: number }
  /** A filled dot with a white ring: a cursor, a handle or the latest point. */
  | { kind: 'dot' }
  /** A dark dot with a ring: a vertex or an earlier point. */
  | { kind: 'vertex' }
  /** A dark pill with a measured value. */
  | { kind: 'label'; text: string };

export type MapMarker = MapMarkerAppearance & {
  id: string;
  position: LatLon;
  /** Defaults to the accent colour. */
  color?: string;
  /** Text drawn beside the marker. */
  caption?: string;
  /** Defaults to `right`. */
  captionSide?: 'left' | 'right' | 'top';
  isGlowing?: boolean;
  accessibilityLabel?: string;
  onPress?(): void;
  /** Makes the marker draggable. */
  onDragEnd?(position: LatLon): void;
  /** Called repeatedly while a draggable marker moves. */
  onDrag?(position: LatLon): void;
};

export type MapLine = {
  id: string;
  points: LatLon[];
  /** `track`: 4.5 pt on a dark casing. `thin`: 2 pt. `dotted`: a straight-line distance. `guide`: dashed, beneath the others. */
  kind: 'track' | 'thin' | 'dotted' | 'guide';
  color?: string;
};

export type MapCircle = { id: string; center: LatLon; radiusM: number; color?: string };

export type MapPolygon = { id: string; vertices: LatLon[]; color?: string };

export type MapTileOverlay = { urlTemplate: string; maxZoom: number };

/** The user's own marker, with its accuracy circle, and a cone while `headingDeg` is known. */
export type MapPosition = Pick<Fix, 'lat' | 'lon' | 'accuracyM' | 'headingDeg'> & {
  isStale?: boolean;
};

/** Camera methods work inside the padded area, and may be called before the map has been laid out. */
export type MapHandle = {
  moveTo(center: LatLon, zoom?: number): void;
  fitTo(points: LatLon[], options?: { maxZoom?: number }): void;
  zoomBy(zoomDelta: number): void;
  /** Resolves to the path of an image file. */
  takeSnapshot(): Promise<string>;
};

export type MapViewProps = {
  ref?: Ref<MapHandle>;
  initialCamera: MapCamera;
  layer: MapLayer;
  /** The units of the scale bar. Defaults to metric. */
  units?: UnitSystem;
  /** The area covered by controls and sheets. The scale bar and the provider's logo stay inside it. */
  padding?: Partial<MapPadding>;
  position?: MapPosition | null;
  markers?: MapMarker[];
  lines?: MapLine[];
  circles?: MapCircle[];
  polygons?: MapPolygon[];
  tileOverlay?: MapTileOverlay | null;
  /** Defaults to true. */
  isInteractive?: boolean;
  onPress?(position: LatLon): void;
  onLongPress?(position: LatLon): void;
  /** Called when the user starts to pan or zoom. */
  onGesture?(): void;
  /** Called when the camera comes to rest. */
  onCameraChange?(camera: MapCamera): void;
  /** Called when the map has drawn its tiles. */
  onLoad?(): void;
};

/** A north-up map that fills its parent. */
export type MapView = ComponentType<MapViewProps>;
