import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { TextButton } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { Stat, StatRow } from '../../../shared/components/Stat';
import { colors, spacing } from '../../../shared/constants/theme';
import type { NamedPosition } from '../../../shared/types/geo';
import { formatBearing, MISSING_VALUE } from '../../../shared/utils/formatter';
import { ALIGNED_DEG, type Guidance } from '../utils/guidance';
import { TargetSheet } from './TargetSheet';

const STAT_SIZE = 36;
const COMPACT_STAT_SIZE = 24;

type GuidanceProps = { guidance: Guidance | null; turnDeg: number | null };

function TurnStat({ guidance, turnDeg, size }: GuidanceProps & { size: number }) {
  const { t } = useTranslation();
  const { formatAccuracy } = useFormatter();
  const successProps = { size, color: colors.success, labelColor: colors.success };
  if (guidance?.state === 'arrived') {
    return (
      <Stat label={t('compass.turn.arrived')} value={t('compass.turn.here')} {...successProps} />
    );
  }
  if (guidance?.state === 'imprecise') {
    return (
      <Stat
        label={t('compass.turn.imprecise')}
        {...formatAccuracy(guidance.accuracyM)}
        size={size}
        color={colors.warning}
        labelColor={colors.warning}
      />
    );
  }
  if (turnDeg === null) {
    return <Stat label={t('compass.turn.unknown')} value={MISSING_VALUE} size={size} />;
  }
  const value = formatBearing(Math.abs(turnDeg));
  return Math.abs(turnDeg) <= ALIGNED_DEG ? (
    <Stat label={t('compass.turn.ahead')} value={value} {...successProps} />
  ) : (
    <Stat
      label={t(turnDeg > 0 ? 'compass.turn.right' : 'compass.turn.left')}
      value={value}
      size={size}
      color={colors.accent}
      labelColor={colors.accent}
    />
  );
}

type Props = GuidanceProps & { target: NamedPosition | null };

export function TargetCard({ target, guidance, turnDeg }: Props) {
  const { t } = useTranslation();
  const { formatDistance, formatPosition } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  const distance = formatDistance(guidance?.distanceM ?? null);
  const isCompact = distance.value.length > 4 || guidance?.state === 'imprecise';
  const size = isCompact ? COMPACT_STAT_SIZE : STAT_SIZE;

  return (
    <Card variant="list">
      {target ? (
        <>
          <ListRow
            icon="flag-variant"
            title={target.name ?? target.address ?? t('compass.target.unnamed')}
            subtitle={(target.name !== null && target.address) || formatPosition(target)}
            action={
              <View style={styles.change}>
                <TextButton
                  label={t('compass.target.change')}
                  accessibilityLabel={t('compass.target.changeLabel')}
                  onPress={openSheet}
                />
              </View>
            }
          />
          <View style={styles.stats}>
            <StatRow weights={[0.82, 1.08, 1.05]}>
              <Stat
                label={t('compass.bearing')}
                value={formatBearing(guidance?.bearingDeg ?? null)}
                size={size}
              />
              <Stat label={t('compass.distance')} {...distance} size={size} />
              <TurnStat guidance={guidance} turnDeg={turnDeg} size={size} />
            </StatRow>
          </View>
        </>
      ) : (
        <ListRow
          icon="flag-variant-outline"
          title={t('compass.target.choose')}
          subtitle={t('compass.target.chooseDetail')}
          hasChevron
          onPress={openSheet}
        />
      )}
      {isSheetOpen && <TargetSheet target={target} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  change: { paddingRight: spacing.xs },
  stats: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
