import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocation } from '../../../core/location/useLocation';
import { useSetting } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { useDeclinationDeg } from '../../../core/sensors/useHeading';
import { AppText } from '../../../shared/components/AppText';
import { Readout } from '../../../shared/components/Readout';
import { Stat, StatRow } from '../../../shared/components/Stat';
import { colors } from '../../../shared/constants/theme';
import type { LatLon } from '../../../shared/types/geo';
import { formatCoordinateParts } from '../../../shared/utils/coordinates/formatCoordinates';
import { formatBearing } from '../../../shared/utils/formatter';
import { computeBearingDeg, computeDistanceM } from '../../../shared/utils/geodesy';
import { selectLiveFix } from '../../../store/locationStore';

export function SelectionStats({ position }: { position: LatLon }) {
  const { t } = useTranslation();
  const { formatDistance, coordinateFormat } = useFormatter();
  const fix = useLocation(selectLiveFix);
  const isMagnetic = useSetting('northRef') === 'magnetic';
  const declinationDeg = useDeclinationDeg() ?? 0;
  const distanceM = fix && computeDistanceM(fix, position);
  // Within the fix's own error, the direction is unknown.
  const hasBearing = fix !== null && distanceM !== null && distanceM > fix.accuracyM;
  const bearingDeg = hasBearing
    ? computeBearingDeg(fix, position) - (isMagnetic ? declinationDeg : 0)
    : null;

  return (
    <StatRow weights={[1, 0.95, 1.3]}>
      <Stat label={t('addressFinder.selection.distance')} {...formatDistance(distanceM)} />
      <Stat
        label={t('addressFinder.selection.bearing')}
        value={formatBearing(bearingDeg)}
        unit={isMagnetic ? t('addressFinder.selection.magnetic') : undefined}
      />
      <View accessible style={styles.coordinates}>
        <AppText
          variant="overline"
          color={colors.textMuted}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {t('addressFinder.coordinates')}
        </AppText>
        {formatCoordinateParts(position, coordinateFormat).map(part => (
          <Readout key={part} value={part} size={16} style={styles.coordinate} />
        ))}
      </View>
    </StatRow>
  );
}

const styles = StyleSheet.create({ coordinates: { gap: 1 }, coordinate: { lineHeight: 17 } });
