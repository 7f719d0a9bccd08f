import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { createNamedPosition } from '../../../core/geocoding/createNamedPosition';
import { useCurrentAddress } from '../../../core/geocoding/useCurrentAddress';
import { LocationBanner } from '../../../core/location/LocationBanner';
import { useLocation, useLocationUpdates } from '../../../core/location/useLocation';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { ActionSheet, type SheetAction } from '../../../shared/components/ActionSheet';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { Screen } from '../../../shared/components/Screen';
import type { ScreenProps } from '../../../shared/types/navigation';
import { selectLiveFix } from '../../../store/locationStore';
import type { Place } from '../../../store/placesStore';
import { EmptyPlaces } from '../components/EmptyPlaces';
import { PlaceList } from '../components/PlaceList';
import { PlaceSheet } from '../components/PlaceSheet';

export function PlacesScreen({ navigation }: ScreenProps<'Places'>) {
  const { t } = useTranslation();
  const { stores } = useRuntime();
  const places = useStore(stores.places, state => state.items);
  const hasLiveFix = useLocation(state => selectLiveFix(state) !== null);
  const { address } = useCurrentAddress();
  const [selectedPlace, setSelectedPlace] = useState<Place | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const isEmpty = places.length === 0;
  useLocationUpdates();

  function tagCurrentPosition(): void {
    const fix = selectLiveFix(stores.location.getState());
    if (fix) {
      navigation.navigate('PlaceForm', { pickedPosition: createNamedPosition(fix, address) });
    }
  }

  function openPicker(initialSource: 'map' | 'coordinates'): void {
    navigation.navigate('PositionPicker', { returnRoute: 'PlaceForm', initialSource });
  }

  const openAddressFinder = (): void => navigation.navigate('AddressFinder');
  const tagAction: SheetAction = {
    icon: 'crosshairs-gps',
    label: t('places.source.current'),
    detail: address?.title,
    onPress: tagCurrentPosition,
  };
  const addActions: SheetAction[] = [
    ...(hasLiveFix ? [tagAction] : []),
    {
      icon: 'map-outline',
      label: t('places.source.map'),
      detail: t('places.source.mapDetail'),
      onPress: () => openPicker('map'),
    },
    {
      icon: 'keyboard-outline',
      label: t('places.source.coordinates'),
      detail: t('places.source.coordinatesDetail'),
      onPress: () => openPicker('coordinates'),
    },
    {
      icon: 'magnify',
      label: t('places.source.address'),
      detail: t('places.source.addressDetail'),
      onPress: openAddressFinder,
    },
  ];

  const emptyFooter = (
    <>
      {hasLiveFix ? (
        <Button icon="map-marker-plus" label={t('places.empty.tag')} onPress={tagCurrentPosition} />
      ) : (
        <Button
          icon="map-outline"
          label={t('places.source.map')}
          onPress={() => openPicker('map')}
        />
      )}
      <Button
        variant="secondary"
        icon="magnify"
        label={t('places.source.address')}
        onPress={openAddressFinder}
      />
    </>
  );

  return (
    <>
      <Screen
        title={t('places.title')}
        headerTrailing={
          <IconButton icon="plus" label={t('places.add')} onPress={() => setIsAdding(true)} />
        }
        isScrollable={isEmpty}
        footer={isEmpty && emptyFooter}
      >
        {isEmpty ? (
          <EmptyPlaces address={address} />
        ) : (
          <PlaceList places={places} onSelect={setSelectedPlace} banner={<LocationBanner />} />
        )}
      </Screen>
      {selectedPlace && <PlaceSheet place={selectedPlace} onClose={() => setSelectedPlace(null)} />}
      {isAdding && (
        <ActionSheet
          title={t('places.add')}
          actions={addActions}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
