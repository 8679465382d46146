// Adds a deployment's own settings to app.json. The app reads `extra` through expo-constants.
module.exports = ({ config }) => {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (process.env.EAS_BUILD_PROFILE === 'production' && !serverUrl?.startsWith('https://')) {
    throw new Error('EXPO_PUBLIC_SERVER_URL must be an https:// URL in a production build');
  }
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
    extra: {
      serverUrl,
      sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
      eas: { projectId: process.env.EAS_PROJECT_ID },
    },
  };
};
