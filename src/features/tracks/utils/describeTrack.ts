import { i18n } from '../../../i18n';
import { type Formatter, joinQuantity } from '../../../shared/utils/formatter';
import { hasLines, type TrackSummary } from '../library/trackSummary';

function joinParts(parts: (string | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Such as "GPX · Sun 6 Sep". */
export function describeOrigin(track: TrackSummary, { formatDate }: Formatter): string {
  const date =
    track.startMillis === null
      ? hasLines(track) && i18n.t('tracks.noTimestamps')
      : formatDate(track.startMillis);
  return joinParts([i18n.t(`tracks.source.${track.source}`), date]);
}

/** Such as "4.98 km · GPX · Sun 6 Sep". */
export function describeLengthAndOrigin(track: TrackSummary, formatter: Formatter): string {
  return joinParts([
    hasLines(track) && joinQuantity(formatter.formatDistance(track.distanceM)),
    describeOrigin(track, formatter),
  ]);
}

/** Such as "GPX · Sun 6 Sep, 09:10 · 2 segments · 2 waypoints". */
export function describeContents(track: TrackSummary, formatter: Formatter): string {
  const { startMillis, segmentCount, routeCount, waypointCount } = track;
  const time = startMillis === null ? '' : `, ${formatter.formatTime(startMillis)}`;
  return joinParts([
    describeOrigin(track, formatter) + time,
    segmentCount > 1 && i18n.t('tracks.segmentCount', { count: segmentCount }),
    routeCount > 0 && i18n.t('tracks.routeCount', { count: routeCount }),
    waypointCount > 0 && i18n.t('tracks.waypointCount', { count: waypointCount }),
  ]);
}
