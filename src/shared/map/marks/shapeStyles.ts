import { applyOpacity, colors } from '../../constants/theme';
import type { MapLine, MapPosition } from '../../services/map';

/** `dashes` alternates dash and gap lengths in pt; a dash of 0 is a dot. */
export type Stroke = { color: string; width: number; dashes?: [number, number] };

export type AreaStyle = { fillColor: string; strokeColor: string; strokeWidth: number };

/** A line's strokes, lowest first. */
export function listLineStrokes({ kind, color }: Pick<MapLine, 'kind' | 'color'>): Stroke[] {
  switch (kind) {
    case 'track':
      return [
        { color: applyOpacity(colors.background, 0.85), width: 8.5 },
        { color: color ?? colors.accent, width: 4.5 },
      ];
    case 'thin':
      return [{ color: color ?? colors.accent, width: 2 }];
    case 'dotted':
      return [{ color: color ?? colors.accent, width: 2.5, dashes: [0, 6.5] }];
    case 'guide':
      return [{ color: color ?? colors.textSecondary, width: 3, dashes: [6, 8] }];
  }
}

export function orderLines(lines: MapLine[]): MapLine[] {
  return [
    ...lines.filter(line => line.kind === 'guide'),
    ...lines.filter(line => line.kind !== 'guide'),
  ];
}

export function getAreaStyle(color: string = colors.accent): AreaStyle {
  return { fillColor: applyOpacity(color, 0.15), strokeColor: color, strokeWidth: 2 };
}

export function getPositionColor({ isStale }: Pick<MapPosition, 'isStale'>): string {
  return isStale ? colors.textMuted : colors.accent;
}

export function getAccuracyStyle(position: MapPosition): AreaStyle {
  const color = getPositionColor(position);
  return {
    fillColor: applyOpacity(color, 0.1),
    strokeColor: applyOpacity(color, 0.3),
    strokeWidth: 1,
  };
}
