import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { dependencies } from '../../package.json';
import type { GeneratedProject } from './generateProject';

const MANIFEST_NAME = 'AndroidManifest.xml';

function readSourceManifests({ resolvePath, readText }: GeneratedProject): string[] {
  const gradleProjectPaths = [
    'android/app',
    ...readdirSync(resolvePath('modules')).map((name) => `modules/${name}/android`),
    ...Object.keys(dependencies).map((name) => `node_modules/${name}/android`),
  ];
  return gradleProjectPaths
    .map((projectPath) => `${projectPath}/src/main/${MANIFEST_NAME}`)
    .filter((manifestPath) => existsSync(resolvePath(manifestPath)))
    .map(readText);
}

/** Notifee declares its permissions in an Android archive inside its package. */
function readNotifeeManifests({ resolvePath }: GeneratedProject): string[] {
  const repositoryDirectory = resolvePath('node_modules/@notifee/react-native/android/libs');
  return readdirSync(repositoryDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.aar'))
    .map((filePath) => unzipSync(readFileSync(path.join(repositoryDirectory, filePath))))
    .flatMap(({ [MANIFEST_NAME]: bytes }) => (bytes ? strFromU8(bytes) : []));
}

/**
 * Returns the permissions that remain when Gradle merges the app's manifest with its packages'.
 * Libraries that Gradle downloads are not covered.
 */
export function listPermissions(project: GeneratedProject): string[] {
  const elements = [...readSourceManifests(project), ...readNotifeeManifests(project)].flatMap(
    (manifest) => manifest.match(/<uses-permission[^>]*>/g) ?? [],
  );
  const getName = (element: string): string => element.replace(/.*android:name="(.*?)".*/s, '$1');
  const blockedNames = elements.filter((element) => element.includes('"remove"')).map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !blockedNames.includes(name)).sort();
}
