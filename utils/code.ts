// Reads a one-time code from what is typed or pasted into its input.
import { CODE_LENGTH } from '../constants/limits';

const STANDALONE_CODE = new RegExp(`(?:^|\\D)(\\d{${CODE_LENGTH}})(?!\\d)`);

/** A whole code or SMS pasted after `previousCode` replaces it. Otherwise the first digits count. */
export function extractCode(text: string, previousCode: string): string {
  const addedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  return STANDALONE_CODE.exec(addedText)?.[1] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
