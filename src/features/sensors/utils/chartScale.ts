import { clamp } from '../../../shared/utils/clamp';
import type { Sample } from './sensorRecorder';

export type Range = { min: number; max: number };

/** The smallest of `baseScale`, doubled any number of times, that holds every value on both sides of zero. */
export function selectFullScale({ min, max }: Range, baseScale: number): number {
  const ratio = Math.max(1, -min / baseScale, max / baseScale);
  return baseScale * 2 ** Math.ceil(Math.log2(ratio));
}

/** Widens the values' range to whole steps, and by one more step each way so that noise does not look like change. */
export function selectSteppedRange({ min, max }: Range, step: number): Range {
  return {
    min: Math.max(0, (Math.floor(min / step) - 1) * step),
    max: (Math.ceil(max / step) + 1) * step,
  };
}

export type TraceLayout = Range & { width: number; height: number; capacity: number };

/** An SVG path of one channel, with the newest sample at the right edge. */
export function buildTracePath(history: Sample[], channel: number, layout: TraceLayout): string {
  'worklet';
  const { min, max, width, height, capacity } = layout;
  let path = `M${width} 0`;
  for (let index = 0; index < history.length; index += 1) {
    const x = width * (1 - (history.length - 1 - index) / (capacity - 1));
    const fraction = clamp(((history[index]?.[channel] ?? 0) - min) / (max - min), 0, 1);
    const y = 1 + (height - 2) * (1 - fraction);
    path += `${index === 0 ? 'M' : 'L'}${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
  }
  return path;
}
