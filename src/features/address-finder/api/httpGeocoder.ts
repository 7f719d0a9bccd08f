import type { AxiosInstance } from 'axios';

import { i18n } from '../../../i18n';
import type { paths } from '../../../shared/api/generated/schema';
import type { Geocoder } from '../../../shared/services/geocoder';
import { coarsenPosition } from '../../../shared/utils/geodesy';

type SearchOperation = paths['/geocode/search']['get'];
type ReverseOperation = paths['/geocode/reverse']['get'];
type SearchBody = SearchOperation['responses'][200]['content']['application/json'];
type ReverseBody = ReverseOperation['responses'][200]['content']['application/json'];

export function createHttpGeocoder(client: AxiosInstance): Geocoder {
  return {
    async search(text, { signal, bias, countryCode } = {}) {
      const params: SearchOperation['parameters']['query'] = {
        text,
        lang: i18n.language,
        countryCode: countryCode ?? undefined,
        ...(bias && coarsenPosition(bias)),
      };
      return (await client.get<SearchBody>('/geocode/search', { params, signal })).data;
    },

    async reverse(lat, lon, { signal, countryCode } = {}) {
      const params: ReverseOperation['parameters']['query'] = {
        lat,
        lon,
        lang: i18n.language,
        countryCode: countryCode ?? undefined,
      };
      return (await client.get<ReverseBody>('/geocode/reverse', { params, signal })).data;
    },
  };
}
