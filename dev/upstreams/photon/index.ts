import type { LatLon } from '../../../src/shared/types/geo';
import { computeDistanceM } from '../../../src/shared/utils/geodesy';
import { foldText } from '../../../src/shared/utils/text';
import type { FakeResponse, FakeUpstream } from '../types';
import { loadFeatures, type PhotonFeature } from './features';

const LANGUAGES = ['default', 'en', 'de', 'fr'];
const DEFAULT_LIMIT = 15;
const REVERSE_RADIUS_M = 1_000;

function splitWords(...texts: (string | undefined)[]): string[] {
  return foldText(texts.join(' ')).match(/[\p{L}\p{N}]+/gu) ?? [];
}

const entries = loadFeatures().map(feature => {
  const { name, name_en: englishName, street, housenumber, postcode, city } = feature.properties;
  const [lon = 0, lat = 0] = feature.geometry.coordinates;
  return {
    feature,
    position: { lat, lon },
    labelWords: name ? splitWords(name, englishName) : splitWords(street, housenumber),
    allWords: splitWords(name, englishName, street, housenumber, postcode, city, 'Finland'),
  };
});

type Entry = (typeof entries)[number];

function readPosition(url: URL): LatLon | null {
  const [lat, lon] = [url.searchParams.get('lat'), url.searchParams.get('lon')];
  return lat && lon ? { lat: Number(lat), lon: Number(lon) } : null;
}

function hasPrefix(words: string[], prefix: string): boolean {
  return words.some(word => word.startsWith(prefix));
}

/** An exact house number counts most, then words of the label, then how the label starts and ends. */
function scoreEntry({ feature, labelWords }: Entry, queryWords: string[]): number {
  const hasHouseNumber = queryWords.includes(feature.properties.housenumber ?? '');
  const labelWordCount = queryWords.filter(word => hasPrefix(labelWords, word)).length;
  const startsLabel = labelWords.join(' ').startsWith(queryWords.join(' '));
  const isWholeLabel = labelWords.join(' ') === queryWords.join(' ');
  return (
    Number(hasHouseNumber) * 8 + labelWordCount * 2 + Number(startsLabel) + Number(isWholeLabel)
  );
}

function search(url: URL): FakeResponse {
  const text = url.searchParams.get('q') ?? '';
  if (!text.trim()) {
    return { status: 400, body: { message: 'q parameter is required' } };
  }
  const queryWords = splitWords(text);
  if (queryWords.length === 0) {
    return createResponse(url, []);
  }
  const bias = readPosition(url);
  const matches = entries
    .filter(entry => queryWords.every(word => hasPrefix(entry.allWords, word)))
    .map(entry => ({
      feature: entry.feature,
      score: scoreEntry(entry, queryWords),
      distanceM: bias ? computeDistanceM(bias, entry.position) : 0,
    }))
    .sort((first, second) => second.score - first.score || first.distanceM - second.distanceM);
  return createResponse(url, matches);
}

function reverse(url: URL): FakeResponse {
  const position = readPosition(url);
  if (!position) {
    return { status: 400, body: { message: 'lat and lon parameters are required' } };
  }
  const matches = entries
    .filter(({ feature }) => feature.properties.type === 'house')
    .map(entry => ({ ...entry, distanceM: computeDistanceM(position, entry.position) }))
    .filter(({ distanceM }) => distanceM <= REVERSE_RADIUS_M)
    .sort((first, second) => first.distanceM - second.distanceM);
  return createResponse(url, matches);
}

function createResponse(url: URL, matches: { feature: PhotonFeature }[]): FakeResponse {
  const language = url.searchParams.get('lang') ?? 'default';
  if (!LANGUAGES.includes(language)) {
    return { status: 400, body: { message: `Language ${language} is not supported` } };
  }
  const limit = Number(url.searchParams.get('limit') ?? DEFAULT_LIMIT);
  const features = matches.slice(0, limit).map(({ feature }) => {
    const { name_en: englishName, ...properties } = feature.properties;
    return {
      ...feature,
      properties: {
        ...properties,
        name: (language === 'en' && englishName) || properties.name,
        state: 'Uusimaa',
        country: 'Finland',
        countrycode: 'FI',
      },
    };
  });
  return { body: { type: 'FeatureCollection', features } };
}

/** Photon over the addresses and landmarks of central Helsinki. */
export const photonUpstream: FakeUpstream = {
  name: 'photon',
  routes: { '/api': search, '/reverse': reverse },
  getEnvironment: baseUrl => ({
    PHOTON_URL: baseUrl,
    // A simulated failure, and its end, show within seconds.
    GEOCODING_CACHE_SECONDS: '5',
    GEOCODING_RETRY_INTERVAL_SECONDS: '1',
  }),
};
