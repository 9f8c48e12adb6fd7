// Confirms a dispatcher's action, runs it, and shows its refusal.
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import {
  ConfirmSheet,
  type ConfirmSheetProps,
} from '../../components/sheets/ConfirmSheet';
import { useIsOffline } from '../../hooks/connection/useSocket';
import { describeError } from '../../services/api/errorMessages';
import { OfflineNotice } from './OfflineNotice';

interface ConfirmActionSheetProps extends Pick<
  ConfirmSheetProps,
  'icon' | 'title' | 'body' | 'confirmLabel' | 'cancelLabel' | 'isDestructive'
> {
  mutation: UseMutationResult<unknown, Error, void>;
  onClose: () => void;
}

export function ConfirmActionSheet({
  mutation,
  onClose,
  ...sheetProps
}: ConfirmActionSheetProps): ReactNode {
  const isOffline = useIsOffline();
  return (
    <ConfirmSheet
      {...sheetProps}
      isVisible
      isLoading={mutation.isPending}
      isConfirmDisabled={isOffline}
      error={describeError(mutation.error)}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    >
      <OfflineNotice />
    </ConfirmSheet>
  );
}
