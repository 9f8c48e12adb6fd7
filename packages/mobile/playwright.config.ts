// End-to-end tests drive the browser preview against the real server, on their own ports and database.
import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
  SCREENSHOT_MODE,
} from './e2e/support/environment';

// A release bundle renders several times faster. The screenshot run keeps React's warnings.
const PREVIEW_IS_DEV = String(!!SCREENSHOT_MODE);

export default defineConfig({
  testDir: 'e2e',
  // A *.screens.ts file only reaches states for `npm run screenshots`.
  testMatch: SCREENSHOT_MODE ? /\.(spec|screens)\.ts$/ : /\.spec\.ts$/,
  fullyParallel: true,
  workers: 2,
  forbidOnly: !!process.env.CI,
  timeout: SCREENSHOT_MODE ? 600_000 : 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    // Far from the events' Europe/Zagreb, so that a time in the device's zone fails a test.
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        // Chromium would spend a second of CPU on the address bar of each window.
        '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,PreloadTopChromeWebUI',
      ],
    },
  },
  webServer: [
    {
      command: '.venv/bin/python -m dev serve-e2e',
      cwd: '../server',
      env: { API_PORT },
      url: `${API_URL}/health`,
      timeout: 120_000,
    },
    {
      command: `npm run preview -- --port ${PREVIEW_PORT}`,
      env: { API_PORT, PREVIEW_IS_DEV },
      // Requesting the bundle builds it before the first test.
      url: `${PREVIEW_URL}/dev/browserEntry.bundle?platform=web&dev=${PREVIEW_IS_DEV}`,
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
  ],
});
