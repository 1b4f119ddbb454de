import * as v from 'valibot';
import { LIST_FORMAT_VERSION } from './list';
import { ListFileError } from './listFileError';

const SheafFileSchema = v.object({ formatVersion: v.unknown() });
const VersionSchema = v.object({ formatVersion: v.number() });

function parseJson(text: string): unknown {
  // trim() also removes a byte order mark, which JSON.parse rejects.
  const json = text.trim();
  if (json === '') throw new ListFileError({ kind: 'empty' });
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new ListFileError({ kind: 'invalidJson' }, { cause: error });
  }
}

/** Returns `value` with the defaults of `schema`. Throws a `ListFileError` for the first issue. */
export function parseFields<Output>(
  schema: v.GenericSchema<unknown, Output>,
  value: unknown,
): Output {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  const [{ path = [], input }] = result.issues;
  const fieldPath = path.map(({ key }) => (typeof key === 'number' ? key : String(key)));
  throw new ListFileError({
    kind: input === undefined ? 'missingField' : 'invalidField',
    fieldPath,
  });
}

/** Parses a JSON object with `formatVersion` 1. Throws a `ListFileError` for any other text. */
export function parseVersionedJson(text: string): object {
  const value = parseJson(text);
  if (!v.is(SheafFileSchema, value)) throw new ListFileError({ kind: 'unknownFormat' });
  const { formatVersion } = parseFields(VersionSchema, value);
  if (formatVersion !== LIST_FORMAT_VERSION) {
    throw new ListFileError({ kind: 'unsupportedVersion', formatVersion });
  }
  return value;
}

/** Returns compact JSON that `parseVersionedJson` reads, for files in app storage. */
export function formatVersionedJson(content: object): string {
  return JSON.stringify({ formatVersion: LIST_FORMAT_VERSION, ...content });
}
