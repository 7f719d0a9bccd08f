import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, HEADER_CHIP_STYLE } from '../../../shared/components/Chip';
import { Screen } from '../../../shared/components/Screen';
import { spacing } from '../../../shared/constants/theme';
import { ScalarCard } from '../components/ScalarCard';
import { VectorCard } from '../components/VectorCard';
import { useSensorRecorder } from '../hooks/useSensorRecorder';
import { SCALAR_SENSOR_NAMES, SENSOR_NAMES, VECTOR_SENSOR_NAMES } from '../utils/sensorRecorder';

export function SensorsScreen() {
  const { t } = useTranslation();
  const { recorder, statuses } = useSensorRecorder();
  const liveCount = SENSOR_NAMES.filter(name => statuses[name] === 'available').length;
  const chip = (
    <Chip
      tone={liveCount > 0 ? 'success' : 'neutral'}
      label={t('sensors.live', { liveCount, totalCount: SENSOR_NAMES.length })}
      style={HEADER_CHIP_STYLE}
    />
  );
  return (
    <Screen title={t('sensors.name')} headerTrailing={chip}>
      {VECTOR_SENSOR_NAMES.map(name => (
        <VectorCard key={name} name={name} status={statuses[name]} recorder={recorder} />
      ))}
      <View style={styles.scalars}>
        {SCALAR_SENSOR_NAMES.map(name => (
          <ScalarCard key={name} name={name} status={statuses[name]} recorder={recorder} />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ scalars: { flexDirection: 'row', gap: spacing.md } });
