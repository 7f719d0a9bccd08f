import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Readout } from '../../../shared/components/Readout';
import { colors, spacing } from '../../../shared/constants/theme';
import { buildArcPath, buildTicksPath, listSteps } from '../../../shared/utils/dialGeometry';

const GRAPHIC_WIDTH = 124;
const GRAPHIC_HEIGHT = 100;
/** Below this, trees and buildings are likely to block the signal. */
const LOW_ELEVATION_DEG = 10;

const PIVOT = { x: 26, y: 90 };
const QUADRANT_RADIUS = 80;
const QUADRANT_MINOR_TICKS = buildTicksPath(PIVOT, QUADRANT_RADIUS, 5, listSteps(0, 90, 5));
const QUADRANT_MAJOR_TICKS = buildTicksPath(PIVOT, QUADRANT_RADIUS, 9, listSteps(0, 90, 15));
const HORIZON = buildTicksPath(PIVOT, QUADRANT_RADIUS, QUADRANT_RADIUS, [90]);

const HUB = { x: GRAPHIC_WIDTH / 2, y: 53 };
const RING_MINOR_TICKS = buildTicksPath(HUB, 43, 4, listSteps(0, 350, 10));
const RING_MAJOR_TICKS = buildTicksPath(HUB, 43, 8, listSteps(0, 270, 90));
const SKEW_NEEDLE = buildTicksPath(HUB, 44, 44, [0]);

type AngleCardProps = { label: string; angleDeg: number; detail: string; children: ReactNode };

function AngleCard({ label, angleDeg, detail, children }: AngleCardProps) {
  const { formatNumber } = useFormatter();
  return (
    <Card accessible style={styles.card}>
      <AppText variant="overline" color={colors.textMuted}>
        {label}
      </AppText>
      <View aria-hidden style={styles.graphic}>
        <Svg width={GRAPHIC_WIDTH} height={GRAPHIC_HEIGHT}>
          {children}
        </Svg>
      </View>
      <Readout value={`${formatNumber(angleDeg, 1)}°`} size={40} />
      <AppText variant="detail" color={colors.textSecondary}>
        {detail}
      </AppText>
    </Card>
  );
}

export function ElevationCard({ elevationDeg }: { elevationDeg: number }) {
  const { t } = useTranslation();
  const needleDeg = 90 - elevationDeg;
  const sector = `${buildArcPath(PIVOT, QUADRANT_RADIUS, needleDeg, 90)}L${PIVOT.x} ${PIVOT.y}Z`;
  const needle = buildTicksPath(PIVOT, QUADRANT_RADIUS + 8, QUADRANT_RADIUS + 8, [needleDeg]);
  const detail = t(
    elevationDeg < LOW_ELEVATION_DEG ? 'satellites.dish.low' : 'satellites.dish.aboveHorizon',
  );
  return (
    <AngleCard label={t('satellites.dish.elevation')} angleDeg={elevationDeg} detail={detail}>
      <Path d={sector} fill={colors.accent} fillOpacity={0.18} />
      <Path d={QUADRANT_MINOR_TICKS} stroke={colors.tick} />
      <Path d={QUADRANT_MAJOR_TICKS + HORIZON} stroke={colors.textSecondary} strokeWidth={1.2} />
      <Path d={needle} stroke={colors.accent} strokeWidth={2.5} strokeLinecap="round" />
      <Circle cx={PIVOT.x} cy={PIVOT.y} r={4} fill={colors.text} />
    </AngleCard>
  );
}

export function SkewCard({ skewDeg }: { skewDeg: number }) {
  const { t } = useTranslation();
  const direction = skewDeg > 0 ? 'clockwise' : 'anticlockwise';
  const detail = t(`satellites.dish.${Math.abs(skewDeg) < 0.05 ? 'noSkew' : direction}`);
  return (
    <AngleCard label={t('satellites.dish.skew')} angleDeg={Math.abs(skewDeg)} detail={detail}>
      <Path d={RING_MINOR_TICKS} stroke={colors.tick} />
      <Path d={RING_MAJOR_TICKS} stroke={colors.textSecondary} strokeWidth={1.2} />
      <G transform={`rotate(${skewDeg} ${HUB.x} ${HUB.y})`}>
        <G fill={colors.surfaceRaised} stroke={colors.textSecondary} strokeWidth={1.5}>
          <Rect x={HUB.x - 7} y={HUB.y + 10} width={14} height={19} rx={3} />
          <Circle cx={HUB.x} cy={HUB.y} r={16} />
        </G>
        <Path d={SKEW_NEEDLE} stroke={colors.accent} strokeWidth={2.5} strokeLinecap="round" />
      </G>
      <Circle cx={HUB.x} cy={HUB.y} r={4} fill={colors.text} />
    </AngleCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0 },
  graphic: { alignItems: 'center', marginVertical: spacing.xs },
});
