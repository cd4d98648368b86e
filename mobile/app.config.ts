import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

const CANVAS = '#09090B';
const MARK = './assets/mark.png';
/** Without one, Android draws the map of Egypt that comes with the app. */
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

/** What iOS says in its prompts. Android words its own. */
const REASONS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Passengers follow the car while you drive a trip, and an SOS tells our team where you are.',
    NSCameraUsageDescription: 'To photograph your ID, your licences, yourself and your car.',
    NSPhotoLibraryUsageDescription: 'To choose photos of your documents, yourself and your car.',
  },
  ar: {
    NSLocationWhenInUseUsageDescription:
      'ليتابع الركاب السيارة أثناء رحلتك، وليعرف فريقنا مكانك إذا طلبت النجدة.',
    NSCameraUsageDescription: 'لتصوير بطاقتك ورخصك وصورتك الشخصية وسيارتك.',
    NSPhotoLibraryUsageDescription: 'لاختيار صور مستنداتك وصورتك الشخصية وصور سيارتك.',
  },
};

/** Expo adds these two for any app with notifications and tasks. Ours are local, and for location. */
function withoutPushOrBackgroundFetch(app: ExpoConfig): ExpoConfig {
  const withoutPush = withEntitlementsPlist(app, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(withoutPush, (mod) => {
    mod.modResults.UIBackgroundModes = ['location'];
    return mod;
  });
}

const config: ExpoConfig = {
  name: 'Intercity',
  slug: 'intercity-ridesharing',
  scheme: 'intercity',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: CANVAS,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'eg.intercity.app',
    infoPlist: {
      ...REASONS.en,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'eg.intercity.app',
    // Saved tickets, chats and statements stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: MARK, backgroundColor: CANVAS },
    permissions: ['CAMERA', 'POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'],
    // WRITE_EXTERNAL_STORAGE stays, since the camera needs it up to Android 9.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  locales: { en: { ios: REASONS.en }, ar: { ios: REASONS.ar } },
  extra: { hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(REASONS) }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
    ['expo-splash-screen', { image: MARK, imageWidth: 240, backgroundColor: CANVAS }],
    ['expo-secure-store', { faceIDPermission: false }],
  ],
};

export default withoutPushOrBackgroundFetch(config);
