// Opens the app on a phone of its own for each user, and fails a test that logs a warning.
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { SESSION_STORAGE_KEY } from '../../src/services/session';
import type { TestMember } from './scenario';

interface PhoneOptions extends BrowserContextOptions {
  /** The URL with which the app is launched. */
  link?: string;
  /** Runs before the app loads, for example to intercept requests. */
  prepare?: (page: Page) => Promise<unknown>;
}

/** Opens the home screen of `member`, or Sign-in without one. */
type OpenApp = (
  member?: TestMember | null,
  options?: PhoneOptions,
) => Promise<Page>;

// Messages of the browser and of libraries, which the app cannot avoid.
const EXTERNAL_MESSAGES = [
  /^Failed to load resource/,
  /^WebSocket connection to/,
  /could not find scrollable ref|Couldn't find the scrollable node/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /Reduced motion setting is enabled/,
];

export const test = baseTest.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const warnings: string[] = [];

    await use(async (member, { link, prepare, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      collectWarnings(page, warnings);
      if (member) {
        await storeSession(page, member);
      }
      await prepare?.(page);
      // Playwright controls the browser's position and permission, unlike the simulated ones.
      const parameters = new URLSearchParams({
        location: 'browser',
        ...(link && { link }),
      });
      await page.goto(`/?${parameters}`);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(warnings).toEqual([]);
  },
});

export { expect };

function collectWarnings(page: Page, warnings: string[]): void {
  page.on('pageerror', error => warnings.push(error.stack ?? error.message));
  page.on('console', message => {
    const isWarning = ['error', 'warning'].includes(message.type());
    if (
      isWarning &&
      !EXTERNAL_MESSAGES.some(pattern => pattern.test(message.text()))
    ) {
      warnings.push(message.text());
    }
  });
}

/** Stores the session and the opened event once, so that a reload after sign-out stays signed out. */
async function storeSession(
  page: Page,
  { session, event }: TestMember,
): Promise<void> {
  await page.addInitScript(
    ({ storageKey, session, eventId }) => {
      if (localStorage.getItem('isSeeded') === null) {
        localStorage.setItem('isSeeded', 'true');
        localStorage.setItem(
          `user/${session.userId}/eventId`,
          JSON.stringify(eventId),
        );
        sessionStorage.setItem(storageKey, JSON.stringify(session));
      }
    },
    { storageKey: SESSION_STORAGE_KEY, session, eventId: event.id },
  );
}
