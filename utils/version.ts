// Compares dotted version numbers.

/** Compares part by part as numbers, so 1.9 is older than 1.10. A missing part is 0. */
export function isVersionOlder(version: string, otherVersion: string): boolean {
  const parseParts = (text: string) => text.split('.').map((part) => Number.parseInt(part, 10) || 0);
  const parts = parseParts(version);
  const differences = parseParts(otherVersion).map((otherPart, index) => (parts[index] ?? 0) - otherPart);
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}
