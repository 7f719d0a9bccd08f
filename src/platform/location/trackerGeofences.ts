import BackgroundGeolocation, {
  type Geofence as NativeGeofence,
} from 'react-native-background-geolocation';

import type { Geofence } from '../../shared/services/location';

function isSameGeofence(registered: NativeGeofence, geofence: Geofence): boolean {
  return (
    registered.identifier === geofence.id &&
    registered.latitude === geofence.lat &&
    registered.longitude === geofence.lon &&
    // Android stores the radius as a 32-bit float.
    Math.abs(registered.radius - geofence.radiusM) < 1
  );
}

/** Leaves unchanged geofences registered, because adding one again can repeat its entry event. */
export async function reconcileGeofences(geofences: Geofence[]): Promise<void> {
  const registeredGeofences = await BackgroundGeolocation.getGeofences();
  const obsoleteIds = registeredGeofences
    .filter(registered => !geofences.some(geofence => isSameGeofence(registered, geofence)))
    .map(registered => registered.identifier);
  const missingGeofences = geofences.filter(
    geofence => !registeredGeofences.some(registered => isSameGeofence(registered, geofence)),
  );

  // An empty list would remove every geofence.
  if (obsoleteIds.length > 0) {
    await BackgroundGeolocation.removeGeofences(obsoleteIds);
  }
  if (missingGeofences.length > 0) {
    await BackgroundGeolocation.addGeofences(
      missingGeofences.map(({ id, lat, lon, radiusM }) => ({
        identifier: id,
        latitude: lat,
        longitude: lon,
        radius: radiusM,
        notifyOnEntry: true,
        notifyOnExit: false,
      })),
    );
  }
}
