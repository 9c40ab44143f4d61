import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  showSaveError,
  showToast,
  useConfirmation,
} from '../../../components/common';
import { getAccountQueryKey, type Account } from '../../../services/account';
import {
  LAST_IMPORT_KEY,
  undoLastImport,
  type ImportSummary,
} from '../commitImport';
import { useCountFormatter } from './useCountFormatter';

interface LastImport {
  summary: ImportSummary | null;
  isUndoing: boolean;
  /** Asks for confirmation first. */
  requestUndo(): Promise<void>;
}

export function useLastImport(
  account: Account,
  onUndone?: () => void,
): LastImport {
  const { t } = useTranslation(['transfer', 'common']);
  const confirm = useConfirmation();
  const formatCounts = useCountFormatter();
  const { data: summary = null, refetch } = useQuery({
    queryKey: getAccountQueryKey(account, 'lastImport'),
    queryFn: () => account.values.getValue<ImportSummary>(LAST_IMPORT_KEY),
    // An import writes the value inside its own transaction.
    refetchOnMount: 'always',
  });
  const undo = useMutation({
    mutationFn: () => undoLastImport(account.recordStore),
    onError: showSaveError,
    async onSuccess() {
      await refetch();
      showToast(t('undo.done'));
      onUndone?.();
    },
  });

  async function requestUndo(): Promise<void> {
    const isConfirmed =
      summary !== null &&
      (await confirm({
        icon: 'arrow-undo-outline',
        title: t('undo.title'),
        message: t('undo.message', { counts: formatCounts(summary) }),
        confirmLabel: t('undo.action'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      undo.mutate();
    }
  }

  return { summary, isUndoing: undo.isPending, requestUndo };
}
