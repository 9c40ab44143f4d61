import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { showToast } from '../../../components/common';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { usePlatform } from '../../../platform/context';
import { replaceLoneSurrogates } from '../../../utils/text';
import {
  buildDialUrl,
  buildMapSearchUrl,
  buildSmsUrl,
  buildStoreSearchUrl,
  USSD_CODE,
} from '../bankLinks';

interface BankingActions {
  dialNumber(number: string): void;
  dialUssdCode(): void;
  composeSms(number: string, text: string): void;
  searchMap(query: string): void;
  searchStore(query: string): void;
  openWebsite(url: string): void;
}

/** Each action opens one of the phone's own apps, where the user confirms it. */
export function useBankingActions(): BankingActions {
  const { t } = useTranslation('banking');
  const { clipboard } = usePlatform();
  const openLink = useOpenLink(t('linkFailed'));
  const system = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    dialNumber: number => openLink(buildDialUrl(number)),
    dialUssdCode() {
      if (system === 'android') {
        openLink(buildDialUrl(USSD_CODE));
        return;
      }
      // iOS ignores a tel: link that contains * or #.
      clipboard.copyText(USSD_CODE);
      showToast(t('ussd.copied', { code: USSD_CODE }), { tone: 'info' });
    },
    composeSms: (number, text) => openLink(buildSmsUrl(number, text, system)),
    searchMap: query =>
      openLink(buildMapSearchUrl(replaceLoneSurrogates(query).trim(), system)),
    searchStore: query => openLink(buildStoreSearchUrl(query, system)),
    openWebsite: openLink,
  };
}
