import { i18n } from '../../../i18n';
import { sortTracks } from '../library/sortTracks';
import { hasLines, type TrackSummary } from '../library/trackSummary';

const MAX_CHOICE_COUNT = 5;

export type FollowChoice = { track: TrackSummary; label: string };

function createDistinctLabel(name: string, usedLabels: string[]): string {
  let label = name;
  for (let number = 2; usedLabels.includes(label); number += 1) {
    label = i18n.t('tracks.trekking.repeatedName', { name, number });
  }
  return label;
}

/** The followed track, then the most recently added ones. A repeated name gets a number. */
export function listFollowChoices(
  tracks: TrackSummary[],
  followedTrack: TrackSummary | undefined,
): FollowChoice[] {
  const otherTracks = sortTracks(
    tracks.filter(track => track !== followedTrack && hasLines(track)),
    'added',
  );
  const listedTracks = followedTrack ? [followedTrack, ...otherTracks] : otherTracks;
  const choices: FollowChoice[] = [];
  for (const track of listedTracks.slice(0, MAX_CHOICE_COUNT)) {
    const usedLabels = choices.map(({ label }) => label);
    choices.push({ track, label: createDistinctLabel(track.name, usedLabels) });
  }
  return choices;
}
