/** HTML that is never split between pages. */
export interface Block {
  html: string;
  /** An upper bound on its height, in 20-pixel lines. */
  lineCount: number;
}

/** Splits between rows, and repeats `head` on each page. */
export interface Table {
  head: Block;
  rows: Block[];
}

export type PageItem = Block | Table;
