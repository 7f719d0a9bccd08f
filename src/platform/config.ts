import { NativeModules, Platform } from 'react-native';
import Config from 'react-native-config';

const DEVELOPMENT_SERVER_PORT = 8000;

function getDevelopmentServerUrl(): string {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  // The hostname is empty when a debug build runs its embedded bundle from a file.
  const hostname = new URL(scriptURL).hostname || 'localhost';
  return `http://${hostname}:${DEVELOPMENT_SERVER_PORT}`;
}

/** Returns the server's base URL without a trailing slash. Throws in a release build without an https URL. */
export function getApiUrl(): string {
  const apiUrl = (Config.API_URL ?? '').trim().replace(/\/+$/, '');
  if (__DEV__) {
    return apiUrl || getDevelopmentServerUrl();
  }
  if (!/^https:\/\/./i.test(apiUrl)) {
    throw new Error(`API_URL must be an https URL in a release build, received "${apiUrl}"`);
  }
  return apiUrl;
}

/** Mounting a Google map without the platform's key crashes the app. */
export function hasGoogleMapsKey(): boolean {
  const apiKey =
    Platform.OS === 'ios' ? Config.GOOGLE_MAPS_API_KEY_IOS : Config.GOOGLE_MAPS_API_KEY_ANDROID;
  return Boolean(apiKey?.trim());
}
