import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLocation, useLocationUpdates } from '../../../core/location/useLocation';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { Readout } from '../../../shared/components/Readout';
import { colors, spacing } from '../../../shared/constants/theme';
import { joinQuantity } from '../../../shared/utils/formatter';
import { computeDistanceM } from '../../../shared/utils/geodesy';
import { selectLiveFix } from '../../../store/locationStore';
import type { GpsAlarm } from '../store';
import { formatRadius } from '../utils/radius';
import { MIN_TOLERANCE_M } from '../utils/trigger';
import { getZone } from '../utils/zones';

const MIN_TALL_WINDOW_HEIGHT = 720;
const MAX_LARGE_TITLE_LENGTH = 18;

type DetailsProps = { heading: string; title: string; caption: string; children?: ReactNode };

function Details({ heading, title, caption, children }: DetailsProps) {
  return (
    <View style={styles.details}>
      <AppText variant="heading" color={colors.accent} isCentered>
        {heading}
      </AppText>
      <AppText
        role="heading"
        variant="display"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={title.length <= MAX_LARGE_TITLE_LENGTH && styles.largeTitle}
      >
        {title}
      </AppText>
      {children}
      <AppText color={colors.textSecondary} isCentered>
        {caption}
      </AppText>
    </View>
  );
}

export function TestDetails() {
  const { t } = useTranslation();
  return (
    <Details
      heading={t('gpsAlarm.test.heading')}
      title={t('gpsAlarm.test.title')}
      caption={t('gpsAlarm.test.message')}
    />
  );
}

function selectHeadingKey(distanceM: number | null, radiusM: number) {
  if (distanceM === null) {
    return 'unknown';
  }
  return distanceM > radiusM + MIN_TOLERANCE_M ? 'passed' : 'approaching';
}

/** The stop's name and its live distance. Without a live fix it gives the time of the alarm instead. */
export function AlarmDetails({ alarm }: { alarm: GpsAlarm }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  useLocationUpdates({ isRecording: true });
  const fix = useLocation(selectLiveFix);
  const { center, radiusM } = getZone(alarm);
  const distanceM = fix && computeDistanceM(fix, center);
  const caption =
    distanceM !== null && distanceM <= radiusM
      ? t('gpsAlarm.ringing.inside', { radius: joinQuantity(formatRadius(formatter, radiusM)) })
      : t('gpsAlarm.ringing.reached', {
          time: formatter.formatTime(alarm.triggeredMillis ?? alarm.armedMillis),
        });
  return (
    <Details
      heading={t(`gpsAlarm.ringing.${selectHeadingKey(distanceM, radiusM)}`)}
      title={alarm.label}
      caption={caption}
    >
      {distanceM !== null && (
        <Readout
          size={isTall ? 96 : 72}
          style={[styles.distance, isTall && styles.spaciousDistance]}
          {...formatter.formatDistance(distanceM)}
        />
      )}
    </Details>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs },
  largeTitle: { fontSize: 34, lineHeight: 42 },
  distance: { textAlign: 'center', marginBottom: -spacing.sm },
  spaciousDistance: { marginTop: spacing.md },
});
