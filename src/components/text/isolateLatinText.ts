const LATIN_LETTER = /[a-z]/i;
const ARABIC_CHARACTER = /[\u0600-\u06FF]/;

/** Keeps the punctuation of Latin `text` in order in a right-to-left line: "R$", not "$R". */
export function isolateLatinText(text: string): string {
  return LATIN_LETTER.test(text) && !ARABIC_CHARACTER.test(text) ? `\u2066${text}\u2069` : text;
}
