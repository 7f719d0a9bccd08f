import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useServices } from '../../../core/runtime/RuntimeContext';
import type { SensorStatus } from '../../../core/sensors/useSensor';
import { AppText } from '../../../shared/components/AppText';
import { TextButton } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { IconCircle } from '../../../shared/components/IconCircle';
import { colors, spacing } from '../../../shared/constants/theme';
import type { RecordedSensorName } from '../utils/sensorRecorder';
import { SENSOR_ICONS } from './sensorAppearance';

function MissingSensor({ name }: { name: RecordedSensorName }) {
  const { t } = useTranslation();
  const { deviceInfo, permissions } = useServices();
  const isIosLimit = deviceInfo.platform === 'ios' && (name === 'barometer' || name === 'light');
  return (
    <View style={styles.missing}>
      <IconCircle icon="cancel" color={colors.textMuted} />
      <AppText variant="detail" color={colors.textSecondary} isCentered>
        {isIosLimit ? t(`sensors.${name}.missingOnIos`) : t(`sensors.${name}.missing`)}
      </AppText>
      {isIosLimit && name === 'barometer' && (
        <TextButton
          label={t('common.openSettings')}
          onPress={() => permissions.openAppSettings()}
        />
      )}
    </View>
  );
}

type Props = {
  name: RecordedSensorName;
  status: SensorStatus;
  caption?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A sensor's name above its instruments, or above the reason why it has no readings. */
export function SensorCard({ name, status, caption, style, children }: Props) {
  const { t } = useTranslation();
  const isMissing = status === 'unavailable';
  return (
    <Card testID={`sensor-${name}`} style={style}>
      <View style={styles.header}>
        <Icon
          name={SENSOR_ICONS[name]}
          size={18}
          color={isMissing ? colors.textMuted : colors.tintMeasure}
        />
        <AppText role="heading" variant="label" style={styles.title}>
          {t(`sensors.${name}.title`)}
        </AppText>
        {caption && !isMissing ? (
          <AppText variant="small" color={colors.textMuted} maxFontSizeMultiplier={1.2}>
            {caption}
          </AppText>
        ) : null}
      </View>
      {isMissing ? <MissingSensor name={name} /> : children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  missing: { alignItems: 'center', gap: spacing.sm },
});
