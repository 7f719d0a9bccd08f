import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { IconCircle } from '../../../shared/components/IconCircle';
import { Readout } from '../../../shared/components/Readout';
import { Touchable } from '../../../shared/components/Touchable';
import { applyOpacity, colors, fonts, radii, spacing } from '../../../shared/constants/theme';
import type { NamedPosition } from '../../../shared/types/geo';
import { joinQuantity } from '../../../shared/utils/formatter';
import type { Leg } from '../utils/legs';

type Props = { points: NamedPosition[]; legs: Leg[]; onPointPress(index: number): void };

function PointColumn({
  point,
  number,
  nextLeg,
  onPress,
}: {
  point: NamedPosition;
  number: number;
  nextLeg?: Leg;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const { formatDistance, formatQuantity } = useFormatter();
  const name = point.name ?? t('distanceArea.point', { number });
  const elevation = formatQuantity('length', point.altitudeM);
  const description = [
    name,
    point.altitudeM === null
      ? t('distanceArea.distance.noElevation')
      : t('distanceArea.distance.elevation', { elevation: joinQuantity(elevation) }),
    ...(nextLeg
      ? [
          t('distanceArea.distance.nextLeg', {
            distance: joinQuantity(formatDistance(nextLeg.lengthM)),
          }),
        ]
      : []),
  ];
  return (
    <Touchable
      aria-label={description.join(', ')}
      onPress={onPress}
      style={nextLeg ? styles.column : styles.lastColumn}
    >
      <View style={styles.rail}>
        <View style={styles.disc}>
          <AppText allowFontScaling={false} color={colors.onAccent} style={styles.number}>
            {number}
          </AppText>
        </View>
        {nextLeg && (
          <>
            <View style={styles.line} />
            <Readout size={18} {...formatDistance(nextLeg.lengthM)} />
            <View style={styles.line} />
          </>
        )}
      </View>
      <AppText variant="detailStrong" numberOfLines={1} style={nextLeg && styles.name}>
        {name}
      </AppText>
      <View style={styles.elevation}>
        <Icon
          name="image-filter-hdr"
          size={16}
          color={point.altitudeM === null ? colors.textMuted : colors.tintOutdoor}
        />
        <Readout
          size={18}
          color={point.altitudeM === null ? colors.textMuted : colors.text}
          {...elevation}
        />
      </View>
    </Touchable>
  );
}

/** The points in order, with each leg between them. It scrolls sideways, so the sheet keeps its height. */
export function PointStrip({ points, legs, onPointPress }: Props) {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  if (points.length === 0) {
    return (
      <View style={[styles.panel, styles.empty]}>
        <IconCircle icon="map-marker-distance" color={colors.tintMeasure} />
        <AppText variant="detail" color={colors.textSecondary} style={styles.emptyText}>
          {t('distanceArea.distance.explanation')}
        </AppText>
      </View>
    );
  }
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollView.current?.scrollToEnd()}
      style={styles.panel}
      contentContainerStyle={styles.columns}
    >
      {points.map((point, index) => (
        <PointColumn
          key={index}
          point={point}
          number={index + 1}
          nextLeg={legs[index]}
          onPress={() => onPointPress(index)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { minHeight: 100, borderRadius: radii.inset, backgroundColor: colors.surfaceRaised },
  empty: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  emptyText: { flex: 1 },
  columns: { flexGrow: 1, padding: spacing.md },
  column: { flexGrow: 1, width: 112 },
  lastColumn: { flexGrow: 0.5, width: 80 },
  rail: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.sm,
    paddingRight: spacing.xs,
  },
  disc: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  number: { fontFamily: fonts.readout, fontSize: 15, lineHeight: 18 },
  line: { flex: 1, height: 2, borderRadius: 1, backgroundColor: applyOpacity(colors.accent, 0.55) },
  name: { paddingRight: spacing.md },
  elevation: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: 2 },
});
