import assert from 'node:assert/strict';
import { LIST_MIME_TYPE, WIDGET_NAMES } from '../../app/Constants/appConfig';
import { FONT_FAMILY } from '../../app/Constants/typography';
import { addCheck } from './addCheck';
import type { GeneratedProject } from './generateProject';
import { listPermissions } from './listPermissions';

const MAIN_PATH = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_PATH}/AndroidManifest.xml`;
const RESOURCES_PATH = `${MAIN_PATH}/res`;
const PROVIDERS_PATH = `${MAIN_PATH}/java/app/sheaf/mobile/widget`;

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'com.android.vending.BILLING',
];

export function checkAndroidProject(project: GeneratedProject): void {
  const { assertFileContains, assertFileExists } = project;

  for (const widgetName of WIDGET_NAMES) {
    addCheck(`Android: declares the ${widgetName} widget with its preview and updates`, () => {
      const resourceName = widgetName.toLowerCase();
      assertFileContains(MANIFEST_PATH, `<receiver android:name=".widget.${widgetName}"`);
      assertFileContains(`${PROVIDERS_PATH}/${widgetName}.java`, 'extends MidnightWidgetProvider');
      assertFileExists(`${PROVIDERS_PATH}/MidnightWidgetProvider.java`);
      assertFileExists(`${RESOURCES_PATH}/drawable/${resourceName}_preview.png`);
      assertFileContains(
        `${RESOURCES_PATH}/xml/widgetprovider_${resourceName}.xml`,
        'android:updatePeriodMillis="1800000"',
      );
    });
  }

  addCheck('Android: bundles the fonts of the widgets', () => {
    for (const fontFamily of Object.values(FONT_FAMILY)) {
      assertFileExists(`${MAIN_PATH}/assets/fonts/${fontFamily}.ttf`);
    }
  });

  addCheck('Android: opens sheaf: links', () => {
    assertFileContains(MANIFEST_PATH, '<data android:scheme="sheaf"/>');
  });

  addCheck('Android: opens list files', () => {
    for (const mimeType of [LIST_MIME_TYPE, 'application/octet-stream']) {
      assertFileContains(MANIFEST_PATH, `android:scheme="content" android:mimeType="${mimeType}"`);
    }
  });

  addCheck('Android: shows the lists in the system file browser', () => {
    const manifestPath = 'modules/document-storage/android/src/main/AndroidManifest.xml';
    assertFileContains(manifestPath, 'android.content.action.DOCUMENTS_PROVIDER');
    assertFileContains(manifestPath, 'android:permission="android.permission.MANAGE_DOCUMENTS"');
  });

  addCheck('Android: autolinks the local modules', () => {
    project.assertLocalModulesLinked('android', ['document-storage', 'store-billing']);
  });

  addCheck('Android: turns allowBackup off', () => {
    assertFileContains(MANIFEST_PATH, 'android:allowBackup="false"');
  });

  addCheck('Android: requests only the expected permissions', () => {
    assert.deepEqual(listPermissions(project), EXPECTED_PERMISSIONS);
  });

  addCheck('Android: declares both quick actions with their icons', () => {
    assertFileContains(MANIFEST_PATH, 'android:resource="@xml/shortcuts"');
    assertFileContains(`${RESOURCES_PATH}/xml/shortcuts.xml`, 'android:data="sheaf://quick-add"');
    assertFileContains(`${RESOURCES_PATH}/xml/shortcuts.xml`, 'android:data="sheaf://habits"');
    assertFileExists(`${RESOURCES_PATH}/mipmap-anydpi-v26/action_new_task.xml`);
    assertFileExists(`${RESOURCES_PATH}/mipmap-anydpi-v26/action_check_in.xml`);
  });

  addCheck('Android: has a monochrome launcher icon', () => {
    assertFileContains(`${RESOURCES_PATH}/mipmap-anydpi-v26/ic_launcher.xml`, '<monochrome');
  });

  addCheck('Android: has the notification icon', () => {
    assertFileExists(`${RESOURCES_PATH}/drawable-xxxhdpi/notification_icon.png`);
  });

  addCheck('Android: adds the Maven repository of Notifee', () => {
    assertFileContains('android/gradle.properties', '@notifee/react-native/android/libs');
  });

  addCheck('Android: keeps the English interface left to right in every locale', () => {
    assertFileContains(
      `${RESOURCES_PATH}/values/strings.xml`,
      'name="ExpoLocalization_supportsRTL" translatable="false">false<',
    );
  });

  addCheck('Android: draws edge to edge', () => {
    assertFileContains('android/gradle.properties', 'edgeToEdgeEnabled=true');
  });

  addCheck('Android: starts on the splash screen', () => {
    assertFileContains(MANIFEST_PATH, 'android:theme="@style/BootTheme"');
    assertFileExists(`${RESOURCES_PATH}/drawable-xxxhdpi/bootsplash_logo.png`);
  });
}
