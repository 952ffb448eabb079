import type { ComponentType } from 'react';

/** A bundled @fontsource file, named without its `-normal.woff2` suffix. */
export type FontFile =
  | `inter-${'latin' | 'latin-ext' | 'cyrillic'}-${500 | 700}`
  | `noto-sans-devanagari-devanagari-${500 | 700}`
  | `noto-sans-arabic-arabic-${500 | 700}`
  | 'noto-sans-jp-japanese-500'
  | 'noto-sans-sc-chinese-simplified-500';

export interface HtmlPreviewProps {
  html: string;
  /** What a screen reader says. */
  label: string;
}

export interface PdfRenderer {
  /** Resolves with the file's content in base64. */
  readFont: (file: FontFile) => Promise<string>;
  /** Prints `html` on A4 pages without margins, and resolves with the URI of a temporary file. */
  printToFile: (html: string) => Promise<string>;
  /** Fills its parent with `html`. It runs no script and follows no link. */
  HtmlPreview: ComponentType<HtmlPreviewProps>;
}
