const path = require('node:path');

const { version } = require('./package.json');
const palettes = require('./src/theme/palettes.json');

const APPLICATION_ID = 'com.octavo.app';
const LANGUAGE_CODES = ['en', 'ar', 'de', 'es', 'fr', 'hi', 'pt'];

// Libraries and the project template declare these, and the app uses none of them.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_SETTINGS',
];

function readPermissionPrompts(language) {
  return require(`./assets/locales/${language}.json`).permissions;
}

function createNativeStrings(language) {
  const prompts = readPermissionPrompts(language);
  return {
    ios: {
      NSCameraUsageDescription: prompts.camera,
      NSPhotoLibraryAddUsageDescription: prompts.savePhoto,
      NSPhotoLibraryUsageDescription: prompts.choosePhoto,
    },
  };
}

/** @type {(context: import('expo/config').ConfigContext) => import('expo/config').ExpoConfig} */
module.exports = ({ projectRoot }) => {
  const prompts = readPermissionPrompts('en');
  // The dev workspace uses this file with another projectRoot.
  const getImagePath = (fileName) =>
    path.relative(projectRoot, path.join(__dirname, 'assets/images', fileName));

  return {
    name: 'Octavo',
    slug: 'octavo',
    version,
    platforms: ['ios', 'android'],
    // Profile codes use the first scheme, and Google's redirect uses the second.
    scheme: ['app', APPLICATION_ID],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getImagePath('icon.png'),
    locales: Object.fromEntries(LANGUAGE_CODES.map((code) => [code, createNativeStrings(code)])),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APPLICATION_ID,
      // The offline cache holds private links and places.
      allowBackup: false,
      adaptiveIcon: {
        backgroundImage: getImagePath('adaptive-icon-background.png'),
        foregroundImage: getImagePath('adaptive-icon.png'),
        monochromeImage: getImagePath('monochrome-icon.png'),
      },
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: [
      [
        'expo-camera',
        {
          cameraPermission: prompts.camera,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: prompts.camera,
          microphonePermission: false,
          photosPermission: prompts.choosePhoto,
        },
      ],
      // supportsRTL stays unset: it would reset the direction to the device's at every start.
      ['expo-localization', { supportedLocales: { ios: LANGUAGE_CODES } }],
      [
        'expo-media-library',
        {
          granularPermissions: [],
          photosPermission: prompts.choosePhoto,
          savePhotosPermission: prompts.savePhoto,
        },
      ],
      [
        'expo-notifications',
        { color: palettes.light.primary, icon: getImagePath('notification-icon.png') },
      ],
      ['expo-router', { sitemap: false }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          backgroundColor: palettes.light.primary,
          dark: { backgroundColor: palettes.indigo.background },
          image: getImagePath('splash-icon.png'),
          imageWidth: 160,
        },
      ],
    ],
  };
};
