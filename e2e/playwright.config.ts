import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './support/launchOptions';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/globalSetup.ts',
  outputDir: `../test-results/${process.pid}`,
  fullyParallel: true,
  reporter: 'dot',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
    launchOptions: LAUNCH_OPTIONS,
  },
});
