import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors, radii } from '../../../shared/constants/theme';
import { clamp } from '../../../shared/utils/clamp';

const MARKER_SIZE = 14;
const MIN_FILL_FRACTION = 0.05;

type Props = {
  /** Each colour is at the centre of an equal share of the filled part. */
  stopColors: readonly string[];
  /** The filled part, from 0 to 1. It defaults to the whole bar. */
  range?: [start: number, end: number];
  markerFraction?: number | null;
  height?: number;
};

function formatPercent(fraction: number): `${number}%` {
  return `${fraction * 100}%`;
}

export function GradientBar({
  stopColors,
  range: [start, end] = [0, 1],
  markerFraction = null,
  height = 6,
}: Props) {
  const gradientId = useId();
  const fillFraction = Math.max(end - start, MIN_FILL_FRACTION);
  return (
    <View style={[styles.track, { height }]}>
      {stopColors.length > 0 && (
        <View
          style={{
            left: formatPercent(Math.min(start, 1 - fillFraction)),
            width: formatPercent(fillFraction),
          }}
        >
          <Svg width="100%" height={height} aria-hidden>
            <Defs>
              <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
                {stopColors.map((color, index) => (
                  <Stop key={index} offset={(index + 0.5) / stopColors.length} stopColor={color} />
                ))}
              </LinearGradient>
            </Defs>
            <Rect width="100%" height={height} rx={3} fill={`url(#${gradientId})`} />
          </Svg>
        </View>
      )}
      {markerFraction !== null && (
        <View style={[styles.marker, { left: formatPercent(clamp(markerFraction, 0.02, 0.98)) }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { justifyContent: 'center', borderRadius: radii.full, backgroundColor: colors.border },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.full,
    borderWidth: 2.5,
    borderColor: colors.surface,
    backgroundColor: colors.white,
  },
});
