const { version } = require('./package.json');
const { light, dark } = require('./src/config/palette.json');

// The stores need an identifier that is the owner's own.
const identifier = process.env.SPROUT_APP_ID ?? 'org.sprout.kindergarten';
// A release build for Android refuses plain HTTP unless it is made for a server that speaks it.
const plainHttp = process.env.EXPO_PUBLIC_API_URL?.startsWith('http://') ?? false;
// A store takes each number once, and only a higher one. Minutes since 2026 rise with every build.
const build = Number(
  process.env.SPROUT_BUILD ?? Math.floor((Date.now() - Date.UTC(2026, 0)) / 60_000)
);
if (!Number.isInteger(build) || build < 1)
  throw new Error('SPROUT_BUILD must be a whole number above 0');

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
    buildNumber: String(build),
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
    versionCode: build,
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
    [
      'expo-build-properties',
      // Built with Xcode 27, an app without scenes ends before its first frame.
      { android: { usesCleartextTraffic: plainHttp }, ios: { enableSceneSupport: true } },
    ],
    './plugins/exclude-from-icloud',
  ],
};
