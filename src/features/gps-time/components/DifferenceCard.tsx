import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Text as SvgText } from 'react-native-svg';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Stat } from '../../../shared/components/Stat';
import { colors, fonts, spacing, type Tone, toneColors } from '../../../shared/constants/theme';
import { useElementSize } from '../../../shared/hooks/useElementSize';
import { listSteps } from '../../../shared/utils/dialGeometry';
import { formatSignedNumber } from '../../../shared/utils/formatSignedNumber';
import { MISSING_VALUE } from '../../../shared/utils/formatter';
import { formatClockError, IN_SYNC_MILLIS } from '../utils/formatClock';

const FULL_SCALE_MILLIS = 2000;
const TICKS_MILLIS = listSteps(-FULL_SCALE_MILLIS, FULL_SCALE_MILLIS, 200);
const SCALE_HEIGHT = 48;
const SCALE_MARGIN = 14;
const TRACK_Y = 10;

function selectTone(errorMillis: number): Tone {
  if (Math.abs(errorMillis) < IN_SYNC_MILLIS) {
    return 'success';
  }
  return Math.abs(errorMillis) <= FULL_SCALE_MILLIS ? 'accent' : 'warning';
}

function classifyError(errorMillis: number | null): 'unknown' | 'inSync' | 'ahead' | 'behind' {
  if (errorMillis === null) {
    return 'unknown';
  }
  if (Math.abs(errorMillis) < IN_SYNC_MILLIS) {
    return 'inSync';
  }
  return errorMillis > 0 ? 'ahead' : 'behind';
}

/** A centre-zero scale. An error beyond it stays at the end. */
function ErrorScale({ errorMillis }: { errorMillis: number | null }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [{ width }, handleLayout] = useElementSize();
  const scaleX = scaleLinear(
    [-FULL_SCALE_MILLIS, FULL_SCALE_MILLIS],
    [SCALE_MARGIN, width - SCALE_MARGIN],
  ).clamp(true);
  const track = { y1: TRACK_Y, y2: TRACK_Y, strokeWidth: 6, strokeLinecap: 'round' } as const;
  return (
    <View aria-hidden onLayout={handleLayout}>
      <Svg width={width} height={SCALE_HEIGHT}>
        <Line {...track} x1={SCALE_MARGIN} x2={width - SCALE_MARGIN} stroke={colors.border} />
        {TICKS_MILLIS.map(tickMillis => {
          const x = scaleX(tickMillis);
          const isMajor = tickMillis % 1000 === 0;
          return (
            <G key={tickMillis}>
              <Line
                x1={x}
                x2={x}
                y1={21}
                y2={isMajor ? 30 : 26}
                stroke={isMajor ? colors.textSecondary : colors.tick}
                strokeWidth={1.3}
              />
              {isMajor && (
                <SvgText
                  x={x}
                  y={SCALE_HEIGHT - 3}
                  textAnchor="middle"
                  fontFamily={fonts.readoutUnit}
                  fontSize={13}
                  fill={colors.textMuted}
                >
                  {`${formatSignedNumber(formatter, tickMillis / 1000)} ${t('gpsTime.units.seconds')}`}
                </SvgText>
              )}
            </G>
          );
        })}
        {errorMillis !== null && (
          <>
            <Line
              {...track}
              x1={scaleX(0)}
              x2={scaleX(errorMillis)}
              stroke={toneColors[selectTone(errorMillis)]}
            />
            <Circle
              cx={scaleX(errorMillis)}
              cy={TRACK_Y}
              r={7}
              fill={colors.text}
              stroke={toneColors[selectTone(errorMillis)]}
              strokeWidth={3}
            />
          </>
        )}
      </Svg>
    </View>
  );
}

/** How far the phone's clock is from satellite time. */
export function DifferenceCard({ errorMillis }: { errorMillis: number | null }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const difference =
    errorMillis === null ? { value: MISSING_VALUE } : formatClockError(errorMillis, formatter);
  return (
    <Card>
      <View style={styles.summary}>
        <Stat label={t('gpsTime.difference.title')} size={40} {...difference} />
        <AppText variant="detail" color={colors.textSecondary} style={styles.verdict}>
          {t(`gpsTime.difference.${classifyError(errorMillis)}`)}
        </AppText>
      </View>
      <ErrorScale errorMillis={errorMillis} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  verdict: { flex: 1, textAlign: 'right', paddingBottom: spacing.xs },
});
