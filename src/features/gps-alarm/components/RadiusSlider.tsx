import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { colors, fonts, radii, sizes } from '../../../shared/constants/theme';
import { useElementSize } from '../../../shared/hooks/useElementSize';
import { useLatestRef } from '../../../shared/hooks/useLatestRef';
import { joinQuantity } from '../../../shared/utils/formatter';
import {
  convertFractionToRadiusM,
  convertRadiusToFraction,
  decreaseRadiusM,
  formatRadius,
  increaseRadiusM,
  snapRadiusM,
  TICKS_M,
} from '../utils/radius';

const THUMB_SIZE = 26;
const TICK_WIDTH = 56;
const DRAG_SLOP = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = { radiusM: number; onChange(radiusM: number): void };

function formatPercent(radiusM: number): `${number}%` {
  return `${convertRadiusToFraction(radiusM) * 100}%`;
}

function TickLabels() {
  const formatter = useFormatter();
  const ticksM = TICKS_M[formatter.units];
  return (
    <View aria-hidden style={styles.ticks}>
      {ticksM.map((tickM, index) => (
        <AppText
          key={tickM}
          variant="detail"
          color={colors.textMuted}
          maxFontSizeMultiplier={1.1}
          style={[
            styles.tick,
            { left: formatPercent(tickM) },
            index === 0 && styles.firstTick,
            index === ticksM.length - 1 && styles.lastTick,
          ]}
        >
          {joinQuantity(formatRadius(formatter, tickM))}
        </AppText>
      ))}
    </View>
  );
}

/** A logarithmic slider that snaps to round values in the user's units. */
export function RadiusSlider({ radiusM, onChange }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { units } = formatter;
  const [{ width }, handleLayout] = useElementSize();

  const moveThumbRef = useLatestRef((x: number) => {
    const fraction = (x - THUMB_SIZE / 2) / (width - THUMB_SIZE);
    onChange(snapRadiusM(convertFractionToRadiusM(fraction), units));
  });
  const gesture = useMemo(() => {
    const moveThumb = ({ x }: { x: number }): void => moveThumbRef.current(x);
    return Gesture.Race(
      Gesture.Pan()
        .withTestId('radius-drag')
        .runOnJS(true)
        .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
        .onUpdate(moveThumb),
      Gesture.Tap().runOnJS(true).onStart(moveThumb),
    );
  }, [moveThumbRef]);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const stepRadiusM = nativeEvent.actionName === 'increment' ? increaseRadiusM : decreaseRadiusM;
    onChange(stepRadiusM(radiusM, units));
  }

  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          accessibilityRole="adjustable"
          aria-label={t('gpsAlarm.editor.radius')}
          aria-valuetext={joinQuantity(formatRadius(formatter, radiusM))}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={handleLayout}
          style={styles.target}
        >
          <View style={styles.track}>
            <View style={[styles.fill, { width: formatPercent(radiusM) }]} />
          </View>
          <View style={styles.thumbRange}>
            <View style={[styles.thumb, { left: formatPercent(radiusM) }]} />
          </View>
        </View>
      </GestureDetector>
      <TickLabels />
    </View>
  );
}

const styles = StyleSheet.create({
  // On Android, gesture-handler passes a touch through a view without a background drawable. A radius creates one.
  target: { height: sizes.touchTarget, justifyContent: 'center', borderRadius: radii.sm },
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radii.full, backgroundColor: colors.accent },
  thumbRange: { position: 'absolute', left: 0, right: THUMB_SIZE, height: THUMB_SIZE },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.white,
  },
  ticks: { height: 18, marginHorizontal: THUMB_SIZE / 2 },
  tick: {
    position: 'absolute',
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    fontFamily: fonts.readoutUnit,
    textAlign: 'center',
  },
  firstTick: { marginLeft: -THUMB_SIZE / 2, textAlign: 'left' },
  lastTick: { marginLeft: THUMB_SIZE / 2 - TICK_WIDTH, textAlign: 'right' },
});
