// Gradle and Xcode run this from the repository root before they bundle a release build.
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { parseReleaseApiUrl } from '../app/services/config/parseReleaseApiUrl';

const envFileSettings: { API_URL?: string } = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {};

console.log(`API_URL is ${parseReleaseApiUrl(process.env.API_URL || envFileSettings.API_URL)}`);
