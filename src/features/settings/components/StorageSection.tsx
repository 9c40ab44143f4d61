import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListRow,
  RowGroup,
  Section,
  showToast,
} from '../../../components/common';
import { usePlatform } from '../../../platform/context';
import { getAccountQueryKey, useAccount } from '../../../services/account';
import { useMediaCache } from '../../../services/mediaCache';
import { formatByteCount } from '../../../utils/byteCount';

export function StorageSection(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { fileSystem } = usePlatform();
  const account = useAccount();
  const mediaCache = useMediaCache();
  const { data: usage, refetch } = useQuery({
    queryKey: getAccountQueryKey(account, 'storageUsage'),
    queryFn: async () => {
      const accountFiles = account
        ? await fileSystem.listFiles(account.fileDirectory)
        : [];
      return {
        cacheByteCount: await mediaCache.getByteCount(),
        accountByteCount: accountFiles.reduce(
          (sum, file) => sum + file.byteCount,
          0,
        ),
      };
    },
    staleTime: 0,
  });
  const clearCache = useMutation({
    mutationFn: mediaCache.clear,
    onSuccess: () => showToast(t('storage.cleared')),
    onError: () => showToast(t('common:errors.unknown'), { tone: 'error' }),
    onSettled: () => refetch(),
  });

  return (
    <Section title={t('sections.storage')}>
      <RowGroup>
        {account && (
          <ListRow
            icon="folder-outline"
            accent="violet"
            title={t('storage.files')}
            subtitle={t('storage.filesHint')}
            value={usage && formatByteCount(usage.accountByteCount)}
          />
        )}
        <ListRow
          icon="images-outline"
          accent="cyan"
          title={t('storage.cache')}
          subtitle={t('storage.cacheHint')}
          value={usage && formatByteCount(usage.cacheByteCount)}
        />
        <Button
          variant="text"
          label={t('storage.clear')}
          onPress={clearCache.mutate}
          isLoading={clearCache.isPending}
          isDisabled={usage?.cacheByteCount === 0}
        />
      </RowGroup>
    </Section>
  );
}
