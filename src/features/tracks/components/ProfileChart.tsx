import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line } from 'react-native-svg';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { type ChartPoint, LineChart } from '../../../shared/components/LineChart';
import { Readout } from '../../../shared/components/Readout';
import { colors, radii } from '../../../shared/constants/theme';
import { useElementSize } from '../../../shared/hooks/useElementSize';
import { clamp } from '../../../shared/utils/clamp';

export const CHART_AXIS_WIDTH = 38;

const PILL_WIDTH = 80;
const PILL_HEIGHT = 24;

const DIMENSIONS = {
  length: { color: colors.tintOutdoor, height: 96, fractionDigits: 0, minRange: 20 },
  speed: { color: colors.accent, height: 72, fractionDigits: 1, minRange: 2 },
};

type Props = {
  dimension: keyof typeof DIMENSIONS;
  title: string;
  /** Shown at the end of the title row. */
  note?: string;
  accessibilityLabel: string;
  /** Stored units by metres along the track. */
  series: ChartPoint[];
  lengthM: number;
  cursor: ChartPoint;
};

/** A chart with a cursor and its value in a pill, which stays clear of the title and the note. */
export function ProfileChart({
  dimension,
  title,
  note,
  accessibilityLabel,
  series,
  lengthM,
  cursor,
}: Props) {
  const { displayUnits, formatNumber, formatQuantity } = useFormatter();
  const [{ width }, handleLayout] = useElementSize();
  const [titleSize, handleTitleLayout] = useElementSize();
  const [noteSize, handleNoteLayout] = useElementSize();
  const { color, height, fractionDigits, minRange } = DIMENSIONS[dimension];
  const { fromStored } = displayUnits[dimension];
  const points = useMemo(
    () => series.map(({ x, y }) => ({ x, y: y === null ? null : fromStored(y) })),
    [fromStored, series],
  );
  const cursorX = (cursor.x / lengthM) * (width - CHART_AXIS_WIDTH);
  const pillLeft = clamp(
    cursorX - PILL_WIDTH / 2,
    titleSize.width,
    width - noteSize.width - PILL_WIDTH,
  );

  return (
    <View onLayout={handleLayout}>
      <View style={styles.header}>
        <AppText
          variant="overline"
          color={colors.textMuted}
          onLayout={handleTitleLayout}
          style={styles.title}
        >
          {title}
        </AppText>
        {note !== undefined && (
          <AppText
            variant="small"
            color={colors.textSecondary}
            onLayout={handleNoteLayout}
            style={styles.note}
          >
            {note}
          </AppText>
        )}
        <View style={[styles.pill, { left: pillLeft }]}>
          <Readout
            {...formatQuantity(dimension, cursor.y, fractionDigits)}
            size={16}
            color={color}
          />
        </View>
      </View>
      <LineChart
        points={points}
        height={height}
        color={color}
        accessibilityLabel={accessibilityLabel}
        xDomain={[0, lengthM]}
        minRange={minRange}
        rightMargin={CHART_AXIS_WIDTH}
        formatTick={value => formatNumber(value)}
        renderOverlay={({ scaleX, scaleY }) => (
          <>
            <Line
              x1={scaleX(cursor.x)}
              x2={scaleX(cursor.x)}
              y1={0}
              y2={height - 8}
              stroke={colors.text}
              strokeWidth={1.2}
            />
            {cursor.y !== null && (
              <Circle
                cx={scaleX(cursor.x)}
                cy={scaleY(fromStored(cursor.y))}
                r={5}
                fill={colors.white}
                stroke={color}
                strokeWidth={2}
              />
            )}
          </>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: { paddingRight: 8 },
  note: { paddingLeft: 8 },
  pill: {
    position: 'absolute',
    width: PILL_WIDTH,
    height: PILL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
  },
});
