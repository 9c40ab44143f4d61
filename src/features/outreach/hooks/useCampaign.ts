import { useMemo } from 'react';
import type { Client } from '../../../database/records';
import { useAccountValue } from '../../../hooks/api/useAccountValue';
import { useClientsById } from '../../../hooks/api/useRecordViews';
import { listRemainingRecipients, type Campaign } from '../campaign/campaign';

interface CampaignState {
  campaign: Campaign | null;
  isPending: boolean;
  remainingRecipients: Client[];
  /** Null ends the campaign. */
  saveCampaign(campaign: Campaign | null): Promise<void>;
}

export function useCampaign(): CampaignState {
  const {
    value: campaign,
    isPending,
    setValue,
  } = useAccountValue<Campaign>('campaign');
  const clientsById = useClientsById();
  const remainingRecipients = useMemo(
    () => (campaign ? listRemainingRecipients(campaign, clientsById) : []),
    [campaign, clientsById],
  );
  return { campaign, isPending, remainingRecipients, saveCampaign: setValue };
}
