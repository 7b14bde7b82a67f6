import {
  API_URL,
  APPLE_REDIRECT_URI,
  APPLE_SERVICES_ID,
  GOOGLE_IOS_CLIENT_ID,
  GOOGLE_MAPS_API_KEY,
  GOOGLE_WEB_CLIENT_ID,
} from '@env';

import { parseReleaseApiUrl } from './parseReleaseApiUrl';

interface BuildConfig {
  /** Has no trailing slash. */
  apiUrl: string | undefined;
  /** Mounting a map on Android without a key crashes. iOS uses Apple Maps and needs none. */
  hasAndroidMapsKey: boolean;
  googleWebClientId: string | undefined;
  googleIosClientId: string | undefined;
  /** Android signs in with Apple through the web flow, which needs appleServicesId and appleRedirectUri. */
  appleServicesId: string | undefined;
  appleRedirectUri: string | undefined;
}

/** Settings inlined at build time from the environment or `.env`. An empty setting is undefined. */
export const buildConfig: Readonly<BuildConfig> = {
  apiUrl: API_URL?.replace(/\/$/, ''),
  hasAndroidMapsKey: Boolean(GOOGLE_MAPS_API_KEY),
  googleWebClientId: GOOGLE_WEB_CLIENT_ID,
  googleIosClientId: GOOGLE_IOS_CLIENT_ID,
  appleServicesId: APPLE_SERVICES_ID,
  appleRedirectUri: APPLE_REDIRECT_URI,
};

export function getReleaseApiUrl(): string {
  return parseReleaseApiUrl(buildConfig.apiUrl);
}
