const createExpoConfig = require('@demitasse/app/app.config')

module.exports = function createDevelopmentConfig(context) {
  const config = createExpoConfig(context)
  return {
    ...config,
    ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
    android: { ...config.android, package: `${config.android.package}.dev` },
    // Metro serves the development web client at its root.
    experiments: {},
    extra: { apiUrl: config.extra.apiUrl ?? 'http://localhost:3000' },
  }
}
