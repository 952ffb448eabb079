import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './e2e/chromiumLaunchOptions';

const EXPORT_URL = 'http://127.0.0.1:8190';
/** Set PREVIEW_URL to test a running `npm run dev` instead of a new export. */
const PREVIEW_URL = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL ?? EXPORT_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    launchOptions: chromiumLaunchOptions,
  },
  webServer: PREVIEW_URL
    ? undefined
    : { command: 'npm run preview', url: EXPORT_URL, timeout: 600_000 },
});
