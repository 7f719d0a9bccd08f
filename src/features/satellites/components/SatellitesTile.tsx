import { useTranslation } from 'react-i18next';
import { Circle, Ellipse, Rect } from 'react-native-svg';

import { useLocation } from '../../../core/location/useLocation';
import { useSetting } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { useSky } from '../../../core/sensors/useSky';
import { TileContent } from '../../../shared/components/TileContent';
import { colors } from '../../../shared/constants/theme';
import { clamp } from '../../../shared/utils/clamp';
import { selectLiveFix } from '../../../store/locationStore';

const BAR_COUNT = 6;
const BASELINE = 40;
const HEIGHT_PER_DB_HZ = 0.72;

/** The fix's accuracy, for when there is no satellite data to show. */
function AccuracyTile() {
  const { formatAccuracy } = useFormatter();
  const accuracy = useLocation(state => formatAccuracy(selectLiveFix(state)?.accuracyM ?? null));
  return (
    <TileContent {...accuracy}>
      <Circle
        cx={22}
        cy={22}
        r={11}
        fill={colors.surfaceRaised}
        stroke={colors.textMuted}
        strokeWidth={1.5}
      />
      <Ellipse
        cx={22}
        cy={22}
        rx={22}
        ry={9}
        transform="rotate(-35 22 22)"
        fill="none"
        stroke={colors.tintSky}
        strokeWidth={1.5}
      />
      <Circle
        cx={38.5}
        cy={9}
        r={4}
        fill={colors.tintSky}
        stroke={colors.surface}
        strokeWidth={1.5}
      />
    </TileContent>
  );
}

export function SatellitesTile() {
  const { t } = useTranslation();
  // Satellite status keeps the receiver on, which the balanced battery mode avoids.
  const sky = useSky(useSetting('batteryMode') === 'high');
  if (sky === null) {
    return <AccuracyTile />;
  }
  const { satellites, usedCount } = sky;
  const stride = Math.ceil(satellites.length / BAR_COUNT);
  const sampledSatellites = satellites.filter((_, index) => index % stride === 0);
  return (
    <TileContent
      value={String(usedCount)}
      unit={t('satellites.tileTotal', { total: satellites.length })}
    >
      {sampledSatellites.map(({ key, cn0DbHz, isUsedInFix }, index) => {
        const height = clamp(cn0DbHz * HEIGHT_PER_DB_HZ, 3, BASELINE - 2);
        return (
          <Rect
            key={key}
            x={1 + index * 7}
            y={BASELINE - height}
            width={5}
            height={height}
            rx={1.5}
            fill={isUsedInFix ? colors.tintSky : colors.borderStrong}
          />
        );
      })}
    </TileContent>
  );
}
