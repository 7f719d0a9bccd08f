import { foldText } from '../../../shared/utils/text';
import type { TrackSummary } from './trackSummary';

/** Each order is ascending in its key. */
const SORT_KEYS = {
  added: track => -track.createdAtMillis,
  date: track => -(track.startMillis ?? track.createdAtMillis),
  name: track => foldText(track.name).replace(/\d+/g, digits => digits.padStart(12, '0')),
  distance: track => -track.distanceM,
  gain: track => -(track.gainM ?? -1),
} satisfies Record<string, (track: TrackSummary) => number | string>;

export type TrackOrder = keyof typeof SORT_KEYS;

export function sortTracks(tracks: TrackSummary[], order: TrackOrder): TrackSummary[] {
  return tracks
    .map(track => ({ track, key: SORT_KEYS[order](track) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ track }) => track);
}
