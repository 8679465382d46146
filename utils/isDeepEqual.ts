// Structural equality of JSON values.
import { hashKey } from '@tanstack/react-query';

/** Ignores the order of properties, and treats an undefined property as absent. */
export function isDeepEqual(first: unknown, second: unknown): boolean {
  return hashKey([first]) === hashKey([second]);
}
