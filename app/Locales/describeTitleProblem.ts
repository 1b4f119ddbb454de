import type { TitleProblem } from '@Domain/title';
import { getText } from './getText';

/** Returns the inline message for a title or name field, or null when there is no problem. */
export function describeTitleProblem(
  problem: TitleProblem | null,
  fieldName: 'title' | 'name',
): string | null {
  if (problem === null) return null;
  if (problem.kind === 'empty') return getText(`common.${fieldName}Required`);
  return getText('common.tooLong', { maxLength: problem.maxLength });
}
