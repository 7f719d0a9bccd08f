import RNFS from 'react-native-fs';

import { deleteFile } from '../files/cacheDirectory';

const TILE_CACHE_DIRECTORY = `${RNFS.CachesDirectoryPath}/map-tiles`;
const MAX_DIRECTORY_NAME_LENGTH = 200;
const RETENTION_MILLIS = 24 * 3600 * 1000;

/** The library names a cached tile by z, x and y alone, so each URL template needs its own directory. */
export function getTileCachePath(urlTemplate: string): string {
  return `${TILE_CACHE_DIRECTORY}/${urlTemplate.replace(/\W+/g, '_').slice(-MAX_DIRECTORY_NAME_LENGTH)}`;
}

/** The library never evicts tiles. Deletes the day-old directories of templates other than `urlTemplate`. */
export async function evictOldTiles(urlTemplate: string): Promise<void> {
  if (!(await RNFS.exists(TILE_CACHE_DIRECTORY))) {
    return;
  }
  const entries = await RNFS.readDir(TILE_CACHE_DIRECTORY);
  const expiredEntries = entries.filter(
    ({ path, mtime }) =>
      path !== getTileCachePath(urlTemplate) &&
      Date.now() - (mtime?.getTime() ?? 0) > RETENTION_MILLIS,
  );
  await Promise.all(expiredEntries.map(entry => deleteFile(entry.path)));
}
