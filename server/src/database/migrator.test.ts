import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import releasedHashes from '../../test/releasedFormat/migrationHashes.json';
import { computeSha256 } from '../hashing.ts';
import { MIGRATIONS_DIRECTORY } from './migrator.ts';

const fileNames = readdirSync(MIGRATIONS_DIRECTORY).sort();
const releasedFileNames = Object.keys(releasedHashes);

describe('the migrations directory', () => {
  it('holds each released migration unchanged', () => {
    const hashEntries = releasedFileNames.map(fileName => [
      fileName,
      computeSha256(readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8')),
    ]);

    expect(Object.fromEntries(hashEntries)).toEqual(releasedHashes);
  });

  it('has no new migration that sorts before a released one', () => {
    expect(fileNames.slice(0, releasedFileNames.length)).toEqual(releasedFileNames);
  });

  it('gives each migration a three-digit number of its own', () => {
    const numbers = fileNames.flatMap(fileName => fileName.match(/^\d{3}(?=_)/) ?? []);

    expect(new Set(numbers).size).toBe(fileNames.length);
  });
});
