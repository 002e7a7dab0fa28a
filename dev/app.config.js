const { name, slug, version, scheme, orientation, userInterfaceStyle, ios, android } =
  require('../app.json').expo;

// Plugins and icons apply only to native builds, which are made from the parent directory.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: ios.bundleIdentifier, appStoreUrl: ios.appStoreUrl },
  android: { package: android.package, playStoreUrl: android.playStoreUrl },
  web: { bundler: 'metro', output: 'single' },
};
