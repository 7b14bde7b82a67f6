import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { computeSha256 } from '../../../hashing.ts';

const ANALYZER_DIRECTORY_NAMES = ['analyzer', 'vocabulary'];
const MODULE_FILE_PATTERN = /(?<!\.test)\.[jt]s$/;

function readModules(directoryName: string): string[] {
  const directory = path.join(import.meta.dirname, directoryName);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(fileName => MODULE_FILE_PATTERN.test(fileName))
    .sort()
    .map(fileName => readFileSync(path.join(directory, fileName), 'utf8'));
}

/** Changes with the code and the vocabulary that produce the stored terms. */
export const ANALYZER_HASH = computeSha256(ANALYZER_DIRECTORY_NAMES.flatMap(readModules).join(''));
