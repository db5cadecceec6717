import { LIMITS } from '../ledger/limits';
import type { Result } from '../result';
import { parseRequiredText, removeInvisibleMarks, removeUnstorableCharacters } from '../text';

export type NameError = 'empty' | 'too_long';

/** Validates a typed name. Invisible marks are removed and white space is collapsed. */
export function parseName(text: string): Result<string, NameError> {
  const name = removeInvisibleMarks(removeUnstorableCharacters(text)).replace(/\s+/g, ' ');
  return parseRequiredText(name, LIMITS.nameLength);
}
