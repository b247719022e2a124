import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const VARIANTS = {
  development: { name: 'Sliprow Dev', applicationId: 'app.sliprow.dev', scheme: 'sliprow-dev' },
  preview: {
    name: 'Sliprow Preview',
    applicationId: 'app.sliprow.preview',
    scheme: 'sliprow-preview',
  },
  production: { name: 'Sliprow', applicationId: 'app.sliprow', scheme: 'sliprow' },
};

const PAGE_COLOR = { light: '#F5F5FA', dark: '#0A0A0C' };
const ACCENT_COLOR = '#16734C';
const MAX_SHARED_FILE_COUNT = 50;
const SHARED_MIME_TYPES = ['image/*', 'application/pdf'];

const FONT_DEFINITIONS = ['400Regular', '500Medium', '600SemiBold', '700Bold'].map((style) => ({
  path: `node_modules/@expo-google-fonts/instrument-sans/${style}/InstrumentSans_${style}.ttf`,
  weight: parseInt(style, 10),
}));

const PERMISSION_REASONS = {
  camera: 'Sliprow uses the camera to photograph your receipts and business cards.',
  photos: 'Sliprow reads the photos of receipts and business cards that you choose.',
  contacts:
    'Sliprow copies your contacts’ names, phone numbers and email addresses to your own Google spreadsheet when you turn on contacts sync.',
};

// Libraries and the prebuild template declare these. The app writes no contact, and the system
// photo picker needs no storage permission on any Android version.
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CONTACTS',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

function getVariantName(): keyof typeof VARIANTS {
  const name = process.env.APP_VARIANT ?? 'production';
  if (!Object.hasOwn(VARIANTS, name)) {
    throw new Error(
      `APP_VARIANT is "${name}"; expected one of ${Object.keys(VARIANTS).join(', ')}.`,
    );
  }
  return name as keyof typeof VARIANTS;
}

export default function createConfig(): ExpoConfig {
  const variantName = getVariantName();
  const { name, applicationId, scheme } = VARIANTS[variantName];
  const allowsHttp = variantName === 'development';

  return {
    name,
    slug: 'sliprow',
    version,
    scheme,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: allowsHttp,
        },
      },
    },
    android: {
      package: applicationId,
      // A restored backup would give a second phone this phone's contact ids and pending writes.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/monochrome-icon.png',
        backgroundColor: ACCENT_COLOR,
      },
      permissions: ['android.permission.READ_SMS'],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-background-task',
      // The app's text is English, and a mirrored layout would misplace the crop handles.
      ['expo-localization', { supportsRTL: false }],
      'expo-web-browser',
      'react-native-quick-crypto',
      '@react-native-community/datetimepicker',
      '@sentry/react-native/expo',
      ['expo-build-properties', { android: { usesCleartextTraffic: allowsHttp } }],
      ['expo-dev-client', { addGeneratedScheme: variantName === 'development' }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-contacts', { contactsPermission: PERMISSION_REASONS.contacts }],
      [
        'expo-font',
        {
          android: {
            fonts: [{ fontFamily: 'Instrument Sans', fontDefinitions: FONT_DEFINITIONS }],
          },
          ios: { fonts: FONT_DEFINITIONS.map(({ path }) => path) },
        },
      ],
      [
        'expo-camera',
        {
          cameraPermission: PERMISSION_REASONS.camera,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: PERMISSION_REASONS.photos,
          cameraPermission: PERMISSION_REASONS.camera,
          microphonePermission: false,
        },
      ],
      [
        'expo-sharing',
        {
          android: {
            enabled: true,
            singleShareMimeTypes: SHARED_MIME_TYPES,
            multipleShareMimeTypes: SHARED_MIME_TYPES,
          },
          ios: {
            enabled: true,
            appGroupId: `group.${applicationId}`,
            activationRule: {
              supportsImageWithMaxCount: MAX_SHARED_FILE_COUNT,
              supportsFileWithMaxCount: MAX_SHARED_FILE_COUNT,
            },
          },
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash-icon.png',
          imageWidth: 120,
          backgroundColor: PAGE_COLOR.light,
          dark: { image: './assets/images/splash-icon-dark.png', backgroundColor: PAGE_COLOR.dark },
        },
      ],
      ['./plugins/with-storage-limit', { sizeInMegabytes: 256 }],
      './plugins/with-optional-hardware',
    ],
    experiments: { reactCompiler: true },
    extra: { variant: variantName },
  };
}
