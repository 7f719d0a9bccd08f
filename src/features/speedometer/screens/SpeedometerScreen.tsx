import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AccuracyChip } from '../../../core/location/AccuracyChip';
import { LocationBanner } from '../../../core/location/LocationBanner';
import { LocationGuard } from '../../../core/location/LocationGuard';
import { useCanLocate } from '../../../core/location/useCanLocate';
import { useRuntime, useSetting } from '../../../core/runtime/RuntimeContext';
import { useActiveEffect } from '../../../core/runtime/useActiveEffect';
import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { Screen } from '../../../shared/components/Screen';
import { Touchable } from '../../../shared/components/Touchable';
import { sizes, spacing } from '../../../shared/constants/theme';
import type { ScreenProps } from '../../../shared/types/navigation';
import { ActiveTripCard } from '../components/ActiveTripCard';
import { LimitCard } from '../components/LimitCard';
import { LimitSheet } from '../components/LimitSheet';
import { OverLimitBackground } from '../components/OverLimitBackground';
import { OverLimitChip } from '../components/OverLimitChip';
import { getPalette } from '../components/palette';
import { SpeedGauge } from '../components/SpeedGauge';
import { StatisticsCard } from '../components/StatisticsCard';
import { TripsLinkCard } from '../components/TripsLinkCard';
import { useTrips } from '../hooks/useTrips';
import { getSpeedometer } from '../SpeedometerController';
import { getMeterStore, getSessionStore } from '../store';
import { convertLimitToDisplay } from '../utils/speedLimit';

function SoundSwitch() {
  const { t } = useTranslation();
  const { speedSettings } = useRuntime().stores;
  const soundOn = useStore(speedSettings, settings => settings.soundOn);
  return (
    <Touchable
      role="switch"
      aria-label={t('speedometer.sound.label')}
      aria-checked={soundOn}
      onPress={() => speedSettings.update({ soundOn: !soundOn })}
      style={styles.soundSwitch}
    >
      <Icon name={soundOn ? 'volume-high' : 'volume-off'} size={24} />
    </Touchable>
  );
}

export function SpeedometerScreen({ navigation }: ScreenProps<'Speedometer'>) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const speedometer = getSpeedometer(runtime);
  useActiveEffect(useCallback(() => speedometer.attachScreen(), [speedometer]));

  const [isEditingLimit, setIsEditingLimit] = useState(false);
  const { trips } = useTrips();
  const canLocate = useCanLocate();
  const isRecording = useStore(getMeterStore(runtime), state => state.trip !== null);
  const isAlertActive = useStore(getSessionStore(runtime), state => state.overSpeed.isActive);
  const limitMs = useStore(runtime.stores.speedSettings, settings => settings.limitMs);
  const limit = convertLimitToDisplay(limitMs, useSetting('units'));
  const isOverLimit = isAlertActive && limit !== null;
  const palette = getPalette(isOverLimit);
  const editLimit = (): void => setIsEditingLimit(true);
  const openTrips = (): void => navigation.navigate('Trips');

  const headerTrailing = (
    <View style={styles.headerTrailing}>
      {isOverLimit ? <OverLimitChip limit={limit} /> : <AccuracyChip />}
      <SoundSwitch />
    </View>
  );
  const footer = isRecording ? (
    <Button
      variant={isOverLimit ? 'overLimit' : 'danger'}
      icon="stop"
      label={t('speedometer.trip.stop')}
      onPress={() => speedometer.stopTrip()}
    />
  ) : (
    <Button
      variant={isOverLimit ? 'overLimit' : 'primary'}
      icon="play"
      label={t('speedometer.trip.start')}
      isDisabled={!canLocate}
      onPress={() => speedometer.startTrip()}
    />
  );
  const screen = (
    <Screen
      title={t('speedometer.name')}
      headerTrailing={headerTrailing}
      background={<OverLimitBackground isVisible={isOverLimit} />}
      footer={footer}
    >
      {!isOverLimit && <LocationBanner />}
      <SpeedGauge limit={limit} palette={palette} onPressSign={editLimit} />
      <View style={styles.cards}>
        <StatisticsCard palette={palette} />
        {isRecording ? (
          <ActiveTripCard limit={limit} palette={palette} onPress={openTrips} />
        ) : (
          <TripsLinkCard tripCount={trips.length} palette={palette} onPress={openTrips} />
        )}
        <LimitCard palette={palette} onEdit={editLimit} />
      </View>
      {isEditingLimit && <LimitSheet limit={limit} onClose={() => setIsEditingLimit(false)} />}
    </Screen>
  );

  // Trips stay reachable without location, so the banner then replaces the guard.
  return canLocate || isRecording || trips.length > 0 ? (
    screen
  ) : (
    <LocationGuard title={t('speedometer.name')} explanation={t('speedometer.locationExplanation')}>
      {screen}
    </LocationGuard>
  );
}

const styles = StyleSheet.create({
  headerTrailing: { flexDirection: 'row', alignItems: 'center' },
  soundSwitch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cards: { gap: spacing.sm },
});
