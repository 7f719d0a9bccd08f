import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useElementSize } from '../hooks/useElementSize';

type Props = {
  /** The side of the square that the children are laid out in. */
  size: number;
  minSize: number;
  children: ReactNode;
};

/** Takes the height that the rest of the screen leaves, and scales a square dial down to fit it. */
export function DialFrame({ size, minSize, children }: Props) {
  const [area, handleLayout] = useElementSize({ width: size, height: size });
  const scale = Math.min(1, area.width / size, area.height / size);
  return (
    <View style={[styles.area, { minHeight: minSize }]} onLayout={handleLayout}>
      <View style={[styles.dial, { width: size, height: size, transform: [{ scale }] }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  dial: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
