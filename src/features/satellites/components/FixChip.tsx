import { useTranslation } from 'react-i18next';

import { AccuracyChip } from '../../../core/location/AccuracyChip';
import { useLocation } from '../../../core/location/useLocation';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { MIN_3D_SATELLITE_COUNT } from '../../../core/sensors/summarizeSky';
import { Chip, HEADER_CHIP_STYLE } from '../../../shared/components/Chip';
import { joinQuantity } from '../../../shared/utils/formatter';
import { selectLiveFix } from '../../../store/locationStore';

/** Says "3D fix" only when the receiver uses enough satellites: a position can also come from Wi-Fi. */
export function FixChip({ usedCount }: { usedCount: number }) {
  const { t } = useTranslation();
  const { formatAccuracy } = useFormatter();
  const accuracy = useLocation(state => {
    const fix = selectLiveFix(state);
    return fix && joinQuantity(formatAccuracy(fix.accuracyM));
  });
  return accuracy && usedCount >= MIN_3D_SATELLITE_COUNT ? (
    <Chip
      tone="success"
      icon="crosshairs-gps"
      label={t('satellites.fix3d', { accuracy })}
      style={HEADER_CHIP_STYLE}
    />
  ) : (
    <AccuracyChip style={HEADER_CHIP_STYLE} />
  );
}
