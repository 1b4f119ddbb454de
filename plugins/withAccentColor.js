const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** Colors Android's date and time dialogs and its text handles with `primaryColor` of app.json. */
module.exports = function withAccentColor(config) {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return modConfig;
  });
};
