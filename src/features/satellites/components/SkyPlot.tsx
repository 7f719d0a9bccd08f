import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import { hasSkyPosition, type Satellite } from '../../../core/sensors/summarizeSky';
import { DialFrame } from '../../../shared/components/DialFrame';
import { colors, fonts } from '../../../shared/constants/theme';
import { clamp } from '../../../shared/utils/clamp';
import { describeDirection } from '../../../shared/utils/describe';
import { buildTicksPath, getDialPoint, listSteps } from '../../../shared/utils/dialGeometry';
import { CONSTELLATION_COLORS } from './constellationColors';

const SIZE = 348;
const CENTER = { x: SIZE / 2, y: SIZE / 2 };
const HORIZON_RADIUS = 148;
const CARDINALS_DEG = [0, 90, 180, 270];
const RIM_TICKS = buildTicksPath(CENTER, HORIZON_RADIUS + 3, 3, listSteps(0, 355, 5));
const AXES = buildTicksPath(CENTER, HORIZON_RADIUS + 6, HORIZON_RADIUS + 6, CARDINALS_DEG);
const SPOKES = buildTicksPath(CENTER, HORIZON_RADIUS + 6, 104, listSteps(0, 330, 30));

/** The zenith is at the centre and the horizon at the rim. */
function getPlotRadius(elevationDeg: number): number {
  return HORIZON_RADIUS * (1 - clamp(elevationDeg, 0, 90) / 90);
}

const SkyGrid = memo(function SkyGridContent() {
  return (
    <>
      <Circle
        cx={CENTER.x}
        cy={CENTER.y}
        r={HORIZON_RADIUS}
        fill={colors.surface}
        stroke={colors.borderStrong}
      />
      <Path d={SPOKES} stroke={colors.border} />
      <Path d={AXES} stroke={colors.borderStrong} />
      <Path d={RIM_TICKS} stroke={colors.tick} />
      {[30, 60].map(elevationDeg => {
        const radius = getPlotRadius(elevationDeg);
        return (
          <G key={elevationDeg}>
            <Circle
              cx={CENTER.x}
              cy={CENTER.y}
              r={radius}
              fill="none"
              stroke={colors.borderStrong}
            />
            <Circle cx={CENTER.x} cy={CENTER.y - radius} r={10} fill={colors.surface} />
            <SvgText
              x={CENTER.x + 1}
              y={CENTER.y - radius + 4.5}
              textAnchor="middle"
              fontFamily={fonts.readoutUnit}
              fontSize={13}
              fill={colors.textMuted}
            >
              {`${elevationDeg}°`}
            </SvgText>
          </G>
        );
      })}
      {CARDINALS_DEG.map(bearingDeg => {
        const { x, y } = getDialPoint(CENTER, HORIZON_RADIUS + 16, bearingDeg);
        return (
          <SvgText
            key={bearingDeg}
            x={x}
            y={y + 5}
            textAnchor="middle"
            fontFamily={fonts.semiBold}
            fontSize={14}
            fill={bearingDeg === 0 ? colors.danger : colors.textSecondary}
          >
            {describeDirection(bearingDeg)}
          </SvgText>
        );
      })}
    </>
  );
});

function SatelliteMark({ satellite }: { satellite: Satellite }) {
  const { constellation, satelliteId, azimuthDeg, elevationDeg, isUsedInFix } = satellite;
  const { x, y } = getDialPoint(CENTER, getPlotRadius(elevationDeg), azimuthDeg);
  const color = CONSTELLATION_COLORS[constellation];
  return (
    <G>
      <Circle cx={x} cy={y} r={14} fill={colors.surface} />
      <Circle
        cx={x}
        cy={y}
        r={12}
        fill={isUsedInFix ? color : 'none'}
        stroke={color}
        strokeWidth={1.5}
      />
      <SvgText
        x={x}
        y={y + 4.8}
        textAnchor="middle"
        fontFamily={fonts.readout}
        fontSize={satelliteId < 100 ? 14 : 12}
        fill={isUsedInFix ? colors.onAccent : color}
      >
        {satelliteId}
      </SvgText>
    </G>
  );
}

export function SkyPlot({ satellites }: { satellites: Satellite[] }) {
  const { t } = useTranslation();
  // Reversed, so that a satellite used in the fix is drawn over one that is not.
  const plottedSatellites = satellites.filter(hasSkyPosition).reverse();
  return (
    <DialFrame size={SIZE} minSize={320}>
      <View
        accessible
        role="img"
        aria-label={t('satellites.sky.plot', { count: plottedSatellites.length })}
      >
        <Svg width={SIZE} height={SIZE}>
          <SkyGrid />
          {plottedSatellites.map(satellite => (
            <SatelliteMark key={satellite.key} satellite={satellite} />
          ))}
        </Svg>
      </View>
    </DialFrame>
  );
}
