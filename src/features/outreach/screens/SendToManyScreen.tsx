import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen } from '../../../components/common';
import { useLeaveGuard } from '../../../components/form';
import { useRestoredQuery } from '../../../components/records';
import { useRecords } from '../../../hooks/api/useRecords';
import type { ScreenProps } from '../../../navigation/types';
import { useAccount } from '../../../services/account';
import { SignInPrompt } from '../../auth';
import {
  EMPTY_CONTENT,
  hasMessage,
  type CampaignContent,
} from '../components/CampaignContentFields';
import { CampaignStep, CampaignSummary } from '../components/CampaignQueue';
import { CampaignSetup } from '../components/CampaignSetup';
import { useCampaign } from '../hooks/useCampaign';

export default function SendToManyScreen({
  route,
  navigation,
}: ScreenProps<'SendToMany'>): ReactElement {
  const { t } = useTranslation(['outreach', 'clients']);
  const account = useAccount();
  const clientQuery = useRestoredQuery(
    useRecords('client'),
    clients => clients.length === 0,
  );
  const { campaign, isPending, remainingRecipients } = useCampaign();
  const clients = isPending ? undefined : clientQuery.data;
  const [recipient] = remainingRecipients;
  // Held here, so that the typed message outlasts a 401.
  const [content, setContent] = useState<CampaignContent>({
    ...EMPTY_CONTENT,
    template: route.params?.template ?? null,
  });
  useLeaveGuard(hasMessage(content));

  if (clients && campaign) {
    return recipient ? (
      <CampaignStep key={recipient.id} campaign={campaign} client={recipient} />
    ) : (
      <CampaignSummary campaign={campaign} />
    );
  }
  if (clients?.length) {
    return (
      <CampaignSetup
        clients={clients}
        content={content}
        onContentChange={change =>
          setContent(current => ({ ...current, ...change }))
        }
      />
    );
  }
  return (
    <Screen title={t('campaign.title')}>
      <QueryState
        query={{
          data: clients,
          error: clientQuery.error,
          refetch: clientQuery.refetch,
        }}
      >
        {() =>
          account ? (
            <EmptyState
              icon="paper-plane-outline"
              title={t('campaign.noClients')}
              message={t('campaign.noClientsMessage')}
              action={{
                label: t('clients:tools.import'),
                onPress: () => navigation.navigate('ClientImport'),
              }}
            />
          ) : (
            <SignInPrompt
              icon="paper-plane-outline"
              title={t('campaign.title')}
              message={t('campaign.signInMessage')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
