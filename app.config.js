// Adds a deployment's own settings to app.json. The app reads `extra` through expo-constants.
const {
  EXPO_PUBLIC_SERVER_URL,
  EXPO_PUBLIC_SENTRY_DSN,
  EAS_PROJECT_ID,
  EAS_BUILD_PROFILE,
  GOOGLE_SERVICES_JSON,
} = process.env;

module.exports = ({ config }) => {
  if (EAS_BUILD_PROFILE === 'production' && !EXPO_PUBLIC_SERVER_URL?.startsWith('https://')) {
    throw new Error('EXPO_PUBLIC_SERVER_URL must be an https:// URL in a production build');
  }
  return {
    ...config,
    android: { ...config.android, googleServicesFile: GOOGLE_SERVICES_JSON },
    extra: {
      serverUrl: EXPO_PUBLIC_SERVER_URL,
      sentryDsn: EXPO_PUBLIC_SENTRY_DSN,
      eas: { projectId: EAS_PROJECT_ID },
    },
  };
};
