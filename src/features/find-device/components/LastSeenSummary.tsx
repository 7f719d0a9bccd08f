import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useReverseGeocode } from '../../../core/geocoding/useReverseGeocode';
import { useLocation, useLocationUpdates } from '../../../core/location/useLocation';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { useNow } from '../../../core/runtime/useNow';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Stat, StatRow } from '../../../shared/components/Stat';
import { colors, spacing } from '../../../shared/constants/theme';
import type { DeviceFix } from '../../../shared/services/deviceLogApi';
import { describeAge } from '../../../shared/utils/describe';
import { computeDistanceM } from '../../../shared/utils/geodesy';
import { selectLiveFix } from '../../../store/locationStore';
import { describeBattery } from '../utils/describeBattery';
import { getFixMillis } from '../utils/deviceFixes';

/** A street address would claim more than a fix this poor can tell. */
const MAX_ADDRESS_ACCURACY_M = 100;
const STAT_SIZE = 26;

function DistanceStat({ fix }: { fix: DeviceFix }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  useLocationUpdates();
  const distance = useLocation(state => {
    const ownFix = selectLiveFix(state);
    return formatter.formatDistance(ownFix && computeDistanceM(ownFix, fix));
  });
  return <Stat label={t('findDevice.log.distance')} size={STAT_SIZE} {...distance} />;
}

type Props = { fix: DeviceFix; chip: ReactNode; showsDistance: boolean };

export function LastSeenSummary({ fix, chip, showsDistance }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMillis = useNow(10_000);
  const { address } = useReverseGeocode(fix.accM <= MAX_ADDRESS_ACCURACY_M ? fix : null);
  const battery = describeBattery(fix.batteryPct);
  return (
    <View style={styles.summary}>
      <View>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" style={styles.title}>
            {t('findDevice.log.lastSeenAge', { age: describeAge(nowMillis - getFixMillis(fix)) })}
          </AppText>
          {chip}
        </View>
        <AppText color={colors.textSecondary} numberOfLines={2}>
          {address ? (address.streetAddress ?? address.title) : formatter.formatPosition(fix)}
        </AppText>
        {address && (
          <AppText variant="small" color={colors.textMuted} numberOfLines={1}>
            {address.attribution}
          </AppText>
        )}
      </View>
      <Card variant="inset" style={styles.stats}>
        <StatRow>
          <Stat
            label={t('findDevice.log.accuracy')}
            size={STAT_SIZE}
            {...formatter.formatAccuracy(fix.accM)}
          />
          <Stat
            label={t('findDevice.log.battery')}
            size={STAT_SIZE}
            value={battery.text}
            color={battery.warningColor}
          />
          {showsDistance && <DistanceStat fix={fix} />}
        </StatRow>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs + 2,
    marginBottom: spacing.xs,
  },
  title: { flexGrow: 1 },
  stats: { paddingVertical: spacing.md, paddingRight: spacing.sm },
});
