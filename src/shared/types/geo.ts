export type LatLon = { lat: number; lon: number };

/** One position measurement, in SI units. Altitude is above mean sea level; unknown values are null. */
export type Fix = LatLon & {
  timestampMillis: number;
  accuracyM: number;
  altitudeM: number | null;
  altitudeAccuracyM: number | null;
  speedMs: number | null;
  headingDeg: number | null;
};

/** A position that the user chose, with whatever is known about it. */
export type NamedPosition = LatLon & {
  name: string | null;
  address: string | null;
  altitudeM: number | null;
};
