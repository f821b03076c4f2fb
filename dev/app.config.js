const { expo } = require('../app.json');

// Only what Metro needs. The native build comes from the root project's app.json.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
  web: { favicon: '../assets/mark.png' },
  plugins: [['expo-router', { sitemap: false }]],
  experiments: { reactCompiler: expo.experiments.reactCompiler },
};
