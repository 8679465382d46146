// Helpers for text in any script.

/** Counts code points, as the server's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns the first letters of the first two words of `name`, or "?" for a deleted user's empty name. */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => Array.from(word)[0]?.toUpperCase() ?? '').join('') || '?';
}

/** Joins the parts of a metadata line with a middle dot, leaving out the empty ones. */
export function joinMetadata(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
