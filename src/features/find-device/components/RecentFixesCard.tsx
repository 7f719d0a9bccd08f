import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../../core/runtime/useNow';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { MapButton } from '../../../shared/components/IconButton';
import { InlineState } from '../../../shared/components/InlineState';
import { applyOpacity, colors, radii, spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { describeAge } from '../../../shared/utils/describe';
import { useDeviceLog } from '../hooks/useDeviceLog';
import { getFixMillis } from '../utils/deviceFixes';
import { FixMap } from './FixMap';
import { FixRow } from './FixRow';

const MAPPED_FIX_COUNT = 4;
const LISTED_FIX_COUNT = 3;
const MAP_PADDING = { top: 32, right: 40 };

export function RecentFixesCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nowMillis = useNow(10_000);
  const allFixes = useDeviceLog(log => log.fixes);
  const fixes = useMemo(() => allFixes.slice(0, MAPPED_FIX_COUNT), [allFixes]);
  const [latestFix] = fixes;
  const openLog = (): void => navigation.navigate('DeviceLog');

  if (!latestFix) {
    return (
      <Card>
        <InlineState
          icon="map-marker-radius-outline"
          title={t('findDevice.log.emptyTitle')}
          message={t('findDevice.log.emptyOwn')}
        />
      </Card>
    );
  }
  return (
    <Card variant="list">
      <View style={styles.map}>
        <FixMap
          fixes={fixes}
          highlightedFix={latestFix}
          framedFixes={fixes}
          layer="standard"
          isOwnPhone
          padding={MAP_PADDING}
          isInteractive={false}
        />
        <View style={styles.lastSeen}>
          <AppText variant="detailStrong">
            {t('findDevice.log.lastSeenAge', {
              age: describeAge(nowMillis - getFixMillis(latestFix)),
            })}
          </AppText>
        </View>
        <View style={styles.expand}>
          <MapButton icon="arrow-expand" label={t('findDevice.log.open')} onPress={openLog} />
        </View>
      </View>
      {fixes.slice(0, LISTED_FIX_COUNT).map((fix, index) => (
        <FixRow
          key={fix.time}
          fix={fix}
          previousFix={fixes[index - 1]}
          impliedDayMillis={nowMillis}
          isSelected={index === 0}
          onPress={openLog}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 196, overflow: 'hidden' },
  lastSeen: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + 1,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: applyOpacity(colors.surface, 0.95),
  },
  expand: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
