const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

/** Adds `image`, 96 × 96 pixels, as the `notification_icon` drawable that notifications name. */
module.exports = function withNotificationIcon(config, { image }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await fs.cp(
        path.join(projectRoot, image),
        path.join(resourceDirectory, 'drawable-xxxhdpi/notification_icon.png'),
      );
      return modConfig;
    },
  ]);
};
