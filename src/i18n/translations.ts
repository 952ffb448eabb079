import type { Language } from '../models/Language';
import ar from './locales/ar.json';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import hi from './locales/hi.json';
import id from './locales/id.json';
import ja from './locales/ja.json';
import pt from './locales/pt.json';
import ru from './locales/ru.json';
import tr from './locales/tr.json';
import zh from './locales/zh.json';

/** English is the source. The other languages are model-translated. */
export const TRANSLATIONS: Record<Language, object> = {
  en,
  hi,
  es,
  fr,
  de,
  ar,
  pt,
  ru,
  ja,
  zh,
  id,
  tr,
};
