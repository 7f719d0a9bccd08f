const FILE_SCHEME = 'file://';
// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_BASE_NAME_CODE_POINTS = 60;
// Reserved on common file systems, or read as URI syntax by react-native-fs on Android.
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Cs}\s/\\:*?"<>|#%]+/gu;

/** Turns a user's text with an extension into a single path segment that is valid everywhere. */
export function sanitizeFileName(fileName: string): string {
  const extension = /\.[a-z0-9]{1,8}$/i.exec(fileName)?.[0] ?? '';
  const baseName = fileName
    .slice(0, fileName.length - extension.length)
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/^[. ]+/, '');
  const shortName = Array.from(baseName).slice(0, MAX_BASE_NAME_CODE_POINTS).join('').trim();
  return (shortName || 'Trigpoint') + extension;
}

/** Accepts a path or a `file://` URI, since libraries return either depending on the platform. */
export function convertToPath(pathOrUri: string): string {
  return pathOrUri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(pathOrUri.slice(FILE_SCHEME.length))
    : pathOrUri;
}

export function convertToFileUri(pathOrUri: string): string {
  return FILE_SCHEME + convertToPath(pathOrUri).split('/').map(encodeURIComponent).join('/');
}
