import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';
import { shallow } from 'zustand/shallow';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { useSensor } from '../../../core/sensors/useSensor';
import { TileContent } from '../../../shared/components/TileContent';
import { colors } from '../../../shared/constants/theme';
import type { Vector3 } from '../../../shared/services/sensors';
import { clamp } from '../../../shared/utils/clamp';
import { buildArcPath } from '../../../shared/utils/dialGeometry';
import { AXES } from './sensorAppearance';

const SENSOR_INTERVAL_MILLIS = 500;
const CENTER = { x: 22, y: 24 };
const HALF_SWEEP_DEG = 135;
const FULL_SCALE_MS2 = 12;

/** The axes in whole m/s², for the rings, and the magnitude to 0.1 m/s². */
type RoundedAcceleration = Vector3 & { magnitude: number };

function roundAcceleration({ x, y, z }: Vector3): RoundedAcceleration {
  // Adding 0 turns a rounded -0 into 0.
  const roundAxis = (value: number): number => Math.round(value) + 0;
  const magnitude = Math.round(Math.hypot(x, y, z) * 10) / 10;
  return { x: roundAxis(x), y: roundAxis(y), z: roundAxis(z), magnitude };
}

export function SensorsTile() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [acceleration, setAcceleration] = useState<RoundedAcceleration | null>(null);
  const status = useSensor('accelerometer', SENSOR_INTERVAL_MILLIS, reading => {
    const rounded = roundAcceleration(reading);
    if (!shallow(rounded, acceleration)) {
      setAcceleration(rounded);
    }
  });
  const quantity =
    status === 'unavailable'
      ? { value: t('sensors.missingTile') }
      : {
          value: formatNumber(acceleration?.magnitude ?? null, 1),
          unit: t('sensors.accelerometer.unit'),
        };
  return (
    <TileContent {...quantity}>
      {AXES.map(({ name, color }, index) => {
        const radius = 20 - index * 6;
        const angleDeg =
          clamp((acceleration?.[name] ?? 0) / FULL_SCALE_MS2, -1, 1) * HALF_SWEEP_DEG;
        return (
          <G key={name} fill="none" strokeWidth={3.5} strokeLinecap="round">
            <Path
              d={buildArcPath(CENTER, radius, -HALF_SWEEP_DEG, HALF_SWEEP_DEG)}
              stroke={colors.border}
            />
            {acceleration && (
              <Path d={buildArcPath(CENTER, radius, -0.5, angleDeg)} stroke={color} />
            )}
          </G>
        );
      })}
    </TileContent>
  );
}
