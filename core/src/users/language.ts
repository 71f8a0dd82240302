export const LANGUAGES = ['es', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Maps a device locale (`en-US`, `en_US`) to a language; Spanish by default. */
export function selectLanguage(localeTag: string): Language {
  return /^en($|[-_])/i.test(localeTag) ? 'en' : 'es';
}
