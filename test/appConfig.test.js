import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { LANGUAGES } from '@/constants/languages';
import { i18n } from '@/i18n';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1' },
  }),
);
const manifestPermissions = config._internal.modResults.android.manifest.manifest[
  'uses-permission'
].map(({ $: attributes }) => ({
  name: attributes['android:name'].replace('android.permission.', ''),
  isRemoved: attributes['tools:node'] === 'remove',
}));

function listAndroidPermissions({ isRemoved }) {
  return manifestPermissions
    .filter((permission) => permission.isRemoved === isRemoved)
    .map(({ name }) => name)
    .sort();
}

test('Android requests only the permissions in use', () => {
  // Android 12 and older need WRITE_EXTERNAL_STORAGE for Save to photos.
  expect(listAndroidPermissions({ isRemoved: false })).toEqual([
    'CAMERA',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test("Android removes the unused permissions of the libraries' manifests", () => {
  expect(listAndroidPermissions({ isRemoved: true })).toEqual([
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_SETTINGS',
  ]);
});

test('iOS declares only the permissions in use', () => {
  const usageKeys = Object.keys(config.ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );

  expect(usageKeys.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each(LANGUAGES)('iOS has the permission prompts in $code', ({ code }) => {
  const t = i18n.getFixedT(code);

  expect(config.locales[code].ios).toEqual({
    NSCameraUsageDescription: t('permissions.camera'),
    NSPhotoLibraryAddUsageDescription: t('permissions.savePhoto'),
    NSPhotoLibraryUsageDescription: t('permissions.choosePhoto'),
  });
});

test("the schemes cover profile codes and Google's redirect", () => {
  expect(config.scheme).toEqual(['app', config.android.package]);
});
