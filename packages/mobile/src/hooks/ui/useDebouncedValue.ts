// Delays a typed value, so that a search sends one request for each pause in typing.
import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

export function useDebouncedValue(value: string): string {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
