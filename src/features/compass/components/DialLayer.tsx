import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

/** The side of the dial's square, labels included. */
export const DIAL_SIZE = 360;
export const CENTER = { x: DIAL_SIZE / 2, y: DIAL_SIZE / 2 };
export const DIAL_RADIUS = 146;

/** An `Svg` that covers the dial. */
export function DialLayer({ children }: { children: ReactNode }) {
  return (
    <Svg width={DIAL_SIZE} height={DIAL_SIZE} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}
