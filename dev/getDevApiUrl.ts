import { TurboModuleRegistry, type TurboModule } from 'react-native';

import { buildConfig } from '../app/services/config/buildConfig';

const DEV_SERVER_PORT = 3000;

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/**
 * An Android phone on USB loads the bundle from localhost through `adb reverse`, so it also needs
 * `adb reverse tcp:3000 tcp:3000`.
 */
export function getDevApiUrl({ apiUrl }: { apiUrl?: string } = buildConfig): string {
  if (apiUrl) {
    return apiUrl;
  }

  const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants();
  const metroHostname = new URL(scriptURL).hostname;
  if (!metroHostname) {
    throw new Error(`scriptURL "${scriptURL}" has no host: start Metro and relaunch the app, or set API_URL`);
  }
  return `http://${metroHostname}:${DEV_SERVER_PORT}`;
}
