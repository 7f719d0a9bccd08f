import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';

import { TileContent } from '../../../shared/components/TileContent';
import { colors } from '../../../shared/constants/theme';
import { describeDirection } from '../../../shared/utils/describe';
import { buildTicksPath, listSteps } from '../../../shared/utils/dialGeometry';
import { formatBearing } from '../../../shared/utils/formatter';
import { useCompass } from '../hooks/useCompass';

const SENSOR_INTERVAL_MILLIS = 500;
const CENTER = { x: 22, y: 22 };
const MINOR_TICKS = buildTicksPath(CENTER, 21, 2.5, listSteps(0, 345, 15));
const MAJOR_TICKS = buildTicksPath(CENTER, 21, 5, listSteps(0, 270, 90));

export function CompassTile() {
  const { t } = useTranslation();
  const { status, headingDeg } = useCompass(SENSOR_INTERVAL_MILLIS);
  const hasHeading = headingDeg !== null;
  return (
    <TileContent
      value={status === 'unavailable' ? t('compass.missing.tile') : formatBearing(headingDeg)}
      unit={hasHeading ? describeDirection(headingDeg) : undefined}
    >
      <G transform={`rotate(${-(headingDeg ?? 0)} ${CENTER.x} ${CENTER.y})`}>
        <Path d={MINOR_TICKS} stroke={colors.tick} strokeWidth={1.3} strokeLinecap="round" />
        <Path
          d={MAJOR_TICKS}
          stroke={colors.textSecondary}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        <Path d="M22 8L27 22H17Z" fill={hasHeading ? colors.danger : colors.tick} />
        <Path d="M22 36L27 22H17Z" fill={hasHeading ? colors.text : colors.borderStrong} />
      </G>
    </TileContent>
  );
}
