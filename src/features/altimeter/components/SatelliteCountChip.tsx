import { useTranslation } from 'react-i18next';

import { AccuracyChip } from '../../../core/location/AccuracyChip';
import { useLocation } from '../../../core/location/useLocation';
import { useSetting } from '../../../core/runtime/RuntimeContext';
import { MIN_3D_SATELLITE_COUNT } from '../../../core/sensors/summarizeSky';
import { useSky } from '../../../core/sensors/useSky';
import { Chip, HEADER_CHIP_STYLE } from '../../../shared/components/Chip';
import { selectLiveFix } from '../../../store/locationStore';

/** The number of satellites in the fix where the phone reports it, and otherwise the fix's accuracy. */
export function SatelliteCountChip() {
  const { t } = useTranslation();
  const hasFix = useLocation(state => selectLiveFix(state) !== null);
  // Satellite status keeps the receiver on, which the balanced battery mode avoids.
  const satelliteCount = useSky(useSetting('batteryMode') === 'high')?.usedCount ?? 0;
  return hasFix && satelliteCount >= MIN_3D_SATELLITE_COUNT ? (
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
