import { memo, type ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors } from '../../../shared/constants/theme';
import { type ConditionGraphic, getConditionGraphic } from '../utils/conditionGraphics';

const VIEW_BOX = '0 0 44 44';
const CLOUD_PATH = 'M13 33a8 8 0 0 1-2.4-15.6 10.6 10.6 0 0 1 20.6-1.5A8.6 8.6 0 0 1 31 33z';
const MOON_PATH = 'M-2-10A10.2 10.2 0 1 0 10 2.6 8.6 8.6 0 0 1-2-10z';
const RAY_ANGLES_DEG = [0, 45, 90, 135, 180, 225, 270, 315];
const STROKE = { strokeWidth: 2.6, strokeLinecap: 'round', fill: 'none' } as const;

function Snowflake({ x, y }: { x: number; y: number }) {
  return <Circle cx={x} cy={y} r={2} fill={colors.white} />;
}

const DETAILS: Record<NonNullable<ConditionGraphic['detail']>, ReactNode> = {
  drizzle: <Path d="M15 34l-.6 1.6M23 37l-.6 1.6M30 34l-.6 1.6" stroke={colors.rain} {...STROKE} />,
  rain: <Path d="M15.5 34l-2.5 6M23 34l-2.5 6M30.5 34l-2.5 6" stroke={colors.rain} {...STROKE} />,
  sleet: (
    <>
      <Path d="M15 34l-2.5 6M31 34l-2.5 6" stroke={colors.rain} {...STROKE} />
      <Snowflake x={21.8} y={37} />
    </>
  ),
  snow: (
    <>
      <Snowflake x={14} y={35} />
      <Snowflake x={22} y={39} />
      <Snowflake x={30} y={35} />
    </>
  ),
  lightning: <Path d="M22 22l-6 11.5h5L19 43l10-13h-5.5L27 22z" fill={colors.tintSky} />,
  fog: <Path d="M9 34h26M14 40h16" stroke={colors.textSecondary} {...STROKE} />,
};

/** The sun or the moon, with a radius of 10 around the origin. */
function SkyBody({ isDay, hasRays }: { isDay: boolean; hasRays: boolean }) {
  if (!isDay) {
    return <Path d={MOON_PATH} fill={colors.tintSky} transform={`scale(${hasRays ? 1.4 : 1})`} />;
  }
  return (
    <>
      <Circle r={10} fill={colors.tintSky} />
      {hasRays &&
        RAY_ANGLES_DEG.map(angleDeg => (
          <Path
            key={angleDeg}
            d="M0-14.5v-3.5"
            stroke={colors.tintSky}
            {...STROKE}
            transform={`rotate(${angleDeg})`}
          />
        ))}
    </>
  );
}

type Props = { code: number | null; isDay: boolean | null };

/**
 * SVG elements in a 44 × 44 coordinate system. A missing or unknown code is a dash.
 * A transform is never conditionally omitted, because iOS keeps the previous one when it is removed.
 */
export function ConditionGlyph({ code, isDay }: Props) {
  const graphic = getConditionGraphic(code);
  if (graphic === null) {
    return <Path d="M17 22h10" stroke={colors.textMuted} {...STROKE} />;
  }
  const { sky, detail } = graphic;
  const skyBody = <SkyBody isDay={isDay ?? true} hasRays={sky !== 'partlyOpen'} />;
  return (
    <>
      {sky === 'open' && <G transform="translate(22 22)">{skyBody}</G>}
      {sky === 'mostlyOpen' && (
        <>
          <G transform="translate(24 19) scale(0.9)">{skyBody}</G>
          <Path d={CLOUD_PATH} fill={colors.cloud} transform="translate(0 17) scale(0.66)" />
        </>
      )}
      {sky === 'partlyOpen' && (
        <G transform={detail ? 'translate(3 -3.5) scale(0.86)' : 'scale(1)'}>
          <G transform="translate(31.5 15) scale(1.08)">{skyBody}</G>
          <Path d={CLOUD_PATH} fill={colors.cloud} transform="translate(-2 6.5) scale(0.97)" />
        </G>
      )}
      {sky === 'covered' && (
        <Path
          d={CLOUD_PATH}
          fill={colors.textSecondary}
          transform={detail ? 'translate(0 -4)' : 'translate(0 2)'}
        />
      )}
      {detail && DETAILS[detail]}
    </>
  );
}

export const ConditionIcon = memo(function ConditionSvg({
  size,
  ...glyphProps
}: Props & { size: number }) {
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} aria-hidden>
      <ConditionGlyph {...glyphProps} />
    </Svg>
  );
});
