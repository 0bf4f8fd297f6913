const productionConfig = require('../app.config');

// Its own identifier lets the development build sit next to the released app on a phone.
const identifier = `${productionConfig.android.package}.dev`;

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  ...productionConfig,
  platforms: [...productionConfig.platforms, 'web'],
  ios: { ...productionConfig.ios, bundleIdentifier: identifier },
  android: { ...productionConfig.android, package: identifier },
  web: { favicon: productionConfig.icon },
  // Expo finds no routes from this project root, so their types are generated at the root.
  experiments: { ...productionConfig.experiments, typedRoutes: false },
};
