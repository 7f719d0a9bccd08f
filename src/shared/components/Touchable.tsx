import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY } from '../constants/theme';

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

const pressedStyle = { opacity: PRESSED_OPACITY };
const disabledStyle = { opacity: DISABLED_OPACITY };

/** A button-role `Pressable` that dims while pressed or disabled. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && pressedStyle, props.disabled && disabledStyle]}
      {...props}
    />
  );
}
