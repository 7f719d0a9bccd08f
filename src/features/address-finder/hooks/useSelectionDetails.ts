import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useReverseGeocode } from '../../../core/geocoding/useReverseGeocode';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import type { NamedPosition } from '../../../shared/types/geo';
import { getPlaceAddress, type Place } from '../../../store/placesStore';
import type { Destination } from '../store';

type SelectionDetails = {
  title: string;
  subtitle: string | null;
  attribution: string | null;
  /** What the actions save, share and navigate to. Its address is a street address or null. */
  position: NamedPosition;
  /** The place that is already saved at exactly this position. */
  place: Place | undefined;
};

export function useSelectionDetails({
  kind,
  lat,
  lon,
  name,
  address,
}: Destination): SelectionDetails {
  const { t } = useTranslation();
  const place = useStore(useRuntime().stores.places, state =>
    state.items.find(item => item.lat === lat && item.lon === lon),
  );
  const lookup = useReverseGeocode(kind === 'point' && !place ? { lat, lon } : null);

  if (place) {
    const position = { lat, lon, name: place.name, address: place.address, altitudeM: place.alt };
    return {
      title: place.name,
      subtitle: getPlaceAddress(place),
      attribution: null,
      position,
      place,
    };
  }
  if (lookup.status === 'found') {
    const { title, subtitle, streetAddress, attribution } = lookup.address;
    return {
      title,
      subtitle,
      attribution,
      position: { lat, lon, name: title, address: streetAddress, altitudeM: null },
      place,
    };
  }
  const streetAddress = kind === 'address' ? [name, address].filter(Boolean).join(', ') : null;
  return {
    title: name ?? t('addressFinder.selection.droppedPin'),
    subtitle:
      lookup.status === 'idle' ? address : t(`addressFinder.selection.lookup.${lookup.status}`),
    attribution: null,
    position: { lat, lon, name, address: streetAddress, altitudeM: null },
    place,
  };
}
