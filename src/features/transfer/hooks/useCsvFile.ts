import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/common';
import { usePlatform } from '../../../platform/context';
import type { FilePath } from '../../../platform/types';
import type { Account } from '../../../services/account';

export interface CsvFileRequest {
  target: 'save' | 'share';
  fileName: string;
  formatText: () => string;
}

/** Writes a CSV file and hands it to the system's save dialog or share sheet. */
export function useCsvFile(
  account: Account,
): UseMutationResult<void, Error, CsvFileRequest> {
  const { t } = useTranslation('transfer');
  const { documentPicker, fileSystem, shareSheet } = usePlatform();
  return useMutation({
    async mutationFn({ target, fileName, formatText }: CsvFileRequest) {
      // The account's directory is erased at sign-out, unlike the cache. Only the latest file is kept.
      const directory: FilePath = `${account.fileDirectory}/csv`;
      const file = {
        path: `${directory}/${fileName}` as const,
        mimeType: 'text/csv',
      };
      await fileSystem.removePath(directory);
      await fileSystem.writeText(file.path, formatText());
      if (target === 'share') {
        await shareSheet.shareFile(file);
      } else if (await documentPicker.saveDocument(file)) {
        showToast(t('export.saved'));
      }
    },
    onError: () => showToast(t('export.failed'), { tone: 'error' }),
  });
}
