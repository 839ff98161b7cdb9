const colors = require('./constants/colors.json');
const blockedPermissions = require('./plugins/blocked-permissions');
const widgetPlugins = require('./widgets/config-plugins');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Nightjar',
  slug: 'nightjar',
  version: '1.0.0',
  scheme: 'nightjar',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  backgroundColor: colors.screen,
  userInterfaceStyle: 'dark',
  ios: {
    bundleIdentifier: 'app.nightjar.oncall',
    supportsTablet: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      // ATS has no exception for private IP ranges, so the app enforces that rule itself.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
      NSLocalNetworkUsageDescription:
        'Nightjar finds and connects to schedulers on your local network.',
      NSBonjourServices: ['_cronstable._tcp'],
    },
  },
  android: {
    package: 'app.nightjar.oncall',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: colors.card,
    },
    permissions: [
      // The page at the end of a snooze or a quiet period needs an exact alarm.
      'android.permission.SCHEDULE_EXACT_ALARM',
      // modules/pinned-network keeps the CPU awake while an alert is handled.
      'android.permission.WAKE_LOCK',
    ],
    blockedPermissions,
  },
  plugins: [
    // Mods run in reverse order, so this one must precede the plugins whose entries it removes.
    './plugins/without-unused-capabilities',
    './plugins/without-scanner-telemetry',
    ['./plugins/with-storage-size', { megabytes: 256 }],
    // The sitemap renders outside the root layout, so a link to it would never hide the splash screen.
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-background-task',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: colors.screen },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Nightjar uses the camera only to scan a pairing QR code.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.accent }],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Nightjar adds job schedules to your calendar and keeps them up to date.',
        // No prompt shows this text, but without it expo-calendar calls RCTFatal at launch.
        remindersPermission: 'Nightjar uses only your calendar, and never asks for reminders.',
      },
    ],
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    [
      'react-native-notify-kit',
      {
        android: {
          // Android 15 stops a dataSync service after 6 hours a day.
          foregroundService: {
            types: ['specialUse'],
            specialUseSubtype:
              'Holds the connection that delivers on-call alerts without a push vendor',
          },
        },
      },
    ],
    ...widgetPlugins,
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { relayUrl: process.env.NIGHTJAR_RELAY_URL },
};
