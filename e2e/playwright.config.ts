import { defineConfig } from '@playwright/test';
import { chromiumPath } from '../backend/scripts/chromium';

export default defineConfig({
  globalSetup: './support/prepare-template.ts',
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 360, height: 640 },
    // Far from Cairo on purpose: no screen may show the device's own time.
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'ar', testDir: 'app', use: { locale: 'ar-EG' } },
    { name: 'en', testDir: 'app', use: { locale: 'en-GB' } },
    { name: 'console-ar', testDir: 'console', use: { locale: 'ar-EG' } },
    { name: 'console', testDir: 'console', use: { locale: 'en-GB' } },
  ],
});
