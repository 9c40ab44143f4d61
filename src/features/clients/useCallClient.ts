import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/common';
import { showSaveError } from '../../components/records';
import type { Client } from '../../database/records';
import { useSaveRecord } from '../../hooks/api/useRecords';
import { usePlatform } from '../../platform/context';

/** Opens the phone app and adds the call to the client's history. `reference` marks a Today row as contacted. */
export function useCallClient(): (
  client: Client,
  reference?: string,
) => Promise<void> {
  const { t } = useTranslation('clients');
  const { linking } = usePlatform();
  const { mutate: saveShareEvent } = useSaveRecord('shareEvent');

  return async (client, reference) => {
    try {
      await linking.openUrl(`tel:${client.phone}`);
    } catch {
      showToast(t('callFailed'), { tone: 'error' });
      return;
    }
    saveShareEvent(
      {
        channel: 'call',
        purpose: 'call',
        reference: reference ?? null,
        clientId: client.id,
        recipientPhone: client.phone,
        at: new Date().toISOString(),
      },
      { onError: showSaveError },
    );
  };
}
