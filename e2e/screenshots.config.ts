import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

/** One project for each language. `--project de` or `--grep calendar` captures a part. */
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'captureScreenshots.ts',
  outputDir: '../test-results',
  projects: ['en', 'de', 'ru', 'hi', 'ar', 'ja'].map((name) => ({ name })),
});
