export const DELETION_KEYWORD = 'DELETE';

const ACCENTS_AND_DIRECTION_MARKS = /[\u0300-\u036F\u200E\u200F]/g;

/** Also equates full-width with ASCII letters, and Turkish dotted with dotless I. */
function foldCase(text: string): string {
  return text.normalize('NFKD').replace(ACCENTS_AND_DIRECTION_MARKS, '').trim().toUpperCase();
}

/** `translatedKeyword` serves keyboards without Latin letters. */
export function isDeletionConfirmed(text: string, translatedKeyword: string): boolean {
  return [DELETION_KEYWORD, foldCase(translatedKeyword)].includes(foldCase(text));
}
