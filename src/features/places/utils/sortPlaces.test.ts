import type { Place } from '../../../store/placesStore';
import { sortPlaces } from './sortPlaces';

const PLACES = [
  { name: 'Camp 10', lat: 0, lon: -179.9, createdAt: '2026-03-01T00:00:00.000Z' },
  { name: 'Älvdal', lat: 0, lon: 170, createdAt: '2026-01-01T00:00:00.000Z' },
  { name: 'camp 2', lat: 0, lon: 179, createdAt: '2026-02-01T00:00:00.000Z' },
] as Place[];

const listNames = (places: Place[]) => places.map(place => place.name);

it('sorts names without regard to case or accents, and numbers by value', () => {
  expect(listNames(sortPlaces(PLACES, 'name', null))).toEqual(['Älvdal', 'camp 2', 'Camp 10']);
});

it('sorts by distance across the antimeridian', () => {
  const sorted = sortPlaces(PLACES, 'distance', { lat: 0, lon: 179.9 });

  expect(listNames(sorted)).toEqual(['Camp 10', 'camp 2', 'Älvdal']);
});

it('sorts the newest place first', () => {
  expect(listNames(sortPlaces(PLACES, 'newest', null))).toEqual(['Camp 10', 'camp 2', 'Älvdal']);
});
