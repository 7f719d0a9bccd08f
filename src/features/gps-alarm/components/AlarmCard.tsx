import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { Card, Divider } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { IconButton } from '../../../shared/components/IconButton';
import { ListRow } from '../../../shared/components/ListRow';
import { Toggle } from '../../../shared/components/Toggle';
import { colors, spacing } from '../../../shared/constants/theme';
import { joinQuantity } from '../../../shared/utils/formatter';
import { armAlarm, deleteAlarm } from '../controllers/alarmActions';
import { getAlarmRinger } from '../controllers/AlarmRinger';
import type { GpsAlarm } from '../store';
import { formatRadius } from '../utils/radius';
import { AlarmDistance } from './AlarmDistance';

export function AlarmCard({ alarm, onEdit }: { alarm: GpsAlarm; onEdit(): void }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const radius = joinQuantity(formatRadius(useFormatter(), alarm.radiusM));
  const { id, label, state } = alarm;
  const isOn = state !== 'off';
  return (
    <Card variant="list">
      <ListRow
        icon={isOn ? 'bell-ring-outline' : 'bell-off-outline'}
        tint={isOn ? colors.tintSafety : colors.textMuted}
        title={label}
        subtitle={t(isOn ? 'gpsAlarm.list.radius' : 'gpsAlarm.list.offRadius', { radius })}
        onPress={onEdit}
        action={
          <View style={styles.actions}>
            <IconButton
              icon="trash-can-outline"
              color={colors.textMuted}
              label={t('gpsAlarm.list.delete', { label })}
              onPress={() => deleteAlarm(runtime, alarm)}
            />
            <Toggle
              label={t('gpsAlarm.list.switch', { label })}
              isOn={isOn}
              onChange={shouldArm =>
                shouldArm ? armAlarm(runtime, alarm) : getAlarmRinger(runtime).switchOff(id)
              }
            />
          </View>
        }
      />
      {isOn && (
        <>
          <Divider />
          <View style={styles.progress}>
            <AlarmDistance alarm={alarm} />
            <Chip
              tone={state === 'armed' ? 'success' : 'danger'}
              label={t(`gpsAlarm.list.state.${state}`)}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.xs, marginLeft: -spacing.sm },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
