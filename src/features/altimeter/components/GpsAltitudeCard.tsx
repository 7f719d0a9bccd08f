import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLocation } from '../../../core/location/useLocation';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Readout } from '../../../shared/components/Readout';
import { colors, spacing } from '../../../shared/constants/theme';
import { joinQuantity } from '../../../shared/utils/formatter';
import { selectLiveFix } from '../../../store/locationStore';
import { AltitudeTape, TAPE_WIDTH } from './AltitudeTape';
import { MountainBackdrop } from './MountainBackdrop';

const MAX_READOUT_SIZE = 128;
const MISSING_READOUT_SIZE = 72;
/** The widths of a digit and of the unit, as fractions of the font size. */
const DIGIT_WIDTH_RATIO = 0.5;
const UNIT_WIDTH_RATIO = 0.42;

export function GpsAltitudeCard() {
  const { t } = useTranslation();
  const { formatQuantity, formatAccuracy } = useFormatter();
  const { hasFix, altitudeM, accuracyM } = useLocation(state => {
    const fix = selectLiveFix(state);
    return {
      hasFix: fix !== null,
      altitudeM: fix?.altitudeM ?? null,
      accuracyM: fix?.altitudeAccuracyM ?? null,
    };
  });
  const altitude = formatQuantity('length', altitudeM);
  const readoutWidth = useWindowDimensions().width - 3 * spacing.lg - TAPE_WIDTH;
  const readoutSize = Math.min(
    altitudeM === null ? MISSING_READOUT_SIZE : MAX_READOUT_SIZE,
    readoutWidth / (altitude.value.length * DIGIT_WIDTH_RATIO + UNIT_WIDTH_RATIO),
  );

  function describeReading(): string {
    if (altitudeM === null) {
      return t(hasFix ? 'altimeter.gps.noAltitude' : 'altimeter.gps.noFix');
    }
    return accuracyM === null
      ? t('altimeter.gps.datum')
      : t('altimeter.gps.datumWithAccuracy', { accuracy: joinQuantity(formatAccuracy(accuracyM)) });
  }

  return (
    <Card variant="list" style={styles.card}>
      <MountainBackdrop />
      {altitudeM !== null && <AltitudeTape altitudeM={altitudeM} accuracyM={accuracyM} />}
      <View accessible style={styles.text}>
        <AppText variant="overline" color={colors.textMuted}>
          {t('altimeter.gps.title')}
        </AppText>
        <View style={styles.reading}>
          <Readout
            {...altitude}
            size={readoutSize}
            color={altitudeM === null ? colors.textMuted : colors.text}
            style={{ marginBottom: -readoutSize * 0.06 }}
          />
          <AppText variant="detail" color={colors.textSecondary}>
            {describeReading()}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 212 },
  text: { flexGrow: 1, padding: spacing.lg, paddingRight: 0, marginRight: TAPE_WIDTH - spacing.sm },
  reading: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.lg },
});
