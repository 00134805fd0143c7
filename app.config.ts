import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

/** Each variant has its own identifier, so that all three fit on one phone. */
const variants = {
  development: { name: 'Adtiller Dev', id: 'com.adtiller.app.development' },
  preview: { name: 'Adtiller Preview', id: 'com.adtiller.app.preview' },
  production: { name: 'Adtiller', id: 'com.adtiller.app' },
};

const variant = process.env.APP_VARIANT ?? 'production';
if (!Object.hasOwn(variants, variant)) {
  throw new Error(`APP_VARIANT is "${variant}". Use one of: ${Object.keys(variants).join(', ')}.`);
}
const { name, id } = variants[variant as keyof typeof variants];

// A store build talks to Apple, whatever the environment says.
const otherOrigin = variant === 'production' ? undefined : process.env.APP_PLATFORM_ORIGIN;

const page = { light: '#FFFFFF', dark: '#1E1F22' };

/** The reasons that React Native and the Expo modules declare. Apple misses those of static libraries. */
const accessReasons = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name,
  slug: 'adtiller',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: id,
    supportsTablet: true,
    // HTTPS and signing in are the only uses of cryptography.
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // On its side, an iPhone's keyboard leaves a sheet no room for its field. iPads turn freely.
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: variant === 'development',
      },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(accessReasons).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: id,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: page.light,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      // expo-secure-store links the biometric library, which the app never calls.
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  experiments: { reactCompiler: true },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true }, android: { usesCleartextTraffic: variant === 'development' } },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: page.light,
        dark: { image: './assets/splash.png', backgroundColor: page.dark },
      },
    ],
  ],
  extra: {
    variant,
    tokenUrl: new URL('/auth/oauth2/token', otherOrigin ?? 'https://appleid.apple.com').href,
    apiUrl: new URL('/v1', otherOrigin ?? 'https://api.ads.apple.com').href,
  },
};

export default config;
