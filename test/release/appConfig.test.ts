import { execFileSync } from 'node:child_process';

import { OFFLINE_EXPO_ENVIRONMENT } from '../../dev/expoEnvironment';

/** Returns the native settings that a release build would get. */
function introspectRelease(apiUrl) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const settings = { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl };
  const env = { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, ...settings };
  return JSON.parse(execFileSync(process.execPath, command, { env, stdio: 'pipe' }))._internal
    .modResults;
}

it('a release build refuses an API address without https', () => {
  expect(() => introspectRelease('http://api.example.com')).toThrow(
    'EXPO_PUBLIC_API_URL must be an https:// address',
  );
});

describe('a release build', () => {
  let manifest;
  let infoPlist;

  beforeAll(() => {
    const { android, ios } = introspectRelease('https://api.example.com');
    manifest = android.manifest.manifest;
    infoPlist = ios.infoPlist;
  });

  it('turns Android backup off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('asks Android only for the permissions that the app uses', () => {
    const names = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it('asks iOS only for the permissions that the app uses', () => {
    const names = Object.keys(infoPlist).filter((name) => name.endsWith('UsageDescription'));

    expect(names.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });
});
