export const LANGUAGES = ['hi', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One value per interface language. */
export type Localized<Value = string> = Record<Language, Value>;
