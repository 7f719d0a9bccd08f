import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { LocationBanner } from '../../../core/location/LocationBanner';
import { LocationGuard } from '../../../core/location/LocationGuard';
import { useLocationUpdates } from '../../../core/location/useLocation';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useNow } from '../../../core/runtime/useNow';
import { Banner } from '../../../shared/components/Banner';
import { Screen } from '../../../shared/components/Screen';
import { BarometricAltitudeCard } from '../components/BarometricAltitudeCard';
import { GpsAltitudeCard } from '../components/GpsAltitudeCard';
import { PressureCard } from '../components/PressureCard';
import { SatelliteCountChip } from '../components/SatelliteCountChip';
import { useBarometer } from '../hooks/useBarometer';
import { getAltimeterStore } from '../store';

const SENSOR_INTERVAL_MILLIS = 1000;
const CLOCK_INTERVAL_MILLIS = 10_000;

export function AltimeterScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { deviceInfo, permissions } = runtime.services;
  useLocationUpdates();
  const [pressureHpa, setPressureHpa] = useState<number | null>(null);
  const hasBarometer = useBarometer(SENSOR_INTERVAL_MILLIS, setPressureHpa) !== 'unavailable';
  const calibration = useStore(getAltimeterStore(runtime), state => state.calibration);
  const nowMillis = useNow(CLOCK_INTERVAL_MILLIS);
  const title = t('altimeter.name');

  if (hasBarometer) {
    return (
      <Screen title={title} headerTrailing={<SatelliteCountChip />}>
        <LocationBanner />
        <GpsAltitudeCard />
        <BarometricAltitudeCard
          pressureHpa={pressureHpa}
          calibration={calibration}
          nowMillis={nowMillis}
        />
        <PressureCard pressureHpa={pressureHpa} nowMillis={nowMillis} />
      </Screen>
    );
  }
  return (
    <LocationGuard title={title} explanation={t('altimeter.locationExplanation')}>
      <Screen title={title} headerTrailing={<SatelliteCountChip />}>
        <LocationBanner />
        <GpsAltitudeCard />
        {/* iPhones have a barometer, which stays silent without the Motion & Fitness permission. */}
        {deviceInfo.platform === 'ios' && (
          <Banner
            tone="neutral"
            icon="gauge"
            title={t('altimeter.motionAccess.title')}
            message={t('altimeter.motionAccess.message')}
            onPress={() => permissions.openAppSettings()}
          />
        )}
      </Screen>
    </LocationGuard>
  );
}
