import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { spacing } from '../../../shared/constants/theme';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} style={styles.header} />
      <Card variant="list">{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginBottom: spacing.xs },
  header: { paddingHorizontal: spacing.xs },
});
