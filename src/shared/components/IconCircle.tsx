import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii } from '../constants/theme';
import type { IconName } from '../types/icon';
import { Icon } from './Icon';

type Props = { icon?: IconName; color?: string; size?: number; children?: ReactNode };

export function IconCircle({ icon, color = colors.accent, size = 40, children }: Props) {
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: applyOpacity(color, 0.14) },
      ]}
    >
      {icon ? <Icon name={icon} size={size * 0.55} color={color} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
