import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

const SMALL_PHONE = { width: 320, height: 640 };

/** One project for each variant. `--project dark` or `--grep calendar` captures a part. */
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'captureScreenshots.ts',
  outputDir: '../test-results',
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'narrow', use: { viewport: SMALL_PHONE } },
    { name: 'wide', use: { viewport: { width: 430, height: 932 } } },
    // Chromium applies `text-size-adjust` only under mobile emulation.
    { name: 'large-text', use: { isMobile: true }, metadata: { textScale: '130%' } },
    ...['de', 'ru', 'hi', 'ar', 'ja'].map((language) => ({
      name: language,
      use: { viewport: SMALL_PHONE },
      metadata: { language },
    })),
  ],
});
