import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { assertBytecodeSize, assertNoDevelopmentSources } from './bundleChecks';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executablePath: string, args: string[]): void {
  execFileSync(executablePath, args, { cwd: PROJECT_ROOT, stdio: 'inherit' });
}

/** Returns the source paths that the bundle's source map lists. */
function bundleJavaScript(platform: string, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  runCommand(process.execPath, [
    path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    // Metro's cache key omits the inlined settings.
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);

  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sourceMap.sources;
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescFile = HERMESC_BY_HOST[process.platform];
  if (!hermescFile) {
    throw new Error(`hermes-compiler has no binary for the host platform "${process.platform}"`);
  }
  const hermescPath = path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc', hermescFile);
  // As in the Gradle and Xcode release builds, -output-source-map moves debug information out of the bytecode.
  runCommand(hermescPath, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath]);
}

function buildPlatform(platform: string): void {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  const sourcePaths = bundleJavaScript(platform, bundlePath);
  assertNoDevelopmentSources(sourcePaths, PROJECT_ROOT);

  compileBytecode(bundlePath, bytecodePath);
  const byteCount = statSync(bytecodePath).size;
  console.log(`${path.relative(PROJECT_ROOT, bytecodePath)}: ${(byteCount / 1_000_000).toFixed(2)} MB`);
  assertBytecodeSize(byteCount);
}

buildPlatform('ios');
buildPlatform('android');
