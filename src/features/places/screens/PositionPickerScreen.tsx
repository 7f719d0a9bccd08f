import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { createNamedPosition } from '../../../core/geocoding/createNamedPosition';
import { useReverseGeocode } from '../../../core/geocoding/useReverseGeocode';
import { AccuracyChip } from '../../../core/location/AccuracyChip';
import { useLocation, useLocationUpdates } from '../../../core/location/useLocation';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { Button } from '../../../shared/components/Button';
import { HEADER_CHIP_STYLE } from '../../../shared/components/Chip';
import { InlineState } from '../../../shared/components/InlineState';
import { Screen } from '../../../shared/components/Screen';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { spacing } from '../../../shared/constants/theme';
import type { LatLon, NamedPosition } from '../../../shared/types/geo';
import type { ScreenProps } from '../../../shared/types/navigation';
import { parseCoordinates } from '../../../shared/utils/coordinates/parseCoordinates';
import { selectLiveFix } from '../../../store/locationStore';
import { convertPlaceToPosition, type Place } from '../../../store/placesStore';
import { PickerCoordinates } from '../components/PickerCoordinates';
import { PickerMap } from '../components/PickerMap';
import { PlaceList } from '../components/PlaceList';

const SOURCES = ['map', 'places', 'coordinates'] as const;

export function PositionPickerScreen({ navigation, route }: ScreenProps<'PositionPicker'>) {
  const { t } = useTranslation();
  const { stores } = useRuntime();
  const { returnRoute, initialSource = 'map', initialPosition = null } = route.params;
  const places = useStore(stores.places, state => state.items);
  const hasLiveFix = useLocation(state => selectLiveFix(state) !== null);
  const [source, setSource] = useState(initialSource);
  const [pin, setPin] = useState<LatLon | null>(initialPosition);
  const [text, setText] = useState('');
  const [hasTextError, setHasTextError] = useState(false);
  const { address } = useReverseGeocode(pin);
  const typedPosition = parseCoordinates(text);
  useLocationUpdates();

  const returnPosition = useCallback(
    (pickedPosition: NamedPosition) =>
      navigation.popTo(returnRoute, { pickedPosition }, { merge: true }),
    [navigation, returnRoute],
  );
  const returnPlace = useCallback(
    (place: Place) => returnPosition(convertPlaceToPosition(place)),
    [returnPosition],
  );

  function returnCurrentPosition(): void {
    const fix = selectLiveFix(stores.location.getState());
    if (fix) {
      returnPosition(createNamedPosition(fix));
    }
  }

  function returnChosenPosition(): void {
    if (source === 'map' && pin) {
      returnPosition(createNamedPosition(pin, address));
    } else if (typedPosition) {
      returnPosition(createNamedPosition(typedPosition));
    } else {
      setHasTextError(true);
    }
  }

  const footer = (
    <>
      {source !== 'places' && (
        <Button
          icon="check"
          label={t('places.picker.confirm')}
          isDisabled={source === 'map' && pin === null}
          onPress={returnChosenPosition}
        />
      )}
      {source !== 'coordinates' && (
        <Button
          variant="secondary"
          icon="crosshairs-gps"
          label={t('places.picker.current')}
          isDisabled={!hasLiveFix}
          onPress={returnCurrentPosition}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('places.picker.title')}
      headerTrailing={<AccuracyChip style={HEADER_CHIP_STYLE} />}
      isScrollable={false}
      footer={footer}
    >
      <View style={styles.sources}>
        <SegmentedControl
          label={t('places.picker.source')}
          options={SOURCES.map(value => ({ value, label: t(`places.picker.${value}`) }))}
          value={source}
          onChange={value => setSource(value)}
        />
      </View>
      {source === 'map' && (
        <PickerMap
          pin={pin}
          subtitle={address && `${address.title} · ${address.attribution}`}
          onChange={setPin}
        />
      )}
      {source === 'places' && places.length > 0 && (
        <PlaceList places={places} onSelect={returnPlace} />
      )}
      {source === 'places' && places.length === 0 && (
        <InlineState
          icon="star-outline"
          title={t('places.empty.title')}
          message={t('places.picker.noPlacesMessage')}
        />
      )}
      {source === 'coordinates' && (
        <PickerCoordinates
          text={text}
          position={typedPosition}
          hasError={hasTextError && typedPosition === null}
          onChangeText={setText}
          onSubmit={returnChosenPosition}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sources: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
