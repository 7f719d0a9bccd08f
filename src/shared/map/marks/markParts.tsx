import type { ReactElement } from 'react';

import type { MapMarker, MapPosition } from '../../services/map';
import { HEADING_CONE_SIZE, HeadingCone } from './HeadingCone';
import { MarkerCaption } from './MarkerCaption';
import { MarkerGlow } from './MarkerGlow';
import { createCenteredBox, getCaptionBox, getGlowBox, type MarkBox } from './markerLayout';
import { DOT_SIZE, RingedDot } from './MarkerSymbol';
import { getPositionColor } from './shapeStyles';

const POSITION_GLOW_SIZE = 68;

/** A graphic that takes no touches. `appearance` changes whenever `graphic` does. */
export type MarkPart = { name: string; appearance: string; box: MarkBox; graphic: ReactElement };

/** The glow and the caption that are drawn beneath a marker's symbol. */
export function listMarkerDecorations(marker: MapMarker): MarkPart[] {
  const { kind, color, caption, captionSide, isGlowing } = marker;
  const parts: MarkPart[] = [];
  if (isGlowing) {
    const box = getGlowBox(marker);
    parts.push({
      name: 'glow',
      appearance: `${kind} ${color}`,
      box,
      graphic: <MarkerGlow size={box.width} color={color} />,
    });
  }
  if (caption) {
    parts.push({
      name: 'caption',
      appearance: `${kind} ${captionSide} ${caption}`,
      box: getCaptionBox(marker),
      graphic: <MarkerCaption marker={marker} />,
    });
  }
  return parts;
}

/** The position marker, lowest part first. A screen has one glow, so it yields to a glowing marker. */
export function listPositionParts(position: MapPosition, markers: MapMarker[]): MarkPart[] {
  const color = getPositionColor(position);
  const parts: MarkPart[] = [];
  if (!position.isStale && !markers.some(marker => marker.isGlowing)) {
    parts.push({
      name: 'glow',
      appearance: color,
      box: createCenteredBox(POSITION_GLOW_SIZE),
      graphic: <MarkerGlow size={POSITION_GLOW_SIZE} />,
    });
  }
  if (!position.isStale && position.headingDeg !== null) {
    const headingDeg = Math.round(position.headingDeg);
    parts.push({
      name: 'cone',
      appearance: String(headingDeg),
      box: createCenteredBox(HEADING_CONE_SIZE),
      graphic: <HeadingCone headingDeg={headingDeg} />,
    });
  }
  parts.push({
    name: 'dot',
    appearance: color,
    box: createCenteredBox(DOT_SIZE),
    graphic: <RingedDot color={color} />,
  });
  return parts;
}
