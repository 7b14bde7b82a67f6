// Gradle merges the libraries' permissions into the app's manifest, so an upgrade can add one unnoticed.
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '../package.json';

const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

function listPermissions(manifestPath) {
  const elements = readFileSync(manifestPath, 'utf8').match(/<uses-permission[^>]*>/g) ?? [];
  return elements.map(element => ({
    name: element.match(/android:name="([^"]+)"/)[1],
    isRemoved: element.includes('tools:node="remove"'),
  }));
}

describe("the app's manifest", () => {
  const appPermissions = listPermissions(APP_MANIFEST_PATH);

  it("declares or removes each permission of its npm dependencies' manifests", () => {
    const libraryPermissions = Object.keys(dependencies)
      .map(packageName => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap(listPermissions);

    expect(appPermissions.map(({ name }) => name)).toEqual(
      expect.arrayContaining(libraryPermissions.map(({ name }) => name)),
    );
  });

  it.each(['ACCESS_NETWORK_STATE', 'RECEIVE_BOOT_COMPLETED'])(
    'declares %s, without which JobScheduler throws for the background check',
    name => {
      expect(appPermissions).toContainEqual({ name: `android.permission.${name}`, isRemoved: false });
    },
  );
});
