import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  Entity,
  RecordDraft,
  RecordOf,
  RecordPatch,
} from '../../database/records';
import type { Repository } from '../../database/repositories';
import {
  getAccountQueryKey,
  useAccount,
  useAccountGetter,
} from '../../services/account';

const NO_RECORDS: readonly never[] = [];

/** Unsorted. The array and each unchanged record keep their identity, so derive with `useMemo`. */
export function useRecords<E extends Entity>(
  entity: E,
): UseQueryResult<readonly RecordOf<E>[]> {
  const account = useAccount();
  return useQuery({
    queryKey: getAccountQueryKey(account, 'records', entity, 'list'),
    queryFn: async () =>
      account ? account.repositories[entity].list() : NO_RECORDS,
    // The record cache already shares unchanged records; comparing them again would cost a pass per save.
    structuralSharing: false,
  });
}

/** `data` is null without an `id`, and for a deleted or unknown record. */
export function useRecord<E extends Entity>(
  entity: E,
  id: string | null | undefined,
): UseQueryResult<RecordOf<E> | null> {
  const account = useAccount();
  return useQuery<RecordOf<E> | null>({
    queryKey: getAccountQueryKey(
      account,
      'records',
      entity,
      'detail',
      id ?? null,
    ),
    queryFn: async () =>
      account && id ? account.repositories[entity].get(id) : null,
  });
}

function useRepositoryMutation<E extends Entity, Input, Result>(
  entity: E,
  operation: (repository: Repository<E>, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const getAccount = useAccountGetter();
  return useMutation({
    mutationFn: (input: Input) =>
      operation(getAccount().repositories[entity], input),
  });
}

export function useSaveRecord<E extends Entity>(
  entity: E,
): UseMutationResult<RecordOf<E>, Error, RecordDraft<E>> {
  return useRepositoryMutation(entity, (repository, draft: RecordDraft<E>) =>
    repository.save(draft),
  );
}

/** Saves all of the drafts in one transaction. */
export function useSaveRecords<E extends Entity>(
  entity: E,
): UseMutationResult<RecordOf<E>[], Error, readonly RecordDraft<E>[]> {
  return useRepositoryMutation(
    entity,
    (repository, drafts: readonly RecordDraft<E>[]) =>
      repository.saveMany(drafts),
  );
}

export function useUpdateRecord<E extends Entity>(
  entity: E,
): UseMutationResult<RecordOf<E>, Error, RecordPatch<E>> {
  return useRepositoryMutation(entity, (repository, patch: RecordPatch<E>) =>
    repository.update(patch),
  );
}

export function useDeleteRecord(
  entity: Entity,
): UseMutationResult<void, Error, string> {
  return useRepositoryMutation(entity, (repository, id: string) =>
    repository.remove(id),
  );
}
