export const LANGUAGES = ['en', 'es', 'de', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];
