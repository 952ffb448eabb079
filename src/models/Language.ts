export const LANGUAGES = [
  'en',
  'hi',
  'es',
  'fr',
  'de',
  'ar',
  'pt',
  'ru',
  'ja',
  'zh',
  'id',
  'tr',
] as const;

export type Language = (typeof LANGUAGES)[number];
export type Direction = 'ltr' | 'rtl';

/** Each language under its own name. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  ar: 'العربية',
  pt: 'Português',
  ru: 'Русский',
  ja: '日本語',
  zh: '简体中文',
  id: 'Bahasa Indonesia',
  tr: 'Türkçe',
};

export function getDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}
