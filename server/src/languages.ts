export const languages = ['en', 'es'] as const;
export type Language = (typeof languages)[number];

/** The language for a tag such as "es-MX", or for the first one of an Accept-Language header. */
export function languageOf(tag: string | undefined): Language {
  return tag?.startsWith('es') ? 'es' : 'en';
}
