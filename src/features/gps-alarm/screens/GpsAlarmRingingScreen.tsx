import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useKeepAwake } from '../../../core/runtime/useKeepAwake';
import { AppText } from '../../../shared/components/AppText';
import { Chip } from '../../../shared/components/Chip';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useBottomPadding } from '../../../shared/hooks/useBottomPadding';
import type { ScreenProps } from '../../../shared/types/navigation';
import { AlarmDetails, TestDetails } from '../components/RingingDetails';
import { RingingScene } from '../components/RingingScene';
import { getAlarmRinger } from '../controllers/AlarmRinger';
import { useAlarms } from '../hooks/useAlarms';
import { getAlarmStores } from '../store';

export function GpsAlarmRingingScreen({ navigation }: ScreenProps<'GpsAlarmRinging'>) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const ringer = getAlarmRinger(runtime);
  const bottomPadding = useBottomPadding();
  const isFocused = useIsFocused();
  const [alarm, ...otherAlarms] = useAlarms('triggered');
  const isTesting = useStore(getAlarmStores(runtime).test, test => test.isRinging);
  const isRinging = alarm !== undefined || isTesting;
  // The last alarm stays on screen during the closing transition.
  const [shownAlarm, setShownAlarm] = useState(alarm);
  if (isRinging && shownAlarm !== alarm) {
    setShownAlarm(alarm);
  }

  useKeepAwake();
  useEffect(() => Keyboard.dismiss(), []);
  // Only Dismiss leaves this screen, which Android shows above the lock screen.
  usePreventRemove(isRinging, () => undefined);
  useEffect(() => {
    if (!isRinging && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, isRinging, navigation]);

  function dismiss(): void {
    if (alarm) {
      ringer.switchOff(alarm.id);
    }
    if (isTesting) {
      ringer.stopTest();
    }
  }

  return (
    <View style={styles.screen}>
      <RingingScene alarm={shownAlarm} />
      <View style={[styles.panel, { paddingBottom: bottomPadding }]}>
        {shownAlarm ? <AlarmDetails alarm={shownAlarm} /> : <TestDetails />}
        <View style={styles.status}>
          {otherAlarms.length > 0 && (
            <Chip
              tone="accent"
              icon="bell-ring-outline"
              label={t('gpsAlarm.ringing.more', { count: otherAlarms.length })}
            />
          )}
        </View>
        <Touchable onPress={dismiss} style={styles.dismiss}>
          <AppText variant="heading" color={colors.onAccent} style={styles.dismissLabel}>
            {t('gpsAlarm.dismiss')}
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  panel: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  status: { minHeight: 48, alignItems: 'center', justifyContent: 'center' },
  dismiss: {
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  dismissLabel: { fontSize: 20, lineHeight: 26 },
});
