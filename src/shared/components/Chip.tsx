import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { applyOpacity, fonts, radii, spacing, type Tone, toneColors } from '../constants/theme';
import type { IconName } from '../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { StatusDot } from './StatusDot';

/** Aligns a chip at the end of a header with the screen margin. */
export const HEADER_CHIP_STYLE = { marginRight: spacing.sm + 2 };

type Props = {
  label: string;
  tone: Tone;
  /** Without an icon, the chip shows a dot. */
  icon?: IconName;
  isPulsing?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Chip({ label, tone, icon, isPulsing, style }: Props) {
  const color = toneColors[tone];
  return (
    <View
      style={[
        styles.chip,
        { backgroundColor: applyOpacity(color, 0.12), borderColor: applyOpacity(color, 0.4) },
        style,
      ]}
    >
      {icon ? (
        <Icon name={icon} size={15} color={color} />
      ) : (
        <StatusDot color={color} isPulsing={isPulsing} />
      )}
      <AppText
        variant="small"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.sm + 2,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  label: { fontFamily: fonts.semiBold },
});
