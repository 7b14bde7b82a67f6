import { parseReleaseApiUrl } from './parseReleaseApiUrl';

it.each(['https://api.example.com', 'https://example.com:8443/api'])('accepts the https URL %s', apiUrl => {
  expect(parseReleaseApiUrl(apiUrl)).toBe(apiUrl);
});

it('rejects a missing URL', () => {
  expect(() => parseReleaseApiUrl(undefined)).toThrow('API_URL must be an https URL');
});

it.each(['http://api.example.com', 'api.example.com', 'https://', 'https://api example.com'])(
  'rejects %s and names it in the error',
  apiUrl => {
    expect(() => parseReleaseApiUrl(apiUrl)).toThrow(`received "${apiUrl}"`);
  },
);
