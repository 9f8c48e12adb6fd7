// Speaks a status change through the screen reader.
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` when it appears or changes. */
export function useScreenReaderMessage(message: string | null): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
