// iOS drops a modal that is presented while another is dismissing, so the second one waits.
import { useEffect, useState } from 'react';

const DISMISSAL_DURATION_MS = 150;

let dismissalEndTime = 0;

/** Calls `present` once no modal is dismissing. Returns the function that records the dismissal. */
function schedulePresentation(present: () => void): () => void {
  const delayMs = Math.min(
    dismissalEndTime - Date.now(),
    DISMISSAL_DURATION_MS,
  );
  const timer = setTimeout(present, Math.max(delayMs, 0));
  return () => {
    clearTimeout(timer);
    dismissalEndTime = Date.now() + DISMISSAL_DURATION_MS;
  };
}

/** The calling component must be mounted only while its modal is open. */
export function useCanPresentModal(): boolean {
  const [canPresent, setCanPresent] = useState(false);
  useEffect(() => schedulePresentation(() => setCanPresent(true)), []);
  return canPresent;
}
