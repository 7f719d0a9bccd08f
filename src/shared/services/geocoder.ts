import type { LatLon } from '../types/geo';

export type GeocodeResult = LatLon & { name: string; address: string };

export type GeocodeResponse = {
  results: GeocodeResult[];
  /** `town` when no street-level source answered. */
  precision: 'address' | 'town';
  /** True when a configured source failed, so a retry may give a better answer. */
  isDegraded: boolean;
  attribution: string;
};

export type ReverseGeocodeResponse = GeocodeResponse & { countryCode: string | null };

export type GeocodeOptions = {
  signal?: AbortSignal;
  /** Ranks nearby results first. */
  bias?: LatLon;
  countryCode?: string | null;
};

/** Both methods reject with an `ApiError`. */
export interface Geocoder {
  search(text: string, options?: GeocodeOptions): Promise<GeocodeResponse>;
  reverse(lat: number, lon: number, options?: GeocodeOptions): Promise<ReverseGeocodeResponse>;
}
