import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { colors } from '../constants/theme';
import type { IconName } from '../types/icon';

type Props = { name: IconName; size?: number; color?: string };

/** Decorative: the control around an icon carries its accessibility label. */
export function Icon({ name, size = 22, color = colors.text }: Props) {
  return <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />;
}
