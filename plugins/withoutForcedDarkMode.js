const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** Some Android vendors invert the colours of a light app in dark mode unless it opts out. */
module.exports = function withoutForcedDarkMode(config) {
  return withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:forceDarkAllowed',
      value: 'false',
      targetApi: '29',
    });
    return stylesConfig;
  });
};
