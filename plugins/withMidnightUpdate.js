const fs = require('node:fs/promises');
const path = require('node:path');
const { withFinalizedMod } = require('expo/config-plugins');

const BASE_CLASS_FILE_NAME = 'MidnightWidgetProvider.java';
const PACKAGE_PATH = 'app/src/main/java/app/sheaf/mobile/widget';

/** Makes the providers that react-native-android-widget generates extend MidnightWidgetProvider. */
module.exports = function withMidnightUpdate(config) {
  return withFinalizedMod(config, [
    'android',
    async (modConfig) => {
      const packageDirectory = path.join(modConfig.modRequest.platformProjectRoot, PACKAGE_PATH);
      for (const fileName of await fs.readdir(packageDirectory)) {
        const filePath = path.join(packageDirectory, fileName);
        const source = await fs.readFile(filePath, 'utf8');
        await fs.writeFile(
          filePath,
          source.replace('extends RNWidgetProvider', 'extends MidnightWidgetProvider'),
        );
      }
      await fs.copyFile(
        path.join(__dirname, BASE_CLASS_FILE_NAME),
        path.join(packageDirectory, BASE_CLASS_FILE_NAME),
      );
      return modConfig;
    },
  ]);
};
