import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Stat } from '../../../shared/components/Stat';
import { colors, spacing } from '../../../shared/constants/theme';
import { useIsShortWindow } from '../../../shared/hooks/useIsShortWindow';
import { formatSignedNumber } from '../../../shared/utils/formatSignedNumber';
import { MISSING_VALUE } from '../../../shared/utils/formatter';
import type { TiltReading } from '../hooks/useTilt';
import { isEdgePose, LEVEL_TOLERANCE_DEG, type Tilt } from '../utils/tilt';
import { Vial } from './Vial';

type Props = {
  axis: keyof Tilt;
  tilt: SharedValue<Tilt>;
  reading: TiltReading | null;
};

function classifyAngle(angleDeg: number): 'zero' | 'positive' | 'negative' {
  if (Math.abs(angleDeg) <= LEVEL_TOLERANCE_DEG) {
    return 'zero';
  }
  return angleDeg > 0 ? 'positive' : 'negative';
}

export function AxisCard({ axis, tilt, reading }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isCompact = useIsShortWindow();
  const angleDeg = reading?.[axis] ?? 0;
  const direction = classifyAngle(angleDeg);
  const mode = reading && isEdgePose(reading.pose) ? 'edge' : 'flat';
  const value = `${formatSignedNumber(formatter, angleDeg, 1)}°`;
  const bubbleColor = direction === 'zero' ? colors.success : colors.accent;
  return (
    <Card style={[styles.card, isCompact && styles.compact]}>
      <Stat
        label={t(`level.axes.${axis}`)}
        value={reading ? value : MISSING_VALUE}
        size={isCompact ? 32 : 52}
      />
      <Vial
        tilt={tilt}
        axis={axis}
        height={isCompact ? 26 : 32}
        bubbleColor={reading && bubbleColor}
      />
      <AppText variant="detail" color={colors.textSecondary}>
        {reading ? t(`level.${mode}.${axis}.${direction}`) : t('level.noReading')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.sm, paddingRight: spacing.md + 2 },
  compact: { gap: spacing.xs + 2, paddingVertical: spacing.md },
});
