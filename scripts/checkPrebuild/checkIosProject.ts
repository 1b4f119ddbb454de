import assert from 'node:assert/strict';
import { APP_GROUP_ID, LIST_MIME_TYPE, LIST_UTI } from '../../app/Constants/appConfig';
import { FONT_FAMILY } from '../../app/Constants/typography';
import { addCheck } from './addCheck';
import type { GeneratedProject } from './generateProject';

const APP_INFO_PATH = 'ios/Sheaf/Info.plist';
const WIDGETS_INFO_PATH = 'targets/widgets/Info.plist';
const XCODE_PROJECT_PATH = 'ios/Sheaf.xcodeproj/project.pbxproj';
const ENTITLEMENTS_PATHS = [
  'ios/Sheaf/Sheaf.entitlements',
  'ios/.targets/SheafWidgets/generated.entitlements',
];

type PlistValue = boolean | string | string[];

function formatPlistValue(value: PlistValue): string {
  if (Array.isArray(value)) return `<array>${value.map(formatPlistValue).join('')}</array>`;
  return typeof value === 'string' ? `<string>${value}</string>` : `<${value}/>`;
}

export function checkIosProject(project: GeneratedProject): void {
  const { assertFileContains, assertFileExists } = project;

  /** Passes if `key` has `expectedValue` at any depth of the property list. */
  function assertPlistEntry(filePath: string, key: string, expectedValue: PlistValue): void {
    const expectedXml = `<key>${key}</key>${formatPlistValue(expectedValue)}`;
    const compactXml = project.readText(filePath).replace(/>\s+</g, '><');
    assert.ok(compactXml.includes(expectedXml), `${filePath} lacks ${expectedXml}`);
  }

  addCheck('iOS: adopts the scene life cycle, which the iOS 27 SDK requires at launch', () => {
    assertPlistEntry(APP_INFO_PATH, 'UISceneDelegateClassName', 'EXExpoAppSceneDelegate');
    assertFileContains('ios/Sheaf/AppDelegate.swift', 'ExpoReactNativeFactoryProvider');
  });

  addCheck('iOS: embeds the widget extension', () => {
    assertFileContains(XCODE_PROJECT_PATH, 'SheafWidgets.appex in Embed Foundation Extensions');
  });

  addCheck('iOS: gives the app and the widgets one deployment target', () => {
    const settings = project.readText(XCODE_PROJECT_PATH).match(/IPHONEOS_DEPLOYMENT_TARGET.*/g);
    assert.deepEqual([...new Set(settings)], ['IPHONEOS_DEPLOYMENT_TARGET = 16.4;']);
  });

  addCheck('iOS: puts the app and the widgets in the App Group', () => {
    for (const filePath of ENTITLEMENTS_PATHS) {
      assertPlistEntry(filePath, 'com.apple.security.application-groups', [APP_GROUP_ID]);
    }
    assertPlistEntry(WIDGETS_INFO_PATH, 'AppGroupIdentifier', APP_GROUP_ID);
  });

  addCheck('iOS: bundles the fonts of the widgets', () => {
    const fileNames = Object.values(FONT_FAMILY).map((fontFamily) => `${fontFamily}.ttf`);
    assertPlistEntry(WIDGETS_INFO_PATH, 'UIAppFonts', fileNames);
    for (const fileName of fileNames) assertFileExists(`targets/widgets/${fileName}`);
  });

  addCheck('iOS: opens sheaf: links', () => {
    assertPlistEntry(APP_INFO_PATH, 'CFBundleURLSchemes', ['sheaf', 'app.sheaf.mobile']);
  });

  addCheck('iOS: opens list files', () => {
    assertPlistEntry(APP_INFO_PATH, 'UTTypeIdentifier', LIST_UTI);
    assertPlistEntry(APP_INFO_PATH, 'public.filename-extension', ['sheaf']);
    assertPlistEntry(APP_INFO_PATH, 'public.mime-type', [LIST_MIME_TYPE]);
    assertPlistEntry(APP_INFO_PATH, 'LSItemContentTypes', [LIST_UTI]);
  });

  addCheck('iOS: shows the lists in Files', () => {
    assertPlistEntry(APP_INFO_PATH, 'UIFileSharingEnabled', true);
    assertPlistEntry(APP_INFO_PATH, 'LSSupportsOpeningDocumentsInPlace', true);
  });

  addCheck('iOS: keeps the MMKV settings out of Files', () => {
    assertPlistEntry(APP_INFO_PATH, 'AppGroupIdentifier', APP_GROUP_ID);
  });

  addCheck('iOS: autolinks the local modules', () => {
    project.assertLocalModulesLinked('apple', [
      'document-storage',
      'quick-action-links',
      'store-billing',
    ]);
  });

  addCheck('iOS: requests only the expected permissions', () => {
    const keys = project.readText(APP_INFO_PATH).match(/\w+UsageDescription/g);
    assert.deepEqual(keys, ['NSFaceIDUsageDescription', 'NSLocalNetworkUsageDescription']);
    // The second key is the development client's, and this build phase removes it.
    assertFileContains(XCODE_PROJECT_PATH, 'Strip Local Network Keys for Release');
  });

  addCheck('iOS: declares both quick actions', () => {
    assertPlistEntry(APP_INFO_PATH, 'url', 'sheaf://quick-add');
    assertPlistEntry(APP_INFO_PATH, 'url', 'sheaf://habits');
  });

  addCheck('iOS: declares no tracking in the privacy manifest', () => {
    assertPlistEntry('ios/Sheaf/PrivacyInfo.xcprivacy', 'NSPrivacyTracking', false);
  });

  addCheck('iOS: starts on the splash screen', () => {
    assertPlistEntry(APP_INFO_PATH, 'UILaunchStoryboardName', 'BootSplash');
    assertFileContains('ios/Sheaf/AppDelegate.swift', 'RNBootSplash.initWithStoryboard');
  });
}
