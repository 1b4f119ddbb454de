const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withStringsXml,
  XML,
} = require('expo/config-plugins');

function withShortcutLabels(config, actions) {
  return withStringsXml(config, (modConfig) => {
    const items = actions.map(({ id, title }) =>
      AndroidConfig.Resources.buildResourceItem({ name: id, value: title }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });
}

function buildShortcutElement({ id, url }, packageName) {
  return {
    $: {
      'android:shortcutId': id,
      'android:icon': `@mipmap/${id}`,
      'android:shortcutShortLabel': `@string/${id}`,
    },
    intent: {
      $: {
        'android:action': 'android.intent.action.VIEW',
        'android:data': url,
        'android:targetPackage': packageName,
        'android:targetClass': `${packageName}.MainActivity`,
      },
    },
  };
}

function withShortcutsFile(config, actions) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      const shortcuts = {
        $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
        shortcut: actions.map((action) => buildShortcutElement(action, config.android.package)),
      };
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, 'xml/shortcuts.xml'),
        xml: { shortcuts },
      });
      return modConfig;
    },
  ]);
}

function withShortcutsMetadata(config) {
  const name = 'android.app.shortcuts';
  return withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter((item) => item.$['android:name'] !== name),
      { $: { 'android:name': name, 'android:resource': '@xml/shortcuts' } },
    ];
    return modConfig;
  });
}

/**
 * Declares `actions` in the app icon's long-press menu. Each opens its `url` as a deep link: through
 * a static shortcut on Android, and through modules/quick-action-links on iOS.
 *
 * The JavaScript API of expo-quick-actions loses the action that launches the app: on iOS under the
 * scene life cycle, and on Android when a widget update has already started the process.
 */
module.exports = function withQuickActions(config, { actions }) {
  const { backgroundColor } = config.android.adaptiveIcon;
  const iosActions = actions.map(({ id, title, url, iosIcon }) => ({
    id,
    title,
    icon: iosIcon,
    params: { url },
  }));
  const androidIcons = Object.fromEntries(
    actions.map(({ id, androidIcon }) => [id, { foregroundImage: androidIcon, backgroundColor }]),
  );
  return withPlugins(config, [
    ['expo-quick-actions', { iosActions, androidIcons }],
    [withShortcutLabels, actions],
    [withShortcutsFile, actions],
    withShortcutsMetadata,
  ]);
};
