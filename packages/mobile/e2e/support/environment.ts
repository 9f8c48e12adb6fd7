// Settings of a test run, from the environment.
import { spawnSync } from 'node:child_process';

export const API_PORT = process.env.E2E_API_PORT ?? '8001';
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8092';
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** `all` captures twelve variants of each screen, `sample` three. */
export const SCREENSHOT_MODE = process.env.SCREENSHOTS;

export function findChromium(): string {
  const lookup =
    'command -v chromium || command -v chromium-browser || command -v google-chrome';
  const executablePath =
    process.env.CHROMIUM_PATH ??
    spawnSync(lookup, { shell: true, encoding: 'utf8' }).stdout.trim();
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}
