// Each language's name for itself, so that a reader finds theirs whichever language the app is in.

export const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'lg', label: 'Luganda' },
] as const;
