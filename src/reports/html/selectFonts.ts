import type { Language } from '../../models/Language';
import type { FontFile } from '../../services/PdfRenderer';

export interface ReportFont {
  family: string;
  /** Matches text that needs this font. */
  pattern: RegExp;
  /** By CSS `font-weight` descriptor. */
  files: Record<string, FontFile>;
}

const ALPHABETIC_FONTS: ReportFont[] = [
  {
    family: 'Inter Latin',
    pattern: /[ -\u00FF]/,
    files: { 500: 'inter-latin-500', 700: 'inter-latin-700' },
  },
  {
    // Also has the currency signs other than €, such as ₹, ₺ and ₽.
    family: 'Inter Latin Extended',
    pattern: /[\u0100-\u02FF\u1E00-\u1EFF\u20A0-\u20AB\u20AD-\u20C0]/,
    files: { 500: 'inter-latin-ext-500', 700: 'inter-latin-ext-700' },
  },
  {
    family: 'Inter Cyrillic',
    pattern: /[\u0400-\u04FF№]/,
    files: { 500: 'inter-cyrillic-500', 700: 'inter-cyrillic-700' },
  },
  {
    family: 'Noto Devanagari',
    pattern: /[\u0900-\u097F]/,
    files: {
      500: 'noto-sans-devanagari-devanagari-500',
      700: 'noto-sans-devanagari-devanagari-700',
    },
  },
  {
    family: 'Noto Arabic',
    pattern: /[\u0600-\u06FF\u0750-\u077F\uFB50-\uFDFF\uFE70-\uFEFC]/,
    files: { 500: 'noto-sans-arabic-arabic-500', 700: 'noto-sans-arabic-arabic-700' },
  },
];

// Each font lacks Han characters that the other has, so such text needs both. A file is 1.1 MB,
// so one serves every weight.
const CJK_PATTERN = /[\u3000-\u30FF\u3400-\u9FFF\uFF00-\uFFEF]/;
const KANA_PATTERN = /[\u3041-\u30FF]/;
const JAPANESE_FONT: ReportFont = {
  family: 'Noto Japanese',
  pattern: CJK_PATTERN,
  files: { '500 700': 'noto-sans-jp-japanese-500' },
};
const CHINESE_FONT: ReportFont = {
  family: 'Noto Chinese',
  pattern: CJK_PATTERN,
  files: { '500 700': 'noto-sans-sc-chinese-simplified-500' },
};

/** The fonts for the scripts in `text`, in fallback order. */
export function selectFonts(text: string, language: Language): ReportFont[] {
  // The two languages draw some shared Han characters differently, and the first font wins.
  const isJapanese = language === 'ja' || (language !== 'zh' && KANA_PATTERN.test(text));
  const cjkFonts = isJapanese ? [JAPANESE_FONT, CHINESE_FONT] : [CHINESE_FONT, JAPANESE_FONT];
  return [...ALPHABETIC_FONTS, ...cjkFonts].filter(({ pattern }) => pattern.test(text));
}
