import type { FakeUpstream } from './types';
import { alertsUpstream } from './weather/alerts';
import { airQualityUpstream, forecastUpstream } from './weather/openMeteo';

export const weatherUpstreams: FakeUpstream[] = [
  forecastUpstream,
  airQualityUpstream,
  alertsUpstream,
];
