// Downloads a file from the API and passes it to the share sheet.
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDependencies } from '../../context/DependenciesContext';
import type { SharedFile } from '../../services/api/types';

export function useShareFile<Input = void>(
  fetchFile: (input: Input) => Promise<SharedFile>,
): UseMutationResult<void, Error, Input> {
  const { shareSheet } = useDependencies();
  return useMutation({
    mutationFn: async (input: Input) =>
      shareSheet.shareFile(await fetchFile(input)),
  });
}
