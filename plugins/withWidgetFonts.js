const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const TARGET_DIRECTORY = 'targets/widgets';

/**
 * Copies `fonts` into the iOS widget target, whose Info.plist lists them. The extension is a
 * separate process, so the fonts that the app loads at run time are not available to it.
 */
module.exports = function withWidgetFonts(config, { fonts }) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      for (const fontPath of fonts) {
        await fs.copyFile(
          path.join(projectRoot, fontPath),
          path.join(projectRoot, TARGET_DIRECTORY, path.basename(fontPath)),
        );
      }
      return modConfig;
    },
  ]);
};
