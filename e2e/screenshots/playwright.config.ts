import { defineConfig } from '@playwright/test';
import journeys from '../playwright.config';

export default defineConfig({
  ...journeys,
  globalSetup: '../support/prepare-template.ts',
  projects: [{ use: { locale: 'en-GB' } }],
});
