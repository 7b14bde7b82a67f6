const { readdirSync } = require('node:fs');
const path = require('node:path');

function listDirectoryNames(directory) {
  return readdirSync(directory, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
}

/**
 * Returns the zones of import-x/no-restricted-paths in which a feature imports only from the features that follow it in
 * `featuresByArea`. That order rules out both an upward import between areas and a cycle between features.
 */
function createFeatureZones(featuresDirectory, featuresByArea) {
  const featurePaths = Object.entries(featuresByArea).flatMap(([area, features]) =>
    features.map(feature => `${area}/${feature}`),
  );
  const unlistedPaths = listDirectoryNames(featuresDirectory)
    .flatMap(area => listDirectoryNames(path.join(featuresDirectory, area)).map(feature => `${area}/${feature}`))
    .filter(featurePath => !featurePaths.includes(featurePath));
  if (unlistedPaths.length > 0) {
    throw new Error(`featuresByArea in eslint.config.js lacks ${unlistedPaths.join(', ')}`);
  }

  return featurePaths.map((featurePath, index) => ({
    target: path.join(featuresDirectory, featurePath),
    from: featuresDirectory,
    except: featurePaths.slice(index),
    message: `${featurePath} may import only from the features that follow it in featuresByArea.`,
  }));
}

module.exports = { createFeatureZones };
