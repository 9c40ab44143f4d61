import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/errors';
import { showToast } from '../../../components/common';
import { useCreateWebsitePreview } from '../../../hooks/api/useWebsite';
import { usePlatform } from '../../../platform/context';

/** Both actions open the phone's browser and show their own failure. */
interface WebsiteLinks {
  openPage(url: string): Promise<void>;
  openPreview(): void;
  isOpeningPreview: boolean;
}

export function useWebsiteLinks(): WebsiteLinks {
  const { t } = useTranslation('website');
  const { linking } = usePlatform();
  const preview = useCreateWebsitePreview();

  function openPage(url: string): Promise<void> {
    return linking
      .openUrl(url)
      .catch(() => showToast(t('browserMissing'), { tone: 'error' }));
  }

  return {
    openPage,
    openPreview: () =>
      preview.mutate(undefined, {
        onSuccess: openPage,
        onError: error => showToast(getErrorMessage(error), { tone: 'error' }),
      }),
    isOpeningPreview: preview.isPending,
  };
}
