import type { AxiosInstance } from 'axios';
import type { z } from 'zod';

import { i18n } from '../../../i18n';
import { ApiError } from '../../../shared/api/apiError';
import type { paths } from '../../../shared/api/generated/schema';
import {
  alertReportSchema,
  weatherCacheSchema,
  weatherLayersSchema,
  type WeatherRequestOptions,
  type WeatherSource,
} from '../../../shared/services/weatherSource';
import type { LatLon } from '../../../shared/types/geo';
import { coarsenPosition } from '../../../shared/utils/geodesy';

type WeatherPath = '/weather' | '/weather/alerts' | '/weather/layers';
type Query<Path extends WeatherPath> = paths[Path]['get']['parameters']['query'];
type Body<Path extends WeatherPath> =
  paths[Path]['get']['responses'][200]['content']['application/json'];

function buildPositionQuery(
  position: LatLon,
  { countryCode }: WeatherRequestOptions,
): Query<'/weather'> {
  return {
    ...coarsenPosition(position),
    lang: i18n.language,
    countryCode: countryCode ?? undefined,
  };
}

export function createHttpWeatherSource(client: AxiosInstance): WeatherSource {
  /** The body is validated because it is stored, and a Wi-Fi login page can answer 200. */
  async function fetchBody<Path extends WeatherPath>(
    path: Path,
    params: Query<Path>,
    schema: z.ZodType<Body<Path>>,
  ): Promise<Body<Path>> {
    const result = schema.safeParse((await client.get(path, { params })).data);
    if (!result.success) {
      throw new ApiError(
        'serverError',
        `GET ${path} returned a body that does not match its schema`,
      );
    }
    return result.data;
  }

  return {
    getWeather: (position, options) =>
      fetchBody('/weather', buildPositionQuery(position, options), weatherCacheSchema),
    getAlerts: (position, options) =>
      fetchBody('/weather/alerts', buildPositionQuery(position, options), alertReportSchema),
    getLayers: ({ countryCode }) =>
      fetchBody('/weather/layers', { countryCode: countryCode ?? undefined }, weatherLayersSchema),
  };
}
