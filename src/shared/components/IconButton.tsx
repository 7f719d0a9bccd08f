import { StyleSheet } from 'react-native';

import { applyOpacity, colors, radii, sizes } from '../constants/theme';
import type { IconName } from '../types/icon';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = { icon: IconName; label: string; onPress(): void; isDisabled?: boolean };

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
  color,
}: Props & { color?: string }) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

/** A round button that floats over a map. */
export function MapButton({
  icon,
  label,
  onPress,
  isDisabled,
  isActive,
}: Props & { isActive?: boolean }) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, styles.floating, isActive && styles.active]}
    >
      <Icon name={icon} color={isActive ? colors.accent : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: {
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: applyOpacity(colors.surface, 0.95),
  },
  active: { borderColor: colors.accent },
});
