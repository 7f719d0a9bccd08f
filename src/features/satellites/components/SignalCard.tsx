import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import type { Satellite, Sky } from '../../../core/sensors/summarizeSky';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { applyOpacity, colors, fonts, radii, spacing } from '../../../shared/constants/theme';
import { clamp } from '../../../shared/utils/clamp';
import { MISSING_VALUE } from '../../../shared/utils/formatter';
import { type ConstellationGroup, groupByConstellation } from '../utils/groupByConstellation';
import { CONSTELLATION_COLORS } from './constellationColors';

const FULL_SCALE_DB_HZ = 50;
const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 3;

function SignalBar({ satellite }: { satellite: Satellite }) {
  const { t } = useTranslation();
  const { constellation, satelliteId, isUsedInFix } = satellite;
  const cn0DbHz = Math.round(satellite.cn0DbHz);
  const color = CONSTELLATION_COLORS[constellation];
  const barStyle = {
    height: clamp((cn0DbHz / FULL_SCALE_DB_HZ) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT, MAX_BAR_HEIGHT),
    borderColor: color,
    backgroundColor: isUsedInFix ? color : colors.surface,
  };
  const label = t(isUsedInFix ? 'satellites.signal.usedBar' : 'satellites.signal.unusedBar', {
    constellation: t(`satellites.constellations.${constellation}`),
    satelliteId,
    cn0DbHz,
  });
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.column, satelliteId >= 100 && styles.wideColumn]}
    >
      <Text allowFontScaling={false} style={styles.strength}>
        {cn0DbHz > 0 ? cn0DbHz : MISSING_VALUE}
      </Text>
      <View style={[styles.bar, barStyle]} />
      <Text allowFontScaling={false} style={styles.satelliteId}>
        {satelliteId}
      </Text>
    </View>
  );
}

function SignalGroup({ constellation, satellites }: ConstellationGroup) {
  const { t } = useTranslation();
  const color = CONSTELLATION_COLORS[constellation];
  return (
    <View style={[styles.group, { flexGrow: satellites.length }]}>
      <View style={[styles.bars, { borderColor: applyOpacity(color, 0.5) }]}>
        {satellites.map(satellite => (
          <SignalBar key={satellite.key} satellite={satellite} />
        ))}
      </View>
      <AppText variant="small" color={color} isCentered style={styles.groupName}>
        {t(`satellites.constellations.${constellation}`)}
      </AppText>
    </View>
  );
}

function LegendItem({ label, isFilled }: { label: string; isFilled?: boolean }) {
  return (
    <View aria-hidden style={styles.legendItem}>
      <View style={[styles.legendMark, isFilled && styles.filledLegendMark]} />
      <AppText variant="small" color={colors.textSecondary} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </View>
  );
}

/** One bar per satellite: its strongest signal above, its ID below. Constellations wrap onto further rows. */
export function SignalCard({ sky }: { sky: Sky }) {
  const { t } = useTranslation();
  const legend = (
    <>
      <LegendItem label={t('satellites.sky.used')} isFilled />
      <LegendItem label={t('satellites.signal.unused')} />
    </>
  );
  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t('satellites.signal.title', { count: sky.signalCount })}
        trailing={legend}
      />
      <View style={styles.groups}>
        {groupByConstellation(sky.satellites).map(group => (
          <SignalGroup key={group.constellation} {...group} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  groups: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.sm },
  group: { maxWidth: '100%', gap: spacing.xs },
  groupName: { fontFamily: fonts.semiBold },
  bars: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingBottom: 3,
    borderBottomWidth: 1,
  },
  // The height is fixed, so that the card does not resize with the strongest signal.
  column: {
    width: 16,
    maxWidth: 36,
    flexGrow: 1,
    height: MAX_BAR_HEIGHT + 34,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  wideColumn: { width: 22 },
  bar: { width: '74%', borderRadius: 3, borderWidth: 1.5 },
  strength: {
    fontFamily: fonts.readoutUnit,
    fontSize: 12,
    lineHeight: 16,
    color: colors.textSecondary,
  },
  satelliteId: {
    marginTop: 2,
    fontFamily: fonts.readout,
    fontSize: 12,
    lineHeight: 16,
    color: colors.text,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  legendMark: {
    width: 10,
    height: 10,
    borderRadius: radii.full,
    borderWidth: 1.3,
    borderColor: colors.textSecondary,
  },
  filledLegendMark: { backgroundColor: colors.textSecondary },
});
