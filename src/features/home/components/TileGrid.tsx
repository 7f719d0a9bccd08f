import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../shared/constants/theme';
import { COLUMN_COUNT } from './tileStyles';

export function TileGrid({ children }: { children: ReactNode }) {
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(tile => (
          <View key={tile.key} style={styles.cell}>
            {tile}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  // Slightly under a full share, so that rounding cannot wrap the last column.
  cell: { width: `${99.99 / COLUMN_COUNT}%`, padding: spacing.xs },
});
