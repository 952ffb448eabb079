import { chromium } from '@playwright/test';
import { chromiumLaunchOptions } from '../e2e/chromiumLaunchOptions';
import { buildLogoSvg } from '../src/theme/buildLogoSvg';

const SINGLE_COLOR = { background: null, sunColor: '#FFFFFF', rayColor: '#FFFFFF' };
/** Android masks an adaptive icon to about the central 61% of its image. */
const ADAPTIVE_SCALE = 0.66;

const ICONS = [
  { name: 'icon', size: 1024, options: { cornerRadius: 0 } },
  { name: 'splash-icon', size: 512, options: {} },
  { name: 'adaptive-icon', size: 1024, options: { background: null, scale: ADAPTIVE_SCALE } },
  { name: 'monochrome-icon', size: 1024, options: { ...SINGLE_COLOR, scale: ADAPTIVE_SCALE } },
  { name: 'notification-icon', size: 96, options: { ...SINGLE_COLOR, scale: 1.2 } },
];

const browser = await chromium.launch(chromiumLaunchOptions);
for (const { name, size, options } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin: 0; display: grid">${buildLogoSvg(options)}</body>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
