// Signs in through the screens, with the development identity provider.
import type { Page } from '@playwright/test';
import { tapButton } from './locators';

export async function signInAsNewUser(page: Page): Promise<void> {
  await tapButton(page, 'Continue with Test ID');
  await tapButton(page, /New user/);
}
