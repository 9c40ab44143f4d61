import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApiClient } from '../../api/client';
import { deleteAccount } from '../../api/endpoints/account';
import { useAccountActions } from '../../services/account';

/** Erases the phone's copy only after the server has confirmed the deletion. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const apiClient = useApiClient();
  const { eraseAccount } = useAccountActions();
  return useMutation({
    mutationFn: async () => {
      await deleteAccount(apiClient);
      // The account is gone either way, and the next launch finishes an interrupted erasure.
      await eraseAccount().catch(() => undefined);
    },
  });
}
