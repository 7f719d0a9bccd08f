import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { TileContent } from '../../../shared/components/TileContent';
import { colors } from '../../../shared/constants/theme';
import { MISSING_VALUE } from '../../../shared/utils/formatter';
import { type TiltReading, useTilt } from '../hooks/useTilt';
import { isEdgePose, LEVEL_TOLERANCE_DEG } from '../utils/tilt';

const SENSOR_INTERVAL_MILLIS = 500;
const CENTER = 22;
const RADIUS_PER_DEG = 3.5;
const MAX_TRAVEL_DEG = 4;

function Bubble({ reading }: { reading: TiltReading }) {
  const scale = RADIUS_PER_DEG / Math.max(1, reading.slopeDeg / MAX_TRAVEL_DEG);
  return (
    <Circle
      cx={CENTER + reading.xDeg * scale}
      cy={isEdgePose(reading.pose) ? CENTER : CENTER - reading.yDeg * scale}
      r={5.5}
      fill={reading.slopeDeg <= LEVEL_TOLERANCE_DEG ? colors.success : colors.tintMeasure}
    />
  );
}

export function LevelTile() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { status, reading } = useTilt(SENSOR_INTERVAL_MILLIS);
  const placeholder = status === 'unavailable' ? t('level.missing.tile') : MISSING_VALUE;
  return (
    <TileContent value={reading ? `${formatNumber(reading.slopeDeg, 1)}°` : placeholder}>
      <Circle cx={CENTER} cy={CENTER} r={20} fill="none" stroke={colors.tick} strokeWidth={1.3} />
      <Path d="M22 2V42M2 22H42" stroke={colors.tick} />
      <Circle
        cx={CENTER}
        cy={CENTER}
        r={8}
        fill="none"
        stroke={colors.textMuted}
        strokeWidth={1.3}
      />
      {reading && <Bubble reading={reading} />}
    </TileContent>
  );
}
