import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../../shared/constants/theme';
import { useElementSize } from '../../../shared/hooks/useElementSize';
import { listSteps } from '../../../shared/utils/dialGeometry';
import { buildTracePath, type Range, type TraceLayout } from '../utils/chartScale';
import { HISTORY_SAMPLE_COUNT, type Sample, SAMPLE_INTERVAL_MILLIS } from '../utils/sensorRecorder';

const AnimatedPath = Animated.createAnimatedComponent(Path);

export const TRACE_DURATION_S = (HISTORY_SAMPLE_COUNT * SAMPLE_INTERVAL_MILLIS) / 1000;

type LineProps = {
  history: SharedValue<Sample[]>;
  channel: number;
  color: string;
  layout: TraceLayout;
};

function TraceLine({ history, channel, color, layout }: LineProps) {
  const pathProps = useAnimatedProps(() => ({ d: buildTracePath(history.get(), channel, layout) }));
  return (
    <AnimatedPath
      animatedProps={pathProps}
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  );
}

type Props = Range & {
  history: SharedValue<Sample[]>;
  /** One per channel. */
  lineColors: string[];
  height: number;
  accessibilityLabel: string;
};

/** A scrolling chart, drawn on the UI thread, with a grid line every second. */
export const Trace = memo(function TraceContent({
  history,
  lineColors,
  min,
  max,
  height,
  accessibilityLabel,
}: Props) {
  const [{ width }, handleLayout] = useElementSize();
  const layout = useMemo(
    () => ({ min, max, width, height, capacity: HISTORY_SAMPLE_COUNT }),
    [height, max, min, width],
  );
  const secondLines = listSteps(1, TRACE_DURATION_S - 1, 1).map(
    second => `M${(second * width) / TRACE_DURATION_S} 0V${height}`,
  );
  const valueLines = [0.5, height / 2, height - 0.5].map(y => `M0 ${y}H${width}`);
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={handleLayout}
      style={{ height }}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path d={secondLines.join('')} stroke={colors.surfaceRaised} />
        <Path d={valueLines.join('')} stroke={colors.border} />
        {lineColors.map((color, channel) => (
          <TraceLine
            key={color}
            history={history}
            channel={channel}
            color={color}
            layout={layout}
          />
        ))}
      </Svg>
    </View>
  );
});
