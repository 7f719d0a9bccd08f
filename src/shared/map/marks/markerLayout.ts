import { sizes } from '../../constants/theme';
import type { MapMarker } from '../../services/map';

/** A graphic's size, and the point inside it that lies on the marker's position, all in pt. */
export type MarkBox = { width: number; height: number; anchorX: number; anchorY: number };

export const PIN_BOX: MarkBox = { width: sizes.touchTarget, height: 60, anchorX: 22, anchorY: 54 };
export const PIN_HEAD_OFFSET = 34;
export const PILL_HEIGHT = 24;
const PILL_PADDING = 8;
const PILL_CHARACTER_WIDTH = 6.6;
const DISC_BOX_SIZE = 32;
const GLOW_SIZE = 72;
const PIN_GLOW_SIZE = 112;
const CAPTION_WIDTH = 140;
const CAPTION_GAP = 17;
const PIN_CAPTION_GAP = 23;

export function createCenteredBox(width: number, height = width): MarkBox {
  return { width, height, anchorX: width / 2, anchorY: height / 2 };
}

export function isInteractiveMarker({ onPress, onDragEnd }: MapMarker): boolean {
  return onPress !== undefined || onDragEnd !== undefined;
}

/** Google Maps rasterizes a marker before its text is measured, so the width comes from the length. */
export function computePillWidth(text: string): number {
  return Math.ceil(text.length * PILL_CHARACTER_WIDTH) + 2 * PILL_PADDING;
}

export function getSymbolBox(marker: MapMarker): MarkBox {
  if (marker.kind === 'pin') {
    return PIN_BOX;
  }
  const minSize = isInteractiveMarker(marker) ? sizes.touchTarget : DISC_BOX_SIZE;
  const contentWidth = marker.kind === 'label' ? computePillWidth(marker.text) : 0;
  return createCenteredBox(Math.max(minSize, contentWidth), minSize);
}

export function getGlowBox({ kind }: MapMarker): MarkBox {
  return kind === 'pin'
    ? { ...createCenteredBox(PIN_GLOW_SIZE), anchorY: PIN_GLOW_SIZE / 2 + PIN_HEAD_OFFSET }
    : createCenteredBox(GLOW_SIZE);
}

export function getCaptionGap({ kind }: MapMarker): number {
  return kind === 'pin' ? PIN_CAPTION_GAP : CAPTION_GAP;
}

/** The box includes the gap to the marker, because Google Maps needs the anchor inside it. */
export function getCaptionBox(marker: MapMarker): MarkBox {
  const { kind, caption = '', captionSide = 'right' } = marker;
  const textWidth = kind === 'dot' ? computePillWidth(caption) : CAPTION_WIDTH;
  const lift = kind === 'pin' ? PIN_HEAD_OFFSET : 0;
  const gap = getCaptionGap(marker);
  if (captionSide === 'top') {
    const height = PILL_HEIGHT + gap + lift;
    return { width: textWidth, height, anchorX: textWidth / 2, anchorY: height };
  }
  const width = textWidth + gap;
  const anchorY = PILL_HEIGHT / 2 + lift;
  return {
    width,
    height: Math.max(PILL_HEIGHT, anchorY),
    anchorX: captionSide === 'right' ? 0 : width,
    anchorY,
  };
}

const STACKING_ORDER: MapMarker['kind'][] = ['label', 'vertex', 'badge', 'number', 'dot', 'pin'];

/** The position marker lies above labels and small marks, and beneath anything that can be touched. */
export const POSITION_Z_INDEX = 10;

export function getMarkerZIndex(marker: MapMarker): number {
  const isRaised = isInteractiveMarker(marker) || marker.kind === 'pin';
  return STACKING_ORDER.indexOf(marker.kind) + 1 + (isRaised ? POSITION_Z_INDEX : 0);
}
