import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { useNow } from '../../../core/runtime/useNow';
import { AppText } from '../../../shared/components/AppText';
import { Readout } from '../../../shared/components/Readout';
import { colors } from '../../../shared/constants/theme';
import { describeAge } from '../../../shared/utils/describe';
import { joinQuantity } from '../../../shared/utils/formatter';
import { computeDistanceM } from '../../../shared/utils/geodesy';
import { useLastKnownFix } from '../hooks/useLastKnownFix';
import type { GpsAlarm } from '../store';
import { computeToleranceM } from '../utils/trigger';
import { getZone } from '../utils/zones';

/** The straight-line distance to the stop. It is dimmed, with the reason, when the fix is old or inaccurate. */
export function AlarmDistance({ alarm }: { alarm: GpsAlarm }) {
  const { t } = useTranslation();
  const { formatDistance, formatAccuracy } = useFormatter();
  const nowMillis = useNow(10_000);
  const { fix, isLive } = useLastKnownFix();

  function describeDoubt(): string | null {
    if (fix === null) {
      return t('gpsAlarm.list.noDistance');
    }
    if (!isLive) {
      return t('gpsAlarm.list.lastDistance', { age: describeAge(nowMillis - fix.timestampMillis) });
    }
    return fix.accuracyM > computeToleranceM(alarm.radiusM)
      ? t('gpsAlarm.list.roughDistance', { accuracy: joinQuantity(formatAccuracy(fix.accuracyM)) })
      : null;
  }

  const doubt = describeDoubt();
  return (
    <View accessible style={styles.distance}>
      <Readout
        size={40}
        color={doubt ? colors.textMuted : colors.text}
        {...formatDistance(fix && computeDistanceM(fix, getZone(alarm).center))}
      />
      <AppText variant="detail" color={doubt ? colors.warning : colors.textSecondary}>
        {doubt ?? t('gpsAlarm.list.distance')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ distance: { flex: 1 } });
