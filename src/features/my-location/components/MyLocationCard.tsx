import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentAddress } from '../../../core/geocoding/useCurrentAddress';
import { AccuracyChip } from '../../../core/location/AccuracyChip';
import { useLocation } from '../../../core/location/useLocation';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Fade } from '../../../shared/components/Fade';
import { MapBackdrop } from '../../../shared/components/MapBackdrop';
import { Readout } from '../../../shared/components/Readout';
import { colors, fonts, spacing } from '../../../shared/constants/theme';
import { formatCoordinateParts } from '../../../shared/utils/coordinates/formatCoordinates';
import { MISSING_VALUE } from '../../../shared/utils/formatter';
import { selectLocationStatus } from '../../../store/locationStore';
import { usePositionHeading } from '../hooks/usePositionHeading';
import { PositionMark } from './PositionMark';

/** No-break spaces, which do not collapse. */
const PART_SEPARATOR = '\u00a0\u00a0';

function CoordinatesReadout() {
  const { coordinateFormat } = useFormatter();
  const status = useLocation(selectLocationStatus);
  const text = useLocation(({ fix }) =>
    fix && (status === 'live' || status === 'stale')
      ? formatCoordinateParts(fix, coordinateFormat).join(PART_SEPARATOR)
      : MISSING_VALUE,
  );
  const color = status === 'live' ? colors.text : colors.textMuted;
  return <Readout value={text} size={20} color={color} style={styles.coordinates} />;
}

/** Home's banner. */
export function MyLocationCard() {
  const { t } = useTranslation();
  const lookup = useCurrentAddress();
  const { title, subtitle } = usePositionHeading(lookup);
  return (
    <Card variant="list" style={styles.card}>
      <View style={styles.backdrop}>
        <MapBackdrop />
        <Fade edge="left" color={colors.surface} style={styles.fade} />
      </View>
      <PositionMark />
      <View style={styles.heading}>
        <AppText variant="overline" color={colors.accent}>
          {t('myLocation.title')}
        </AppText>
        <AppText variant="title" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="detail" color={colors.textSecondary} numberOfLines={1}>
          {subtitle}
        </AppText>
        <AppText variant="small" color={colors.textMuted} numberOfLines={1} style={styles.credit}>
          {lookup.address?.attribution}
        </AppText>
      </View>
      <View style={styles.footer}>
        <CoordinatesReadout />
        <AccuracyChip />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 148, padding: spacing.lg, paddingTop: 14, paddingBottom: spacing.md },
  backdrop: { position: 'absolute', top: 0, right: 0, bottom: 0, width: '52%' },
  fade: { right: '35%' },
  heading: { flexGrow: 1, marginRight: 60 },
  title: { marginTop: 2 },
  credit: { minHeight: 16, fontFamily: fonts.regular },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  coordinates: { flex: 1 },
});
