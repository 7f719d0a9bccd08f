import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, sizes, spacing } from '../constants/theme';
import type { IconName } from '../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange(value: Value): void;
  isDisabled?: boolean;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.accent : colors.textSecondary;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && <Icon name={option.icon} size={18} color={color} />}
              <AppText
                variant="label"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: {
    backgroundColor: applyOpacity(colors.accent, 0.16),
    borderColor: applyOpacity(colors.accent, 0.55),
  },
  label: { flexShrink: 1, fontSize: 14 },
});
