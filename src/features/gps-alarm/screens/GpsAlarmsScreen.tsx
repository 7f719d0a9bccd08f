import { useTranslation } from 'react-i18next';

import { AccuracyChip } from '../../../core/location/AccuracyChip';
import { useLocationUpdates } from '../../../core/location/useLocation';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { HEADER_CHIP_STYLE } from '../../../shared/components/Chip';
import { FullState } from '../../../shared/components/FullState';
import { Screen } from '../../../shared/components/Screen';
import { colors } from '../../../shared/constants/theme';
import { useLoadStatus } from '../../../shared/hooks/useLoadStatus';
import type { ScreenProps } from '../../../shared/types/navigation';
import { AlarmCard } from '../components/AlarmCard';
import { ArmedOverview } from '../components/ArmedOverview';
import { useAlarms } from '../hooks/useAlarms';
import { getAlarmStores } from '../store';

export function GpsAlarmsScreen({ navigation }: ScreenProps<'GpsAlarms'>) {
  const { t } = useTranslation();
  const store = getAlarmStores(useRuntime()).alarms;
  const alarms = useAlarms();
  const armedAlarms = useAlarms('armed');
  const { status, reload } = useLoadStatus(store);
  useLocationUpdates();

  const title = t('gpsAlarm.title');
  const newAlarmButton = (
    <Button
      icon="plus"
      label={t('gpsAlarm.list.new')}
      onPress={() => navigation.navigate('GpsAlarmEditor')}
    />
  );

  if (status === 'failed' && alarms.length === 0) {
    return (
      <Screen
        title={title}
        footer={<Button icon="refresh" label={t('common.retry')} onPress={reload} />}
      >
        <FullState
          icon="database-alert-outline"
          color={colors.warning}
          title={t('gpsAlarm.list.loadFailedTitle')}
          message={t('gpsAlarm.list.loadFailedMessage')}
        />
      </Screen>
    );
  }

  if (alarms.length === 0) {
    const footer = (
      <>
        {newAlarmButton}
        <Button
          variant="secondary"
          icon="magnify"
          label={t('gpsAlarm.list.search')}
          onPress={() => navigation.navigate('AddressFinder')}
        />
      </>
    );
    return (
      <Screen title={title} footer={footer}>
        <FullState
          icon="bell-ring-outline"
          color={colors.tintSafety}
          title={t('gpsAlarm.list.emptyTitle')}
          message={t('gpsAlarm.list.emptyMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      headerTrailing={<AccuracyChip style={HEADER_CHIP_STYLE} />}
      footer={newAlarmButton}
    >
      {armedAlarms.length > 0 ? (
        <ArmedOverview alarms={armedAlarms} />
      ) : (
        <Banner
          tone="neutral"
          icon="bell-sleep-outline"
          title={t('gpsAlarm.list.noneArmedTitle')}
          message={t('gpsAlarm.list.noneArmedMessage')}
        />
      )}
      {alarms.map(alarm => (
        <AlarmCard
          key={alarm.id}
          alarm={alarm}
          onEdit={() => navigation.navigate('GpsAlarmEditor', { alarmId: alarm.id })}
        />
      ))}
    </Screen>
  );
}
