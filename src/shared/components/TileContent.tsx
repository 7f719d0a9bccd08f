import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { spacing } from '../constants/theme';
import { Readout } from './Readout';

export const TILE_GRAPHIC_SIZE = 44;

type Props = {
  value: string;
  unit?: string;
  /** SVG elements in a 44 × 44 coordinate system. */
  children: ReactNode;
};

/** The graphic and live value of a Home tile. Home draws the frame and the tool's name around it. */
export function TileContent({ value, unit, children }: Props) {
  return (
    <View style={styles.content}>
      <Svg width={TILE_GRAPHIC_SIZE} height={TILE_GRAPHIC_SIZE} aria-hidden>
        {children}
      </Svg>
      <Readout value={value} unit={unit} size={24} />
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
