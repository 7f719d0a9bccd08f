// The contract with both watch apps. snapshot.example.json is its example, and snapshot.test.ts holds the Kotlin and
// Swift declarations to it. The phone formats all text, so the watches contain no units or locale rules.

/** Increment this, here and in both watch apps, for any change except a new field. */
export const SNAPSHOT_VERSION = 1;

export type Reading = {
  timestampMillis: number;
  /** The age from which the watch dims the value. */
  staleAfterMillis: number;
  value: string;
  unit: string;
};

/** A `gaugeFraction` is a position on the gauge's arc, from 0 to 1. */
export type SpeedReading = Reading & {
  gaugeFraction: number;
  limit: { value: string; gaugeFraction: number; isExceeded: boolean } | null;
};

export type HeadingReading = Reading & { detail: string; headingDeg: number };

export type AltitudeReading = Reading & { detail: string };

/** `value` and `unit` are the accuracy. */
export type PositionReading = Reading & { coordinates: [string, string] };

export const WEATHER_ICONS = [
  'clear',
  'clearNight',
  'partlyCloudy',
  'partlyCloudyNight',
  'cloudy',
  'fog',
  'rain',
  'snow',
  'thunderstorm',
] as const;

export type WeatherIcon = (typeof WEATHER_ICONS)[number];

export type WeatherReading = Reading & { detail: string; icon: WeatherIcon };

export type Snapshot = {
  version: typeof SNAPSHOT_VERSION;
  speed: SpeedReading | null;
  heading: HeadingReading | null;
  altitude: AltitudeReading | null;
  position: PositionReading | null;
  weather: WeatherReading | null;
};
