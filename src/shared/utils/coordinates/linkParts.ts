import type { LatLon } from '../../types/geo';
import { parseDegrees } from './parseDegrees';

/** What a link points at: a position, or a text to search for. */
export type LinkTarget = LatLon | string;

/** Java writes a small number with an exponent, such as 7.0E-4. */
export const DECIMAL = String.raw`([-+]?\d+(?:\.\d+)?(?:[eE]-\d+)?)`;

const DECIMAL_PAIR = new RegExp(`^${DECIMAL} ?[,~] ?${DECIMAL}$`);

export function decodeComponent(text: string): string {
  const spacedText = text.replace(/\+/g, ' ');
  try {
    return decodeURIComponent(spacedText).trim();
  } catch {
    // A link cut in the middle of an escape sequence is still searchable.
    return spacedText.trim();
  }
}

/** The decoded value of the first of `names` that the link has. */
export function readParameter(link: string, ...names: string[]): string | null {
  const value = names.map(name => new RegExp(`[?&]${name}=([^&#]+)`).exec(link)?.[1]).find(Boolean);
  return (value && decodeComponent(value)) || null;
}

/** `pattern` captures the latitude, then the longitude. */
export function matchPosition(text: string | null, pattern = DECIMAL_PAIR): LatLon | null {
  const match = pattern.exec(text ?? '');
  return match && { lat: Number(match[1]), lon: Number(match[2]) };
}

export function readParameterPair(link: string, latName: string, lonName: string): LatLon | null {
  return matchPosition(`${readParameter(link, latName)},${readParameter(link, lonName)}`);
}

/** Reads a value that holds either coordinates, with an optional "(label)", or a text to search for. */
export function parseTarget(value: string | null): LinkTarget | null {
  if (!value) {
    return null;
  }
  const coordinates = value.replace(/^(?:loc:|ll\.)|\(.*\)$/g, '').trim();
  return matchPosition(coordinates) ?? parseDegrees(coordinates) ?? value;
}
