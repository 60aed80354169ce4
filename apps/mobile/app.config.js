const { version } = require('./package.json');
const { light, dark } = require('./src/config/palette.json');

// The stores need an identifier that is the owner's own.
const identifier = process.env.SPROUT_APP_ID ?? 'org.sprout.kindergarten';
// A release build for Android refuses plain HTTP unless it is made for a server that speaks it.
const plainHttp = process.env.EXPO_PUBLIC_API_URL?.startsWith('http://') ?? false;

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Sprout',
  slug: 'sprout',
  version,
  scheme: 'sprout',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        "Sprout connects to your kindergarten's server on this network.",
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: identifier,
    adaptiveIcon: {
      foregroundImage: './assets/leaf.png',
      monochromeImage: './assets/leaf.png',
      backgroundColor: light.logo,
    },
    // A backup would copy the token and children's data to the owner's cloud account.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/logo.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 96,
        backgroundColor: light.page,
        dark: { backgroundColor: dark.page },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Sprout uses the camera for the photos that you add to observations, checklists and messages.',
        photosPermission:
          'Sprout uses the photos that you choose for observations, checklists and messages.',
        microphonePermission: false,
      },
    ],
    ['expo-build-properties', { android: { usesCleartextTraffic: plainHttp } }],
    './plugins/exclude-from-icloud',
  ],
};
