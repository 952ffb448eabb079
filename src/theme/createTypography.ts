import type { TextStyle } from 'react-native';
import type { Language } from '../models/Language';

const FONT_WEIGHTS = { medium: '500', semibold: '600', bold: '700' } as const;

interface ScriptStyle {
  /** The prefix of the names in `FONT_ASSETS`. Null selects the system font. */
  family: string | null;
  /** Devanagari and Arabic marks extend far above and below the line. */
  minLineHeightRatio: number;
  /** Letter spacing breaks the joins of connected scripts. */
  hasLetterSpacing: boolean;
}

const LATIN_SCRIPT: ScriptStyle = {
  family: 'Inter',
  minLineHeightRatio: 1,
  hasLetterSpacing: true,
};
const CJK_SCRIPT: ScriptStyle = { family: null, minLineHeightRatio: 1.35, hasLetterSpacing: false };

const SCRIPTS_BY_LANGUAGE: Partial<Record<Language, ScriptStyle>> = {
  hi: { family: 'NotoSansDevanagari', minLineHeightRatio: 1.5, hasLetterSpacing: false },
  ar: { family: 'NotoSansArabic', minLineHeightRatio: 1.65, hasLetterSpacing: false },
  ja: CJK_SCRIPT,
  zh: CJK_SCRIPT,
};

export function createTypography(language: Language) {
  const { family, minLineHeightRatio, hasLetterSpacing } =
    SCRIPTS_BY_LANGUAGE[language] ?? LATIN_SCRIPT;

  function createTextStyle(
    weight: keyof typeof FONT_WEIGHTS,
    fontSize: number,
    lineHeight: number,
    letterSpacing = 0,
  ): TextStyle {
    return {
      // On Android, `fontWeight` replaces a font that was loaded at run time with the system font.
      ...(family ? { fontFamily: `${family}-${weight}` } : { fontWeight: FONT_WEIGHTS[weight] }),
      fontSize,
      lineHeight: Math.max(lineHeight, Math.ceil(fontSize * minLineHeightRatio)),
      letterSpacing: hasLetterSpacing ? letterSpacing : 0,
    };
  }

  return {
    amount: createTextStyle('bold', 38, 46, -1.4),
    display: createTextStyle('bold', 32, 38, -1),
    title: createTextStyle('bold', 26, 32, -0.7),
    subtitle: createTextStyle('bold', 20, 26, -0.4),
    heading: createTextStyle('bold', 17, 22, -0.2),
    bodyStrong: createTextStyle('semibold', 15, 20),
    body: createTextStyle('medium', 15, 21),
    captionStrong: createTextStyle('semibold', 13, 18),
    caption: createTextStyle('medium', 13, 18),
    label: createTextStyle('semibold', 11, 14),
  };
}

export type Typography = ReturnType<typeof createTypography>;
