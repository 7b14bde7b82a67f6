import { TurboModuleRegistry } from 'react-native';

import { getDevApiUrl } from './getDevApiUrl';

function stubScriptUrl(scriptURL: string): void {
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({ getConstants: () => ({ scriptURL }) });
}

afterEach(() => {
  jest.restoreAllMocks();
});

it('prefers the configured address to the Metro host', () => {
  stubScriptUrl('http://localhost:8081/dev/index.bundle');

  expect(getDevApiUrl({ apiUrl: 'https://staging.example.com' })).toBe('https://staging.example.com');
});

it.each(['localhost', '10.0.2.2', '192.168.1.20'])('uses port 3000 on the Metro host %s', hostname => {
  stubScriptUrl(`http://${hostname}:8081/dev/index.bundle?platform=android&dev=true`);

  expect(getDevApiUrl({})).toBe(`http://${hostname}:3000`);
});

it('asks for Metro or API_URL when the bundle is embedded', () => {
  stubScriptUrl('file:///var/containers/Qareeb.app/main.jsbundle');

  expect(() => getDevApiUrl({})).toThrow('start Metro and relaunch the app, or set API_URL');
});
