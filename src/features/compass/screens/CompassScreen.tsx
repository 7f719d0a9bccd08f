import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { LocationBanner } from '../../../core/location/LocationBanner';
import { useCanLocate } from '../../../core/location/useCanLocate';
import { useLocation, useLocationUpdates } from '../../../core/location/useLocation';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { computeDisplayedTurnDeg } from '../../../core/sensors/turn';
import { useAlignmentTick } from '../../../core/sensors/useAlignmentTick';
import { Banner } from '../../../shared/components/Banner';
import { Chip, HEADER_CHIP_STYLE } from '../../../shared/components/Chip';
import { DialHeadline } from '../../../shared/components/DialHeadline';
import { FullState } from '../../../shared/components/FullState';
import { Screen } from '../../../shared/components/Screen';
import { colors } from '../../../shared/constants/theme';
import type { ScreenProps } from '../../../shared/types/navigation';
import { describeDirection } from '../../../shared/utils/describe';
import { formatBearing } from '../../../shared/utils/formatter';
import { selectLiveFix } from '../../../store/locationStore';
import { CompassDial } from '../components/CompassDial';
import { NorthSelector } from '../components/NorthSelector';
import { TargetCard } from '../components/TargetCard';
import { useCompass } from '../hooks/useCompass';
import { ALIGNED_DEG, computeGuidance } from '../utils/guidance';

const SENSOR_INTERVAL_MILLIS = 16;
const ALIGNMENT_THRESHOLDS = { alignedDeg: ALIGNED_DEG, rearmDeg: 8 };

const ACCURACY_CHIPS = {
  high: { tone: 'success', icon: 'check' },
  medium: { tone: 'neutral', icon: 'approximately-equal' },
  low: { tone: 'warning', icon: 'alert' },
} as const;

export function CompassScreen({ navigation, route }: ScreenProps<'Compass'>) {
  const { t } = useTranslation();
  const { compassTarget } = useRuntime().stores;
  const pickedPosition = route.params?.pickedPosition;
  useEffect(() => {
    if (pickedPosition) {
      navigation.setParams({ pickedPosition: undefined });
      compassTarget.update({ target: pickedPosition });
    }
  }, [compassTarget, navigation, pickedPosition]);

  useLocationUpdates();
  const compass = useCompass(SENSOR_INTERVAL_MILLIS);
  const { accuracy, headingDeg, declinationDeg, correctionDeg } = compass;
  const target = useStore(compassTarget, state => state.target);
  const canLocate = useCanLocate();
  const northDeg = compass.northRef === 'true' ? 0 : (declinationDeg ?? 0);
  const guidance = useLocation(state => {
    const fix = selectLiveFix(state);
    return fix && target && computeGuidance(fix, target, northDeg);
  });
  const bearingDeg = guidance?.bearingDeg ?? null;
  const turnDeg =
    headingDeg === null || bearingDeg === null
      ? null
      : computeDisplayedTurnDeg(headingDeg, bearingDeg);
  const isAligned = turnDeg !== null && Math.abs(turnDeg) <= ALIGNED_DEG;
  useAlignmentTick(turnDeg, ALIGNMENT_THRESHOLDS);

  const locationBanner = (target !== null || !canLocate) && <LocationBanner />;
  const targetCard = <TargetCard target={target} guidance={guidance} turnDeg={turnDeg} />;
  const northSelector = (
    <NorthSelector
      northRef={compass.northRef}
      declinationDeg={declinationDeg}
      magneticDeg={compass.magneticDeg}
    />
  );

  if (compass.status === 'unavailable') {
    return (
      <Screen title={t('compass.name')}>
        {target && locationBanner}
        <FullState
          icon="compass-off-outline"
          color={colors.warning}
          title={t('compass.missing.title')}
          message={t('compass.missing.message')}
        />
        {targetCard}
        {target && northSelector}
      </Screen>
    );
  }

  const accuracyChip = accuracy && (
    <Chip
      {...ACCURACY_CHIPS[accuracy]}
      label={t(`compass.accuracy.${accuracy}`)}
      style={HEADER_CHIP_STYLE}
    />
  );
  return (
    <Screen title={t('compass.name')} headerTrailing={accuracyChip}>
      {accuracy === 'low' && (
        <Banner
          tone="warning"
          icon="infinity"
          title={t('compass.calibration.title')}
          message={t('compass.calibration.message')}
        />
      )}
      {locationBanner}
      <DialHeadline
        value={formatBearing(headingDeg)}
        caption={headingDeg === null ? null : describeDirection(headingDeg)}
      />
      <CompassDial
        magneticDialDeg={compass.dialDeg}
        correctionDeg={correctionDeg}
        hasHeading={headingDeg !== null}
        bearingDeg={bearingDeg}
        pointerColor={isAligned ? colors.success : colors.accent}
      />
      {targetCard}
      {northSelector}
    </Screen>
  );
}
