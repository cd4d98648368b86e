import { execSync } from 'node:child_process';

/** The browser installed on this machine, so that Playwright downloads none. */
export const chromiumPath = (): string =>
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser || command -v google-chrome', {
    encoding: 'utf8',
  }).trim();
