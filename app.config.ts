import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const BACKGROUND_COLOR = '#0a0a0a';
const APPLICATION_ID = 'app.stavelet';

const SCORE_FILE_TYPE = {
  identifier: `${APPLICATION_ID}.score`,
  description: 'Stavelet score',
  parentType: 'public.data',
  extension: 'stavelet',
  mimeType: 'application/x-stavelet',
};

const MUSICXML_TYPES = [
  {
    identifier: 'com.recordare.musicxml.uncompressed',
    description: 'MusicXML score',
    parentType: 'public.xml',
    extension: 'musicxml',
    mimeType: 'application/vnd.recordare.musicxml+xml',
  },
  {
    identifier: 'com.recordare.musicxml',
    description: 'Compressed MusicXML score',
    parentType: 'public.data',
    extension: 'mxl',
    mimeType: 'application/vnd.recordare.musicxml',
  },
];

/** Android does not know the extensions of scores, so most apps hand them over as generic data. */
const OPENABLE_MIME_TYPES = [
  ...[SCORE_FILE_TYPE, ...MUSICXML_TYPES].map((type) => type.mimeType),
  'application/xml',
  'text/xml',
  'application/octet-stream',
];

function createTypeDeclaration(type: typeof SCORE_FILE_TYPE) {
  return {
    UTTypeIdentifier: type.identifier,
    UTTypeDescription: type.description,
    UTTypeConformsTo: [type.parentType, 'public.content'],
    UTTypeTagSpecification: {
      'public.filename-extension': [type.extension],
      'public.mime-type': [type.mimeType],
    },
  };
}

const config: ExpoConfig = {
  name: 'Stavelet',
  slug: 'stavelet',
  scheme: 'stavelet',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      UTExportedTypeDeclarations: [createTypeDeclaration(SCORE_FILE_TYPE)],
      UTImportedTypeDeclarations: MUSICXML_TYPES.map(createTypeDeclaration),
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: SCORE_FILE_TYPE.description,
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Owner',
          LSItemContentTypes: [SCORE_FILE_TYPE.identifier],
        },
        {
          CFBundleTypeName: 'MusicXML score',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [...MUSICXML_TYPES.map((type) => type.identifier), 'public.xml'],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: OPENABLE_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
    // The template and libraries add these. System pickers need none, and the app never records.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-asset',
    ['expo-font', { fonts: ['./assets/fonts/Bravura.otf', './assets/fonts/JetBrainsMono-Medium.ttf'] }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    // iOS then hands the app a copy of an opened file. The Documents directory holds the database, so
    // it stays out of the Files app.
    ['expo-file-system', { supportsOpeningDocumentsInPlace: false, enableFileSharing: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'react-native-audio-api',
      {
        iosBackgroundMode: false,
        androidForegroundService: false,
        androidPermissions: [],
        // The samples are FLAC, which the core library decodes.
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
  ],
  extra: {
    bugsnag: { apiKey: process.env.BUGSNAG_API_KEY },
    googleClientIds: { ios: process.env.GOOGLE_IOS_CLIENT_ID, web: process.env.GOOGLE_WEB_CLIENT_ID },
  },
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
