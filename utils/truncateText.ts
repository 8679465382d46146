// Shortens text for a place where `numberOfLines` cannot, such as the middle of a sentence.

/** The result has at most `maxLength` characters, its ellipsis included. */
export function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  if (characters.length <= maxLength) return text;
  const start = characters.slice(0, maxLength - 1).join('');
  return `${start.trimEnd()}…`;
}
