export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Compares two JSON values deeply. Key order is ignored, and an undefined key counts as absent. */
export function isJsonEqual(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (Array.isArray(first) && Array.isArray(second)) {
    return (
      first.length === second.length &&
      first.every((item, index) => isJsonEqual(item, second[index]))
    );
  }
  if (!isJsonObject(first) || !isJsonObject(second)) return false;
  return (
    Object.keys(first).every((key) => isJsonEqual(first[key], second[key])) &&
    Object.keys(second).every((key) => Object.hasOwn(first, key) || second[key] === undefined)
  );
}
