import interCyrillic500 from '@fontsource/inter/files/inter-cyrillic-500-normal.woff2';
import interCyrillic700 from '@fontsource/inter/files/inter-cyrillic-700-normal.woff2';
import interLatin500 from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import interLatin700 from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import interLatinExt500 from '@fontsource/inter/files/inter-latin-ext-500-normal.woff2';
import interLatinExt700 from '@fontsource/inter/files/inter-latin-ext-700-normal.woff2';
import arabic500 from '@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-500-normal.woff2';
import arabic700 from '@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-700-normal.woff2';
import devanagari500 from '@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-500-normal.woff2';
import devanagari700 from '@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-700-normal.woff2';
import japanese500 from '@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-500-normal.woff2';
import chinese500 from '@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-500-normal.woff2';
import { Asset } from 'expo-asset';
import type { FontFile } from '../../services/PdfRenderer';

/** Each value is only an asset id: no font is read until a report needs it. */
const ASSET_IDS: Record<FontFile, number> = {
  'inter-latin-500': interLatin500,
  'inter-latin-700': interLatin700,
  'inter-latin-ext-500': interLatinExt500,
  'inter-latin-ext-700': interLatinExt700,
  'inter-cyrillic-500': interCyrillic500,
  'inter-cyrillic-700': interCyrillic700,
  'noto-sans-devanagari-devanagari-500': devanagari500,
  'noto-sans-devanagari-devanagari-700': devanagari700,
  'noto-sans-arabic-arabic-500': arabic500,
  'noto-sans-arabic-arabic-700': arabic700,
  'noto-sans-jp-japanese-500': japanese500,
  'noto-sans-sc-chinese-simplified-500': chinese500,
};

/** Resolves with the local URI of `file`. */
export async function downloadFontAsset(file: FontFile): Promise<string> {
  // In a release build this resolves the asset inside the app's package, without a network.
  const { localUri } = await Asset.fromModule(ASSET_IDS[file]).downloadAsync();
  if (localUri === null) throw new Error(`Font asset ${file} has no localUri`);
  return localUri;
}
