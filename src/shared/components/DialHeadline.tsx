import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../constants/theme';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { Readout } from './Readout';

const CAPTION_SIZE_RATIO = 0.56;

/** The main reading above a dial, such as "48° NE". */
export function DialHeadline({ value, caption }: { value: string; caption: string | null }) {
  const size = useIsShortWindow() ? 48 : 72;
  return (
    <View accessible style={styles.headline}>
      <Readout value={value} size={size} />
      {caption !== null && (
        <Readout value={caption} size={size * CAPTION_SIZE_RATIO} color={colors.textSecondary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
});
