import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useStore } from 'zustand';

import { useLocation } from '../../../core/location/useLocation';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { TileContent } from '../../../shared/components/TileContent';
import { colors } from '../../../shared/constants/theme';
import { selectLiveFix } from '../../../store/locationStore';
import { useBarometer } from '../hooks/useBarometer';
import { getAltimeterStore } from '../store';

const SENSOR_INTERVAL_MILLIS = 5000;
const RIDGE_PATH = 'M2 36L12 19L18 27L28 9L42 36';

function PressureRecorder(): null {
  useBarometer(SENSOR_INTERVAL_MILLIS);
  return null;
}

export function AltimeterTile() {
  const gradientId = useId();
  const { formatQuantity } = useFormatter();
  const altitude = useLocation(state =>
    formatQuantity('length', selectLiveFix(state)?.altitudeM ?? null),
  );
  // The barometer raises a permission prompt on iOS, so Home only continues a history that the tool began.
  const hasHistory = useStore(getAltimeterStore(useRuntime()), state => state.samples.length > 0);
  return (
    <>
      {hasHistory && <PressureRecorder />}
      <TileContent {...altitude}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.tintOutdoor} stopOpacity={0.4} />
            <Stop offset={1} stopColor={colors.tintOutdoor} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={`${RIDGE_PATH}V41H2Z`} fill={`url(#${gradientId})`} />
        <Path
          d={RIDGE_PATH}
          fill="none"
          stroke={colors.tintOutdoor}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={28} cy={9} r={3} fill={colors.text} />
      </TileContent>
    </>
  );
}
