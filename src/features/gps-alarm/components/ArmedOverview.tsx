import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLocation } from '../../../core/location/useLocation';
import { useServices } from '../../../core/runtime/RuntimeContext';
import { useActiveEffect } from '../../../core/runtime/useActiveEffect';
import { Banner } from '../../../shared/components/Banner';
import { Card } from '../../../shared/components/Card';
import { selectLocationStatus } from '../../../store/locationStore';
import { useLastKnownFix } from '../hooks/useLastKnownFix';
import type { GpsAlarm } from '../store';
import { computeToleranceM } from '../utils/trigger';
import { getZone } from '../utils/zones';
import { ReadinessNotes } from './ReadinessNotes';
import { ZoneMap } from './ZoneMap';

type Props = { alarms: GpsAlarm[] };

/** Denied or disabled location is left to `ReadinessNotes`, which offers the remedy. */
function PositionBanner({ alarms }: Props) {
  const { t } = useTranslation();
  const status = useLocation(selectLocationStatus);
  const { fix, isLive } = useLastKnownFix();
  if (status === 'denied' || status === 'disabled') {
    return null;
  }
  if (fix === null) {
    return (
      <Banner
        tone="neutral"
        icon="crosshairs"
        title={t('common.location.waitingTitle')}
        message={t('gpsAlarm.list.waitingMessage')}
      />
    );
  }
  if (!isLive) {
    return (
      <Banner
        tone="danger"
        icon="crosshairs-question"
        title={t('gpsAlarm.list.lostTitle')}
        message={t('gpsAlarm.list.lostMessage')}
      />
    );
  }
  return alarms.some(alarm => fix.accuracyM > computeToleranceM(alarm.radiusM)) ? (
    <Banner
      tone="warning"
      icon="crosshairs-question"
      title={t('gpsAlarm.list.weakTitle')}
      message={t('gpsAlarm.list.weakMessage')}
    />
  ) : null;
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
  const { keepAwake } = useServices();
  const needsOpenApp = useLocation(state => state.backgroundPermission !== 'granted');
  // Without background permission, a display that locks would end the fixes.
  useActiveEffect(
    useCallback(() => (needsOpenApp ? keepAwake.acquire() : undefined), [keepAwake, needsOpenApp]),
  );
  return (
    <>
      <PositionBanner alarms={alarms} />
      <ReadinessNotes />
      <OverviewMap alarms={alarms} />
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 210 } });
