import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';
import { type ReactNode, useId, useMemo } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Stop,
  Text as SvgText,
} from 'react-native-svg';

import { colors, fonts } from '../constants/theme';
import { useElementSize } from '../hooks/useElementSize';

const VERTICAL_MARGIN = 8;
const AXIS_WIDTH = 38;
const END_DOT_RADIUS = 4;

/** A null `y` is a gap in the line. */
export type ChartPoint = { x: number; y: number | null };

export type ChartScales = {
  scaleX(x: number): number;
  scaleY(y: number): number;
  plotWidth: number;
};

type Props = {
  /** Sorted by `x`, in display units, and already reduced to a few hundred points. */
  points: ChartPoint[];
  height: number;
  color: string;
  accessibilityLabel: string;
  xDomain?: [number, number];
  /** Values that the value axis always includes. */
  includedValues?: number[];
  /** The smallest range of the value axis, so that noise does not look like change. */
  minRange?: number;
  /** With it, the chart has grid lines and a value axis on the right. */
  formatTick?(value: number): string;
  /** Space to the right of the plot. Defaults to the axis width when there is an axis. */
  rightMargin?: number;
  hasEndDot?: boolean;
  /** Draws more SVG elements, such as a cursor or a limit line. */
  renderOverlay?(scales: ChartScales): ReactNode;
};

function computeValueDomain(values: number[], minRange: number): [number, number] {
  const min = values.length > 0 ? Math.min(...values) : 0;
  const max = values.length > 0 ? Math.max(...values) : 0;
  const padding = Math.max(0, minRange - (max - min)) / 2;
  const lowerPadding = min >= 0 ? Math.min(padding, min) : padding;
  return [min - lowerPadding, max + 2 * padding - lowerPadding];
}

export function LineChart(props: Props) {
  const {
    points,
    height,
    color,
    accessibilityLabel,
    xDomain,
    includedValues = [],
    minRange = 1,
    formatTick,
    hasEndDot,
    renderOverlay,
  } = props;
  const gradientId = useId();
  const [{ width }, handleLayout] = useElementSize();
  const plotWidth = Math.max(
    0,
    width - (props.rightMargin ?? (formatTick ? AXIS_WIDTH : END_DOT_RADIUS)),
  );
  const [minX, maxX] = xDomain ?? [points[0]?.x ?? 0, points.at(-1)?.x ?? 1];
  const [minY, maxY] = computeValueDomain(
    [...points.flatMap(point => point.y ?? []), ...includedValues],
    minRange,
  );
  const hasAxis = formatTick !== undefined;

  const { scaleX, scaleY, linePath, areaPath } = useMemo(() => {
    const xScale = scaleLinear([minX, maxX], [0, plotWidth]);
    const yScale = scaleLinear([minY, maxY], [height - VERTICAL_MARGIN, VERTICAL_MARGIN]);
    if (hasAxis) {
      yScale.nice(2);
    }
    const getX = (point: ChartPoint): number => xScale(point.x);
    const getY = (point: ChartPoint): number => yScale(point.y ?? 0);
    const hasValue = (point: ChartPoint): boolean => point.y !== null;
    return {
      scaleX: xScale,
      scaleY: yScale,
      linePath: line(getX, getY).defined(hasValue).curve(curveMonotoneX)(points) ?? '',
      areaPath:
        area(getX, height - VERTICAL_MARGIN, getY)
          .defined(hasValue)
          .curve(curveMonotoneX)(points) ?? '',
    };
  }, [hasAxis, height, maxX, maxY, minX, minY, plotWidth, points]);
  const lastPoint = points.at(-1);

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={handleLayout}
      style={{ height }}
    >
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0.32} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {formatTick &&
          scaleY.ticks(2).map(tick => (
            <G key={tick}>
              <Line
                x1={0}
                x2={plotWidth}
                y1={scaleY(tick)}
                y2={scaleY(tick)}
                stroke={colors.border}
              />
              <SvgText
                x={width}
                y={scaleY(tick) + 4}
                textAnchor="end"
                fontFamily={fonts.readoutUnit}
                fontSize={13}
                fill={colors.textMuted}
              >
                {formatTick(tick)}
              </SvgText>
            </G>
          ))}
        <Path d={areaPath} fill={`url(#${gradientId})`} />
        <Path
          d={linePath}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        {hasEndDot && lastPoint && lastPoint.y !== null && (
          <Circle
            cx={scaleX(lastPoint.x)}
            cy={scaleY(lastPoint.y)}
            r={END_DOT_RADIUS}
            fill={colors.white}
          />
        )}
        {renderOverlay?.({ scaleX, scaleY, plotWidth })}
      </Svg>
    </View>
  );
}
