import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Card, Divider } from './Card';
import { IconCircle } from './IconCircle';
import { Readout } from './Readout';

const NUMBER_SIZE = 28;

export function StepList({ steps }: { steps: string[] }) {
  return (
    <Card variant="list">
      {steps.map((step, index) => (
        <View key={step}>
          {index > 0 && <Divider inset={spacing.lg + NUMBER_SIZE + spacing.md} />}
          <View accessible style={styles.step}>
            <IconCircle size={NUMBER_SIZE} color={colors.textSecondary}>
              <Readout value={String(index + 1)} size={16} />
            </IconCircle>
            <AppText style={styles.text}>{step}</AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
  },
  text: { flex: 1 },
});
