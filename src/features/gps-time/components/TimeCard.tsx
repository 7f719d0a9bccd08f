import { StyleSheet } from 'react-native';

import { useServices } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Stat } from '../../../shared/components/Stat';
import { colors } from '../../../shared/constants/theme';
import { MISSING_VALUE } from '../../../shared/utils/formatter';

type Props = { label: string; timestampMillis: number | null; detail: string };

/** A time of day in the phone's time zone. */
export function TimeCard({ label, timestampMillis, detail }: Props) {
  const { formatDateTime } = useFormatter();
  const { uses24HourClock } = useServices().deviceInfo;
  const hour = uses24HourClock ? '2-digit' : 'numeric';
  const time =
    timestampMillis === null
      ? MISSING_VALUE
      : formatDateTime(timestampMillis, { hour, minute: '2-digit', second: '2-digit' });
  return (
    <Card style={styles.card}>
      <Stat label={label} value={time} size={uses24HourClock ? 32 : 24} />
      <AppText variant="detail" color={colors.textSecondary}>
        {detail}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, gap: 2 } });
