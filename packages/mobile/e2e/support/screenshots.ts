// Captures the current screen in each language, appearance and width. Without SCREENSHOTS it does nothing.
import type { Page } from '@playwright/test';
import path from 'node:path';
import { LANGUAGES, type Language } from '../../src/i18n/languages';
import { SCREENSHOT_MODE } from './environment';

interface Variant {
  language: Language;
  colorScheme: 'light' | 'dark';
  width: 320 | 390;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const HEIGHTS = { 320: 640, 390: 844 };
// Lets the sheet and the map follow a new window size.
const LAYOUT_DELAY_MS = 500;

const DEFAULT_VARIANT: Variant = {
  language: 'en',
  colorScheme: 'light',
  width: 390,
};
const SAMPLE_VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { language: 'hr', colorScheme: 'dark', width: 390 },
  { language: 'de', colorScheme: 'light', width: 320 },
];
const ALL_VARIANTS = ([390, 320] as const).flatMap(width =>
  LANGUAGES.flatMap(language =>
    (['light', 'dark'] as const).map(colorScheme => ({
      language,
      colorScheme,
      width,
    })),
  ),
);

export async function captureScreen(page: Page, name: string): Promise<void> {
  if (!SCREENSHOT_MODE) {
    return;
  }
  for (const variant of SCREENSHOT_MODE === 'all'
    ? ALL_VARIANTS
    : SAMPLE_VARIANTS) {
    await applyVariant(page, variant);
    const variantName = `${variant.language}-${variant.colorScheme}-${variant.width}`;
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`),
    });
  }
  await applyVariant(page, DEFAULT_VARIANT);
}

async function applyVariant(
  page: Page,
  { language, colorScheme, width }: Variant,
): Promise<void> {
  await page.setViewportSize({ width, height: HEIGHTS[width] });
  await page.emulateMedia({ colorScheme });
  await page.evaluate(`applyLanguage('${language}')`);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}
