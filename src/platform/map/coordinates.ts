import type { Camera, LatLng } from 'react-native-maps';

import type { MapCamera } from '../../shared/services/map';
import type { LatLon } from '../../shared/types/geo';

export function toLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toLatLon({ latitude, longitude }: LatLng): LatLon {
  return { lat: latitude, lon: longitude };
}

export function toGoogleCamera({ center, zoom }: MapCamera): Camera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}
