// Connects a mutation to a ConfirmSheet, which stays open until the mutation succeeds.
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { describeError } from '../../services/api/errorMessages';

interface ConfirmedMutation {
  askForConfirmation: () => void;
  sheetProps: {
    isVisible: boolean;
    isLoading: boolean;
    error: string | null;
    onConfirm: () => void;
    onCancel: () => void;
  };
}

export function useConfirmedMutation(
  mutation: UseMutationResult<unknown, Error, void>,
  onSuccess?: () => void,
): ConfirmedMutation {
  const [isVisible, setIsVisible] = useState(false);

  function handleSuccess(): void {
    setIsVisible(false);
    onSuccess?.();
  }

  return {
    askForConfirmation: () => {
      mutation.reset();
      setIsVisible(true);
    },
    sheetProps: {
      isVisible,
      isLoading: mutation.isPending,
      error: describeError(mutation.error),
      onConfirm: () => mutation.mutate(undefined, { onSuccess: handleSuccess }),
      onCancel: () => setIsVisible(false),
    },
  };
}
