// The report's figures as text in the current language.
import { getLanguage } from '../../i18n';
import { formatMinutes } from '../../i18n/formats';

const MISSING_VALUE = '–';

export function formatCount(count: number): string {
  return count.toLocaleString(getLanguage());
}

export function formatSeconds(seconds: number | null): string {
  return seconds === null ? MISSING_VALUE : formatMinutes(seconds / 60);
}
