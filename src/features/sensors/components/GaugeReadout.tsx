import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Readout } from '../../../shared/components/Readout';
import { colors, spacing } from '../../../shared/constants/theme';
import type { Quantity } from '../../../shared/types/units';
import { GAUGE_SIZE } from './Gauges';

type Props = Quantity & { size: number; children: ReactNode };

/** A gauge with its value in the middle and its unit in the gap at the bottom. */
export function GaugeReadout({ value, unit, size, children }: Props) {
  return (
    <View accessible style={styles.gauge}>
      {children}
      <Readout value={value} size={size} />
      <AppText
        variant="small"
        color={colors.textSecondary}
        maxFontSizeMultiplier={1.2}
        style={styles.unit}
      >
        {unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {
    width: GAUGE_SIZE,
    height: GAUGE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -spacing.md,
  },
  unit: { position: 'absolute', bottom: spacing.lg + 2 },
});
