import { StyleSheet } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { spacing } from '../../../shared/constants/theme';
import type { IconName } from '../../../shared/types/icon';

type Point = { icon: IconName; tint?: string; title: string; subtitle: string };

export function PointList({ points }: { points: Point[] }) {
  return (
    <Card variant="list" style={styles.card}>
      {points.map(point => (
        <ListRow key={point.title} {...point} isMultiline />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.sm } });
