import { existsSync } from 'node:fs';
import path from 'node:path';

/** In order of preference: the headless shell starts no browser interface for each test. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

export function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap(name => directories.map(directory => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
