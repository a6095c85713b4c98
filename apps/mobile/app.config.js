const path = require('node:path');
const { version } = require('./package.json');

const APP_ID = 'app.meercart';
const ICON_GROUND = '#121212';
const CAMERA_REASON =
  'Meercart uses the camera to scan barcodes and photograph ingredient labels. Photos stay on this phone.';

/** @type {(context: import('expo/config').ConfigContext) => import('expo/config').ExpoConfig} */
module.exports = ({ projectRoot }) => {
  // The development project shares this config, and Expo resolves assets from each project's root.
  const asset = (name) =>
    path.relative(projectRoot, path.join(__dirname, 'assets', name));

  return {
    name: 'Meercart',
    slug: 'meercart',
    scheme: 'meercart',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: asset('icon.png'),
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
      // Faith and allergies leave the phone only through an account.
      allowBackup: false,
      blockedPermissions: [
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
      adaptiveIcon: {
        foregroundImage: asset('adaptive-icon.png'),
        backgroundColor: ICON_GROUND,
      },
    },
    web: { output: 'single', favicon: asset('favicon.png') },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-font',
      [
        'expo-splash-screen',
        {
          image: asset('splash.png'),
          imageWidth: 160,
          backgroundColor: ICON_GROUND,
        },
      ],
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_REASON,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_REASON,
          photosPermission:
            'Meercart reads the ingredient label in the photo you choose. Photos stay on this phone.',
          microphonePermission: false,
        },
      ],
      ['@meercart/mobile/config-plugins/with-storage-size', { megabytes: 100 }],
    ],
  };
};
