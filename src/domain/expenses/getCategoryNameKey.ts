/** Lowercasing Turkish İ gives `i` followed by a combining dot. */
const DOTTED_I = /i\u0307/g;

/** Names with equal keys are duplicates: they differ only in case, spacing or Unicode form. */
export function getCategoryNameKey(name: string): string {
  return (
    name
      .normalize('NFKC')
      .trim()
      .replace(/\s+/g, ' ')
      // Uppercasing first makes ß equal to SS, and Turkish ı equal to I.
      .toUpperCase()
      .toLowerCase()
      .replace(DOTTED_I, 'i')
  );
}
