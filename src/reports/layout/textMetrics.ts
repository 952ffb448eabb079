/**
 * Text cannot be measured before it is printed, so widths are overestimated, as in a terminal: a
 * narrow character takes one cell of this many ems, and any other character two.
 */
const CELL_WIDTH_EM = 0.65;
/** Digits, punctuation, lower case, Arabic and Devanagari, without wide letters such as m and ш. */
const NARROW_CHARACTERS =
  /[ !'-:a-ln-vxyzß-ÿа-езийклн-ухцчъьэя\u0600-\u0632\u0637-\u06FF\u0900-\u097F\u00A0]/g;
const ZERO_WIDTH_CHARACTERS = /[\u200B-\u200F\u2066-\u2069]/g;

function countCells(text: string): number {
  const visibleText = text.replace(ZERO_WIDTH_CHARACTERS, '');
  return visibleText.length + visibleText.replace(NARROW_CHARACTERS, '').length;
}

/** In pixels, for `text` on one line. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return Math.ceil(countCells(text) * CELL_WIDTH_EM * fontSize);
}

/** The lines that `text` takes in `width` pixels. A word wider than a line breaks anywhere. */
export function estimateLineCount(text: string, width: number, fontSize: number): number {
  const cellsPerLine = Math.floor(width / (CELL_WIDTH_EM * fontSize));
  let lineCount = 0;
  let freeCellCount = 0;
  for (const word of text.match(/[^ \t\r\n]+/g) ?? []) {
    const cellCount = countCells(word);
    if (cellCount < freeCellCount) {
      freeCellCount -= cellCount + 1;
    } else {
      const wordLineCount = Math.ceil(cellCount / cellsPerLine);
      lineCount += wordLineCount;
      freeCellCount = wordLineCount * cellsPerLine - cellCount;
    }
  }
  return lineCount;
}
