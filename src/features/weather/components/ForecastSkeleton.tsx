import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { InlineState } from '../../../shared/components/InlineState';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { CardHeading } from './CardHeading';

const HOUR_INDEXES = [0, 1, 2, 3, 4, 5];
const DAY_INDEXES = [0, 1, 2, 3];

/** The forecast's layout while it loads, with the status instead of the current conditions. */
export function ForecastSkeleton(status: { title: string; message?: string }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.status}>
        <InlineState {...status} />
      </View>
      <View aria-hidden style={styles.cards}>
        <Card>
          <CardHeading title={t('weather.hourly.title')} />
          <View style={styles.row}>
            {HOUR_INDEXES.map(index => (
              <View key={index} style={styles.hour} />
            ))}
          </View>
        </Card>
        <Card>
          <CardHeading title={t('weather.daily.title', { count: 1 })} />
          {DAY_INDEXES.map(index => (
            <View key={index} style={styles.day} />
          ))}
        </Card>
      </View>
    </>
  );
}

const block = { borderRadius: radii.sm, backgroundColor: colors.surfaceRaised };

const styles = StyleSheet.create({
  status: { minHeight: 230 },
  cards: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  hour: { ...block, flex: 1, height: 132 },
  day: { ...block, height: 28 },
});
