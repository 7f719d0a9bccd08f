import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccuracyChip } from '../../../core/location/AccuracyChip';
import { useLocation } from '../../../core/location/useLocation';
import { useServices, useSetting } from '../../../core/runtime/RuntimeContext';
import { useActiveEffect } from '../../../core/runtime/useActiveEffect';
import { Chip, HEADER_CHIP_STYLE } from '../../../shared/components/Chip';
import type { GnssSignal } from '../../../shared/services/gnss';
import { selectLocationStatus } from '../../../store/locationStore';

/** An altitude needs four satellites. */
const MIN_SATELLITE_COUNT = 4;

function countUsedSatellites(signals: GnssSignal[]): number {
  const usedSignals = signals.filter(signal => signal.isUsedInFix);
  return new Set(usedSignals.map(signal => `${signal.constellation}/${signal.satelliteId}`)).size;
}

/** The number of satellites in the fix where the phone reports it, and otherwise the fix's accuracy. */
export function FixChip() {
  const { t } = useTranslation();
  const { gnss } = useServices();
  const [satelliteCount, setSatelliteCount] = useState(0);
  const isLive = useLocation(state => state.isPrecise && selectLocationStatus(state) === 'live');
  // Satellite status keeps the receiver on, which the balanced battery mode avoids.
  const isCounting = useSetting('batteryMode') === 'high' && gnss.isSupported && isLive;
  useActiveEffect(
    useCallback(
      () =>
        isCounting
          ? gnss.subscribeToSignals(signals => setSatelliteCount(countUsedSatellites(signals)))
          : undefined,
      [gnss, isCounting],
    ),
  );
  return isCounting && satelliteCount >= MIN_SATELLITE_COUNT ? (
    <Chip
      tone="success"
      icon="satellite-variant"
      label={t('altimeter.satellites', { satelliteCount })}
      style={HEADER_CHIP_STYLE}
    />
  ) : (
    <AccuracyChip style={HEADER_CHIP_STYLE} />
  );
}
