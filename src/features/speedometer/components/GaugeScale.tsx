import { Path, Text as SvgText } from 'react-native-svg';

import { fonts } from '../../../shared/constants/theme';
import {
  buildArcPath,
  buildTicksPath,
  getDialPoint,
  listSteps,
} from '../../../shared/utils/dialGeometry';
import { computeGaugeAngleDeg, GAUGE_END_DEG, GAUGE_START_DEG } from '../utils/gaugeRange';
import type { Palette } from './palette';

/** The side of the square view box, which leaves room for the glow around the arc. */
export const VIEW_SIZE = 400;
export const CENTER = { x: VIEW_SIZE / 2, y: VIEW_SIZE / 2 };
export const ARC_RADIUS = 166;
export const ARC_WIDTH = 12;
const ARC_PATH = buildArcPath(CENTER, ARC_RADIUS, GAUGE_START_DEG, GAUGE_END_DEG);

const TICK_RADIUS = 152;
const LABEL_RADIUS = 119;
const SWEEP_DEG = GAUGE_END_DEG - GAUGE_START_DEG;
const MINOR_TICK_ANGLES_DEG = listSteps(GAUGE_START_DEG, GAUGE_END_DEG, SWEEP_DEG / 60);
const MAJOR_TICK_ANGLES_DEG = listSteps(GAUGE_START_DEG, GAUGE_END_DEG, SWEEP_DEG / 12);

type TicksProps = { endDeg: number; minorColor: string; majorColor: string };

function Ticks({ endDeg, minorColor, majorColor }: TicksProps) {
  const buildPath = (length: number, anglesDeg: number[]): string =>
    buildTicksPath(
      CENTER,
      TICK_RADIUS,
      length,
      anglesDeg.filter(angleDeg => angleDeg <= endDeg),
    );
  return (
    <>
      <Path
        d={buildPath(6, MINOR_TICK_ANGLES_DEG)}
        stroke={minorColor}
        strokeWidth={1.3}
        strokeLinecap="round"
      />
      <Path
        d={buildPath(13, MAJOR_TICK_ANGLES_DEG)}
        stroke={majorColor}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
    </>
  );
}

type Props = { speed: number | null; fullScale: number; labelSize: number; palette: Palette };

/** The track, ticks and labels, lit up to `speed`. For use inside an `Svg`. */
export function GaugeScale({ speed, fullScale, labelSize, palette }: Props) {
  return (
    <>
      <Path
        d={ARC_PATH}
        fill="none"
        stroke={palette.track}
        strokeWidth={ARC_WIDTH}
        strokeLinecap="round"
      />
      <Ticks endDeg={GAUGE_END_DEG} minorColor={palette.tick} majorColor={palette.textMuted} />
      {speed !== null && (
        <Ticks
          endDeg={computeGaugeAngleDeg(speed, fullScale)}
          minorColor={palette.text}
          majorColor={palette.text}
        />
      )}
      {listSteps(0, fullScale, fullScale / 6).map(value => {
        const { x, y } = getDialPoint(CENTER, LABEL_RADIUS, computeGaugeAngleDeg(value, fullScale));
        return (
          <SvgText
            key={value}
            x={x}
            y={y + labelSize * 0.35}
            textAnchor="middle"
            fontFamily={fonts.readoutUnit}
            fontSize={labelSize}
            fill={speed !== null && value <= speed ? palette.text : palette.textSecondary}
          >
            {value}
          </SvgText>
        );
      })}
    </>
  );
}
