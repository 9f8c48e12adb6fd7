// Says why an action failed. It renders nothing without an error.
import type { ReactNode } from 'react';
import { Notice } from '../../components/feedback/Notice';
import { describeError } from '../../services/api/errorMessages';

export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  return error && <Notice tone="danger" message={describeError(error)} />;
}
