export const MAX_TITLE_LENGTH = 500;
export const MAX_NAME_LENGTH = 100;

export type TitleProblem = { kind: 'empty' } | { kind: 'tooLong'; maxLength: number };

/** Validates a title or name after trimming. Length counts code points, not UTF-16 units. */
export function findTitleProblem(title: string, maxLength: number): TitleProblem | null {
  const trimmedTitle = title.trim();
  if (trimmedTitle === '') return { kind: 'empty' };
  if (trimmedTitle.length > maxLength && Array.from(trimmedTitle).length > maxLength) {
    return { kind: 'tooLong', maxLength };
  }
  return null;
}
