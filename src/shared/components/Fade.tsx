import { useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '../constants/theme';

const DIRECTIONS = {
  top: { x1: 0, y1: 0, x2: 0, y2: 1 },
  bottom: { x1: 0, y1: 1, x2: 0, y2: 0 },
  left: { x1: 0, y1: 0, x2: 1, y2: 0 },
};

type Props = {
  edge: keyof typeof DIRECTIONS;
  color?: string;
  opacity?: number;
  style?: StyleProp<ViewStyle>;
};

/** An absolutely positioned gradient that is opaque at `edge` and transparent opposite it. */
export function Fade({ edge, color = colors.background, opacity = 1, style }: Props) {
  const gradientId = useId();
  return (
    <View style={[styles.fade, style]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} {...DIRECTIONS[edge]}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
