import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocation } from '../../../core/location/useLocation';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { TextButton } from '../../../shared/components/Button';
import { Card, Divider } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Stat, StatRow } from '../../../shared/components/Stat';
import { colors, sizes, spacing } from '../../../shared/constants/theme';
import { describeAge } from '../../../shared/utils/describe';
import { formatSignedNumber } from '../../../shared/utils/formatSignedNumber';
import { selectLiveFix } from '../../../store/locationStore';
import { computeBarometricAltitudeM, STANDARD_SEA_LEVEL_HPA } from '../utils/atmosphere';
import { type Calibration, isCalibrationCurrent } from '../utils/calibration';
import { CalibrationSheet } from './CalibrationSheet';

const STAT_SIZE = 36;

type Props = { pressureHpa: number | null; calibration: Calibration | null; nowMillis: number };

function CalibrationStatus({ calibration, nowMillis }: Omit<Props, 'pressureHpa'>) {
  const { t } = useTranslation();
  const isCurrent = calibration !== null && isCalibrationCurrent(calibration, nowMillis);
  const label = calibration
    ? t(`altimeter.calibration.status.${isCurrent ? calibration.source : 'expired'}`, {
        age: describeAge(nowMillis - calibration.timestampMillis),
      })
    : t('altimeter.calibration.status.none');
  return (
    <>
      <Icon
        name={isCurrent ? 'check-circle-outline' : 'alert-outline'}
        size={16}
        color={isCurrent ? colors.success : colors.warning}
      />
      <AppText
        variant="detail"
        color={isCurrent ? colors.textSecondary : colors.warning}
        style={styles.status}
      >
        {label}
      </AppText>
    </>
  );
}

export function BarometricAltitudeCard({ pressureHpa, calibration, nowMillis }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isCalibrating, setIsCalibrating] = useState(false);
  const gpsAltitudeM = useLocation(state => selectLiveFix(state)?.altitudeM ?? null);
  const seaLevelHpa = calibration?.seaLevelHpa ?? STANDARD_SEA_LEVEL_HPA;
  const altitudeM =
    pressureHpa === null ? null : computeBarometricAltitudeM(pressureHpa, seaLevelHpa);
  // Taken between the rounded values, so that it matches the two readouts.
  const { fromStored, symbol } = formatter.displayUnits.length;
  const difference =
    altitudeM === null || gpsAltitudeM === null
      ? null
      : Math.round(fromStored(altitudeM)) - Math.round(fromStored(gpsAltitudeM));

  return (
    <Card style={styles.card}>
      <StatRow weights={[1.65, 1]}>
        <Stat
          label={t('altimeter.barometric')}
          {...formatter.formatQuantity('length', altitudeM)}
          size={STAT_SIZE}
        />
        <Stat
          label={t('altimeter.difference')}
          value={formatSignedNumber(formatter, difference)}
          unit={symbol}
          size={STAT_SIZE}
        />
      </StatRow>
      <View>
        <Divider />
        <View style={styles.calibration}>
          <CalibrationStatus calibration={calibration} nowMillis={nowMillis} />
          {pressureHpa !== null && (
            <TextButton
              label={t('altimeter.calibration.action')}
              onPress={() => setIsCalibrating(true)}
            />
          )}
        </View>
      </View>
      {isCalibrating && pressureHpa !== null && (
        <CalibrationSheet
          pressureHpa={pressureHpa}
          isCalibrated={calibration !== null}
          onClose={() => setIsCalibrating(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: 0 },
  calibration: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
  },
  status: { flex: 1 },
});
