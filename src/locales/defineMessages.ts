export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Makes the compiler require the same keys in both languages. */
export function defineMessages<T>(messages: { en: T; es: NoInfer<T> }): Record<Language, T> {
  return messages;
}
