import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

/** The side of the dial's square view box, labels included. */
export const VIEW_SIZE = 360;
export const CENTER = { x: VIEW_SIZE / 2, y: VIEW_SIZE / 2 };
export const DIAL_RADIUS = 146;
export const HUB_RADIUS = 84;

/** An `Svg` in the dial's coordinates that covers the dial. */
export function DialLayer({ size, children }: { size: number; children: ReactNode }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`} style={styles.layer}>
      {children}
    </Svg>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
