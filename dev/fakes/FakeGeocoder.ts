import { ApiError, type ApiErrorKind } from '../../src/shared/api/apiError';
import type {
  GeocodeOptions,
  Geocoder,
  GeocodeResponse,
  GeocodeResult,
  ReverseGeocodeResponse,
} from '../../src/shared/services/geocoder';
import { computeDistanceM } from '../../src/shared/utils/geodesy';
import { createQueryMatcher } from '../../src/shared/utils/text';

const MAX_ADDRESS_DISTANCE_M = 1000;

/** © OpenStreetMap contributors, ODbL. */
export const FAKE_ADDRESSES: GeocodeResult[] = [
  {
    name: 'Helsinki Central Station',
    address: 'Kaivokatu 1, 00100 Helsinki',
    lat: 60.17162,
    lon: 24.94059,
  },
  {
    name: 'Helsinki Cathedral',
    address: 'Unioninkatu 29, 00170 Helsinki',
    lat: 60.17042,
    lon: 24.95217,
  },
  {
    name: 'Helsinki Central Library Oodi',
    address: 'Töölönlahdenkatu 4, 00100 Helsinki',
    lat: 60.17394,
    lon: 24.93804,
  },
  { name: 'Ateneum', address: 'Kaivokatu 2, 00100 Helsinki', lat: 60.17002, lon: 24.94407 },
  { name: 'Kiasma', address: 'Mannerheiminaukio 2, 00100 Helsinki', lat: 60.17204, lon: 24.93674 },
  { name: 'Mikonkatu 8', address: '00100 Helsinki, Finland', lat: 60.16952, lon: 24.94545 },
];

const FAKE_TOWNS: GeocodeResult[] = [
  { name: 'Helsinki', address: 'Uusimaa, Finland', lat: 60.16952, lon: 24.93545 },
  { name: 'Helsingborg', address: 'Skåne, Sweden', lat: 56.04673, lon: 12.69437 },
];

type Behavior = {
  delayMillis: number;
  errorKind: ApiErrorKind | null;
  precision: GeocodeResponse['precision'];
  isDegraded: boolean;
};

/** Answers from a fixed list. It ignores the abort signal, like a reply that is already on its way. */
export class FakeGeocoder implements Geocoder {
  readonly behavior: Behavior;
  readonly searches: ({ text: string } & GeocodeOptions)[] = [];
  readonly lookups: { lat: number; lon: number }[] = [];

  constructor(behavior: Partial<Behavior> = {}) {
    this.behavior = {
      delayMillis: 0,
      errorKind: null,
      precision: 'address',
      isDegraded: false,
      ...behavior,
    };
  }

  search(text: string, options: GeocodeOptions = {}): Promise<GeocodeResponse> {
    this.searches.push({ text, ...options });
    const matchesQuery = createQueryMatcher(text);
    return this.respond(entries =>
      entries.filter(({ name, address }) => matchesQuery(`${name} ${address}`)),
    );
  }

  async reverse(lat: number, lon: number): Promise<ReverseGeocodeResponse> {
    const position = { lat, lon };
    this.lookups.push(position);
    const maxDistanceM = this.behavior.precision === 'town' ? Infinity : MAX_ADDRESS_DISTANCE_M;
    const response = await this.respond(entries =>
      entries
        .filter(entry => computeDistanceM(entry, position) < maxDistanceM)
        .sort(
          (first, second) => computeDistanceM(first, position) - computeDistanceM(second, position),
        )
        .slice(0, 1),
    );
    return { ...response, countryCode: response.results.length > 0 ? 'FI' : null };
  }

  private async respond(
    select: (entries: GeocodeResult[]) => GeocodeResult[],
  ): Promise<GeocodeResponse> {
    const { delayMillis, errorKind, precision, isDegraded } = this.behavior;
    if (delayMillis > 0) {
      await new Promise(resolve => setTimeout(resolve, delayMillis));
    }
    if (errorKind) {
      throw new ApiError(errorKind);
    }
    return precision === 'town'
      ? { results: select(FAKE_TOWNS), precision, isDegraded, attribution: '© GeoNames' }
      : {
          results: select(FAKE_ADDRESSES),
          precision,
          isDegraded,
          attribution: '© OpenStreetMap contributors',
        };
  }
}
