import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { applyOpacity, colors, mapColors, radii } from '../../../shared/constants/theme';
import { hasLines, THUMBNAIL_SIZE, type TrackSummary } from '../library/trackSummary';

/** Decorative contour lines. They show no real terrain. */
const CONTOURS = [
  'M-20 18C0 6 10 22 24 10S40-14 58-20',
  'M-20 32C2 20 14 36 32 22S50-4 70-8 92 2 100-6',
  'M-20 48C0 36 18 50 36 38S54 12 72 8 92 18 100 12',
  'M-20 66C-4 54 12 66 26 62S44 72 42 84 30 96 34 100',
  'M-20 82C-6 70 8 80 18 77S28 90 16 100',
  'M100 30C88 34 76 22 66 32S48 48 54 62 56 88 50 100',
  'M100 46C90 50 80 38 72 46S66 60 70 70 90 78 100 72',
].join('');

export function TrackThumbnail({ track }: { track: TrackSummary }) {
  const { path, start } = track.thumbnail;
  const isLine = hasLines(track);
  const pathProps = {
    d: path,
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  const center = THUMBNAIL_SIZE / 2;
  const contourAngleDeg = Math.round(track.distanceM) % 360;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE}>
        <Path
          d={CONTOURS}
          transform={`rotate(${contourAngleDeg} ${center} ${center})`}
          fill="none"
          stroke={applyOpacity(colors.success, 0.14)}
        />
        <Path
          {...pathProps}
          stroke={applyOpacity(colors.background, 0.6)}
          strokeWidth={isLine ? 4.5 : 10}
        />
        <Path
          {...pathProps}
          stroke={isLine ? colors.accent : colors.tintSky}
          strokeWidth={isLine ? 2 : 7}
        />
        {isLine && (
          <Circle
            cx={start.x}
            cy={start.y}
            r={3.5}
            fill={colors.success}
            stroke={colors.background}
            strokeWidth={1.5}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.inset, backgroundColor: mapColors.park },
});
