/** Paths are relative to their location and separated by `/`. */
export const ROOT_PATH = '';

export function joinPath(directoryPath: string, name: string): string {
  return directoryPath === ROOT_PATH ? name : `${directoryPath}/${name}`;
}

export function splitPath(path: string): string[] {
  return path === ROOT_PATH ? [] : path.split('/');
}

export function getParentPath(path: string): string {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 0));
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getPathDepth(path: string): number {
  return splitPath(path).length;
}

/** Returns true when `path` is `directoryPath` or one of its descendants. */
export function isWithinDirectory(path: string, directoryPath: string): boolean {
  return (
    directoryPath === ROOT_PATH || path === directoryPath || path.startsWith(`${directoryPath}/`)
  );
}

/** Returns every directory above `path`, except the root. */
export function getAncestorPaths(path: string): string[] {
  const parentPath = getParentPath(path);
  return parentPath === ROOT_PATH ? [] : [...getAncestorPaths(parentPath), parentPath];
}
