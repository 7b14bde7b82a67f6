import path from 'node:path';

const MAX_BYTECODE_BYTES = 6_500_000;
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];

export function assertNoDevelopmentSources(sourcePaths: string[], projectRoot: string): void {
  const forbiddenPrefixes = DEVELOPMENT_DIRECTORIES.map(directory => path.join(projectRoot, directory, path.sep));
  const forbiddenPaths = sourcePaths.filter(sourcePath =>
    forbiddenPrefixes.some(prefix => path.resolve(projectRoot, sourcePath).startsWith(prefix)),
  );

  if (forbiddenPaths.length > 0) {
    throw new Error(`The release bundle contains development sources: ${forbiddenPaths.join(', ')}`);
  }
}

export function assertBytecodeSize(byteCount: number): void {
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`The bytecode size of ${byteCount} bytes exceeds the limit of ${MAX_BYTECODE_BYTES} bytes`);
  }
}
