// The counts on the bottom tabs. A count of 0 shows no badge.

export function useTabBadges(): { questions: number; teach: number } {
  return { questions: 0, teach: 0 };
}
