// Converts between wall-clock text and the native picker's dates. The picker runs in UTC,
// which has no skipped or repeated hour, so the device's timezone cannot shift a value.
import type { DateTimePickerProps } from '../dependencies';

type PickerMode = DateTimePickerProps['mode'];

interface PickerOptions {
  mode: PickerMode;
  value: Date;
  minimumDate?: Date;
  timeZoneName: string;
}

function parsePickerValue(mode: PickerMode, text: string): Date {
  return new Date(
    mode === 'date' ? `${text}T00:00:00Z` : `2000-01-01T${text}:00Z`,
  );
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  const isoText = date.toISOString();
  return mode === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16);
}

export function buildPickerOptions({
  mode,
  value,
  minimumDate,
}: Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate'>): PickerOptions {
  const hasMinimum = mode === 'date' && minimumDate !== undefined;
  // iOS displays the minimum in place of an earlier value, but reports no change.
  const clampedValue = hasMinimum && value < minimumDate ? minimumDate : value;
  return {
    mode,
    value: parsePickerValue(mode, clampedValue),
    minimumDate: hasMinimum ? parsePickerValue(mode, minimumDate) : undefined,
    timeZoneName: 'UTC',
  };
}
