import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLocation } from '../../../core/location/useLocation';
import { useServices } from '../../../core/runtime/RuntimeContext';
import { useActiveEffect } from '../../../core/runtime/useActiveEffect';
import { Banner } from '../../../shared/components/Banner';
import { Card } from '../../../shared/components/Card';
import { selectCanTrackInBackground, selectLocationStatus } from '../../../store/locationStore';
import { useLastKnownFix } from '../hooks/useLastKnownFix';
import type { GpsAlarm } from '../store';
import { computeToleranceM } from '../utils/trigger';
import { getZone } from '../utils/zones';
import { ReadinessNotes } from './ReadinessNotes';
import { ZoneMap } from './ZoneMap';

type Props = { alarms: GpsAlarm[] };

const POSITION_BANNERS = {
  waiting: { tone: 'neutral', icon: 'crosshairs' },
  lost: { tone: 'danger', icon: 'crosshairs-question' },
  inaccurate: { tone: 'warning', icon: 'crosshairs-question' },
} as const;

/** Denied or disabled location is left to `ReadinessNotes`, which offers the remedy. */
function usePositionProblem(alarms: GpsAlarm[]): keyof typeof POSITION_BANNERS | null {
  const status = useLocation(selectLocationStatus);
  const { fix, isLive } = useLastKnownFix();
  if (status === 'denied' || status === 'disabled') {
    return null;
  }
  if (fix === null) {
    return 'waiting';
  }
  if (!isLive) {
    return 'lost';
  }
  return alarms.some(alarm => fix.accuracyM > computeToleranceM(alarm.radiusM))
    ? 'inaccurate'
    : null;
}

function OverviewMap({ alarms }: Props) {
  const { fix, isLive } = useLastKnownFix();
  const stops = alarms.map(alarm => ({ id: alarm.id, position: getZone(alarm).center }));
  return (
    <Card variant="list" aria-hidden style={styles.map}>
      <ZoneMap
        alarms={alarms}
        includedPosition={fix}
        markers={stops.map(stop => ({ ...stop, kind: 'badge', icon: 'bell' }))}
        lines={
          fix && isLive
            ? stops.map(({ id, position }) => ({ id, kind: 'dotted', points: [fix, position] }))
            : []
        }
      />
    </Card>
  );
}

/** The top of the list while any alarm is armed: the map, and whatever would keep the alarms from ringing. */
export function ArmedOverview({ alarms }: Props) {
  const { t } = useTranslation();
  const positionProblem = usePositionProblem(alarms);
  const { keepAwake } = useServices();
  const needsOpenApp = !useLocation(selectCanTrackInBackground);
  // Without background tracking, a display that locks would end the fixes.
  useActiveEffect(
    useCallback(() => (needsOpenApp ? keepAwake.acquire() : undefined), [keepAwake, needsOpenApp]),
  );
  return (
    <>
      {positionProblem && (
        <Banner
          {...POSITION_BANNERS[positionProblem]}
          title={t(`gpsAlarm.position.${positionProblem}.title`)}
          message={t(`gpsAlarm.position.${positionProblem}.message`)}
        />
      )}
      <ReadinessNotes showsConfirmation={positionProblem === null} />
      <OverviewMap alarms={alarms} />
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 210 } });
