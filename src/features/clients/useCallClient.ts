import { showSaveError, showToast } from '../../components/common';
import type { Client } from '../../database/records';
import { i18n } from '../../i18n';
import { usePlatform } from '../../platform/context';
import { useAccountGetter } from '../../services/account';

/**
 * Opens the phone app and adds the call to the client's history. `reference` marks a Today row as contacted.
 * It subscribes to nothing, because every list row uses it.
 */
export function useCallClient(): (
  client: Client,
  reference?: string,
) => Promise<void> {
  const { linking } = usePlatform();
  const getAccount = useAccountGetter();

  return async (client, reference) => {
    const { shareEvent } = getAccount().repositories;
    try {
      await linking.openUrl(`tel:${client.phone}`);
    } catch {
      showToast(i18n.t('clients:callFailed'), { tone: 'error' });
      return;
    }
    await shareEvent
      .save({
        channel: 'call',
        purpose: 'call',
        reference: reference ?? null,
        clientId: client.id,
        recipientPhone: client.phone,
        at: new Date().toISOString(),
      })
      .catch(showSaveError);
  };
}
