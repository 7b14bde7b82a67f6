export function parseReleaseApiUrl(apiUrl = ''): string {
  if (!/^https:\/\/[^\s/]\S*$/.test(apiUrl)) {
    throw new Error(`API_URL must be an https URL in a release build, received "${apiUrl}"`);
  }
  return apiUrl;
}
