import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Feature, FeatureCollection, Point } from 'geojson';

type SourceProperties = {
  name?: string;
  name_en?: string;
  street: string;
  housenumber: string;
  postcode?: string;
};

export type PhotonProperties = Partial<SourceProperties> & {
  type: 'house' | 'street' | 'city';
  city?: string;
};

export type PhotonFeature = Feature<Point, PhotonProperties>;

const HELSINKI: PhotonFeature = {
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [24.94275, 60.16749] },
  properties: { type: 'city', name: 'Helsinki' },
};

function readLayer(layerName: string): Feature<Point, SourceProperties>[] {
  const filePath = path.join(__dirname, '../../data/helsinki', `${layerName}.geojson`);
  const layer: FeatureCollection<Point, SourceProperties> = JSON.parse(
    readFileSync(filePath, 'utf8'),
  );
  return layer.features;
}

function computeSquaredOffset(first: Feature<Point>, second: Feature<Point>): number {
  const [firstLon = 0, firstLat = 0] = first.geometry.coordinates;
  const [secondLon = 0, secondLat = 0] = second.geometry.coordinates;
  return (firstLon - secondLon) ** 2 + (firstLat - secondLat) ** 2;
}

/** Load the city, its streets, houses and landmarks, in the order that breaks ranking ties. */
export function loadFeatures(): PhotonFeature[] {
  // A comma marks an address that was mapped with a floor or a hall in it.
  const sources = [...readLayer('addresses'), ...readLayer('landmarks')].filter(
    ({ properties }) => !`${properties.street}${properties.housenumber}`.includes(','),
  );
  const sourcesWithPostcode = sources.filter(source => source.properties.postcode);

  // Like Photon's import, this gives a house without a postcode that of its surroundings.
  const findPostcode = (source: Feature<Point>) =>
    sourcesWithPostcode.reduce((nearest, other) =>
      computeSquaredOffset(source, other) < computeSquaredOffset(source, nearest) ? other : nearest,
    ).properties.postcode;

  const houses = sources.map((source): PhotonFeature => ({
    ...source,
    properties: {
      ...source.properties,
      type: 'house',
      city: 'Helsinki',
      postcode: source.properties.postcode ?? findPostcode(source),
    },
  }));
  const housesByStreet = new Map(houses.map(house => [house.properties.street, house]));
  const streets = [...housesByStreet].map(([name, house]): PhotonFeature => ({
    ...house,
    properties: { type: 'street', name, city: 'Helsinki', postcode: house.properties.postcode },
  }));
  return [HELSINKI, ...streets, ...houses];
}
