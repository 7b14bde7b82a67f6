import { describe, expect, it } from 'vitest';

import { readConfig } from './config.ts';

const requiredEnvironment = {
  DATABASE_URL: 'postgres://qareeb@localhost/qareeb',
  PUBLIC_URL: 'https://api.example.com/',
  TRUSTED_PROXIES: 'none',
  OPERATOR_NAME: 'Example GmbH',
  OPERATOR_EMAIL: 'support@example.com',
  SMTP_HOST: 'localhost',
  MAIL_FROM: 'no-reply@example.com',
  MEDIA_DIRECTORY: 'media',
};

describe('readConfig', () => {
  it.each(Object.keys(requiredEnvironment))('names the missing setting %s', settingName => {
    expect(() => readConfig({})).toThrow(`${settingName}: Not set`);
  });

  it('treats an empty variable as unset', () => {
    expect(readConfig({ ...requiredEnvironment, PORT: '' }).PORT).toBe(3000);
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    expect(readConfig(requiredEnvironment).PUBLIC_URL).toBe('https://api.example.com');
  });

  it('trusts no proxy when TRUSTED_PROXIES is none', () => {
    expect(readConfig(requiredEnvironment).TRUSTED_PROXIES).toEqual([]);
  });

  it('rejects a TRUSTED_PROXIES entry that is not an IP address', () => {
    expect(() => readConfig({ ...requiredEnvironment, TRUSTED_PROXIES: '10.0.0.0/8, true' })).toThrow(
      'TRUSTED_PROXIES.1',
    );
  });

  it('reads several ANDROID_FINGERPRINTS in either letter case', () => {
    const [first, second] = ['ab', '0C'].map(byte => Array(32).fill(byte).join(':'));

    const config = readConfig({ ...requiredEnvironment, ANDROID_FINGERPRINTS: `${first}, ${second}` });

    expect(config.ANDROID_FINGERPRINTS).toEqual([first.toUpperCase(), second]);
  });

  it.each([
    ['ANDROID_FINGERPRINTS', Array(20).fill('AB').join(':')],
    ['IOS_APP_ID', 'com.qareeb.app'],
    ['TOTP_ENCRYPTION_KEY', 'passphrase'],
    ['APP_STORE_URL', 'apps.apple.com/app/id1'],
  ])('rejects %s=%s', (settingName, value) => {
    expect(() => readConfig({ ...requiredEnvironment, [settingName]: value })).toThrow(settingName);
  });

  it('reads TOTP_ENCRYPTION_KEY as 32 bytes', () => {
    const config = readConfig({ ...requiredEnvironment, TOTP_ENCRYPTION_KEY: 'ab'.repeat(32) });

    expect(config.TOTP_ENCRYPTION_KEY).toEqual(Buffer.alloc(32, 0xab));
  });

  it('requires credentials with S3_BUCKET', () => {
    expect(() => readConfig({ ...requiredEnvironment, S3_BUCKET: 'media' })).toThrow('S3_ACCESS_KEY_ID: Not set');
  });
});
