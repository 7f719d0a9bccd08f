import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { useKeepAwake } from '../../../core/runtime/useKeepAwake';
import { computeDisplayedTurnDeg } from '../../../core/sensors/turn';
import { useAlignmentTick } from '../../../core/sensors/useAlignmentTick';
import { useHeading } from '../../../core/sensors/useHeading';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Card, Divider } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { Readout } from '../../../shared/components/Readout';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { colors, spacing } from '../../../shared/constants/theme';
import { formatBearing } from '../../../shared/utils/formatter';
import { normalizeBearingDeg } from '../../../shared/utils/geodesy';
import { AzimuthDial, LABEL_STEP_DEG } from './AzimuthDial';

const SENSOR_INTERVAL_MILLIS = 16;
const THRESHOLDS = { alignedDeg: 1, rearmDeg: 5 };

function TurnChip({ turnDeg }: { turnDeg: number }) {
  const { t } = useTranslation();
  if (Math.abs(turnDeg) <= THRESHOLDS.alignedDeg) {
    return <Chip tone="success" icon="check" label={t('satellites.turn.aligned')} />;
  }
  const direction = turnDeg > 0 ? 'right' : 'left';
  const label = t(`satellites.turn.${direction}`, { angle: Math.abs(turnDeg) });
  return <Chip tone="accent" icon={`rotate-${direction}`} label={label} />;
}

type Props = { azimuthDeg: number; declinationDeg: number };

/** The satellite's azimuth, and the turn from where the phone points. */
export function AzimuthCard({ azimuthDeg, declinationDeg }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { status, dialDeg, magneticDeg, accuracy } = useHeading(SENSOR_INTERVAL_MILLIS);
  const hasHeading = magneticDeg !== null;
  const headingDeg = hasHeading ? magneticDeg + declinationDeg : null;
  const turnDeg = headingDeg === null ? null : computeDisplayedTurnDeg(headingDeg, azimuthDeg);
  const isAligned = turnDeg !== null && Math.abs(turnDeg) <= THRESHOLDS.alignedDeg;
  const dialHeadingDeg = useDerivedValue(() =>
    hasHeading ? dialDeg.get() + declinationDeg : azimuthDeg,
  );
  useAlignmentTick(turnDeg, THRESHOLDS);
  useKeepAwake();

  // Rounded first, so that 359.97 reads 0.0 and not 360.0.
  const formatAzimuth = (angleDeg: number): string =>
    `${formatNumber(normalizeBearingDeg(Math.round(angleDeg * 10) / 10), 1)}°`;
  const guidance = hasHeading
    ? t('satellites.turn.heading', { heading: formatBearing(headingDeg) })
    : t(status === 'unavailable' ? 'satellites.turn.noCompass' : 'satellites.turn.waiting');

  return (
    <>
      {accuracy === 'low' && (
        <Banner
          tone="warning"
          icon="infinity"
          title={t('satellites.calibration.title')}
          message={t('satellites.calibration.message')}
        />
      )}
      <Card variant="list">
        <SectionHeader title={t('satellites.dish.azimuth')} style={styles.header} />
        <AzimuthDial
          azimuthDeg={azimuthDeg}
          headingDeg={dialHeadingDeg}
          centerLabelDeg={Math.round((headingDeg ?? azimuthDeg) / LABEL_STEP_DEG) * LABEL_STEP_DEG}
          color={isAligned ? colors.success : colors.accent}
        />
        <View accessible style={styles.readout}>
          <Readout value={formatAzimuth(azimuthDeg)} size={56} />
          <AppText variant="detail" color={colors.textSecondary}>
            {t('satellites.dish.magnetic', { azimuth: formatAzimuth(azimuthDeg - declinationDeg) })}
          </AppText>
        </View>
        <Divider />
        <View accessible style={styles.guidance}>
          <AppText variant="detail" color={colors.textSecondary} style={styles.guidanceText}>
            {guidance}
          </AppText>
          {turnDeg !== null && <TurnChip turnDeg={turnDeg} />}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  readout: { alignItems: 'center', gap: 2, marginTop: -spacing.xl, paddingBottom: spacing.lg },
  guidance: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  guidanceText: { flex: 1 },
});
