import { useTranslation } from 'react-i18next';
import { showRequestError } from '../../../components/common';
import { useCreateWebsitePreview } from '../../../hooks/api/useWebsite';
import { useOpenLink } from '../../../hooks/useOpenLink';

/** Both actions open the phone's browser and show their own failure. */
interface WebsiteLinks {
  openPage(url: string): void;
  openPreview(): void;
  isOpeningPreview: boolean;
}

export function useWebsiteLinks(): WebsiteLinks {
  const { t } = useTranslation('website');
  const openPage = useOpenLink(t('browserMissing'));
  const preview = useCreateWebsitePreview();

  return {
    openPage,
    openPreview: () =>
      preview.mutate(undefined, {
        onSuccess: openPage,
        onError: showRequestError,
      }),
    isOpeningPreview: preview.isPending,
  };
}
