import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { spacing } from '../../../shared/constants/theme';
import { useElementSize } from '../../../shared/hooks/useElementSize';
import { clamp } from '../../../shared/utils/clamp';
import { joinQuantity } from '../../../shared/utils/formatter';
import type { ProfileSample, TrackProfile } from '../utils/trackProfile';
import { DistanceAxis } from './DistanceAxis';
import { CHART_AXIS_WIDTH, ProfileChart } from './ProfileChart';

/** A drag scrubs once it has moved this far sideways, and otherwise moves the sheet. */
const DRAG_THRESHOLD = 6;
const ACCESSIBLE_STEP_COUNT = 20;
const ACCESSIBLE_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = {
  profile: TrackProfile;
  /** The requested distance. `sample` is the point nearest to it. */
  cursorM: number;
  sample: ProfileSample;
  onScrub(distanceM: number): void;
};

/** The elevation and speed charts that the track has data for, with one cursor. */
export function TrackCharts({ profile, cursorM, sample, onScrub }: Props) {
  const { t } = useTranslation();
  const { formatDistance, formatQuantity } = useFormatter();
  const [{ width }, handleLayout] = useElementSize();
  const { elevationSeries, speedSeries, maxSpeedMs } = profile;
  const lengthM = profile.distancesM.at(-1) ?? 0;

  const gesture = useMemo(() => {
    const scrub = ({ x }: { x: number }): void =>
      onScrub(clamp(x / (width - CHART_AXIS_WIDTH), 0, 1) * lengthM);
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
        .onUpdate(scrub),
      Gesture.Tap().runOnJS(true).onStart(scrub),
    );
  }, [lengthM, onScrub, width]);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onScrub(clamp(cursorM + (direction * lengthM) / ACCESSIBLE_STEP_COUNT, 0, lengthM));
  }

  const maxSpeed = t('tracks.detail.maxSpeed', {
    speed: joinQuantity(formatQuantity('speed', maxSpeedMs, 1)),
  });
  const spokenValues = [
    joinQuantity(formatDistance(sample.distanceM)),
    elevationSeries && joinQuantity(formatQuantity('length', sample.point.ele)),
    speedSeries && joinQuantity(formatQuantity('speed', sample.speedMs, 1)),
  ];

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('tracks.detail.cursor')}
        aria-valuetext={spokenValues.filter(Boolean).join(', ')}
        accessibilityHint={speedSeries ? maxSpeed : undefined}
        accessibilityActions={ACCESSIBLE_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={handleLayout}
        style={styles.charts}
      >
        {elevationSeries && (
          <ProfileChart
            dimension="length"
            title={t('tracks.stats.elevation')}
            accessibilityLabel={t('tracks.detail.elevationChart')}
            series={elevationSeries}
            lengthM={lengthM}
            cursor={{ x: sample.distanceM, y: sample.point.ele }}
          />
        )}
        {speedSeries && (
          <ProfileChart
            dimension="speed"
            title={t('tracks.stats.speed')}
            note={maxSpeed}
            accessibilityLabel={t('tracks.detail.speedChart')}
            series={speedSeries}
            lengthM={lengthM}
            cursor={{ x: sample.distanceM, y: sample.speedMs }}
          />
        )}
        <DistanceAxis lengthM={lengthM} width={width} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ charts: { gap: spacing.xs } });
