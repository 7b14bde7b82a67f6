import { assertBytecodeSize, assertNoDevelopmentSources } from './bundleChecks';

describe('assertNoDevelopmentSources', () => {
  const projectRoot = '/home/dev/qareeb';

  it.each(['dev/index.ts', 'test/fakes/speech.ts'])('rejects a bundle that contains %s', relativePath => {
    const sourcePaths = [`${projectRoot}/App.tsx`, `${projectRoot}/${relativePath}`];

    expect(() => assertNoDevelopmentSources(sourcePaths, projectRoot)).toThrow(relativePath);
  });

  it.each(['App.tsx', 'device/index.ts', 'node_modules/library/dev/index.js'])('accepts %s', relativePath => {
    expect(() => assertNoDevelopmentSources([`${projectRoot}/${relativePath}`], projectRoot)).not.toThrow();
  });
});

describe('assertBytecodeSize', () => {
  it('accepts exactly 6.5 MB', () => {
    expect(() => assertBytecodeSize(6_500_000)).not.toThrow();
  });

  it('rejects one byte over 6.5 MB', () => {
    expect(() => assertBytecodeSize(6_500_001)).toThrow('6500001 bytes exceeds');
  });
});
