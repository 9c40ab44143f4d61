import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Notice,
  Screen,
  Section,
  showSaveError,
  showToast,
} from '../../../components/common';
import { createId, type Client } from '../../../database/records';
import { useLanguage } from '../../../hooks/useLanguage';
import {
  EMPTY_RECIPIENT_FILTER,
  selectRecipients,
} from '../campaign/recipients';
import { useCampaign } from '../hooks/useCampaign';
import { useTemplateTranslator } from '../hooks/useTemplateTranslator';
import {
  CampaignContentFields,
  EMPTY_CONTENT,
  hasMessage,
  type CampaignContent,
} from './CampaignContentFields';
import { RecipientFilters } from './RecipientFilters';

interface CampaignSetupProps {
  clients: readonly Client[];
  content: CampaignContent;
  onContentChange: (change: Partial<CampaignContent>) => void;
}

export function CampaignSetup({
  clients,
  content,
  onContentChange,
}: CampaignSetupProps): ReactElement {
  const { t } = useTranslation('outreach');
  const language = useLanguage();
  const { saveCampaign } = useCampaign();
  const translateTemplate = useTemplateTranslator();

  const [filter, setFilter] = useState(EMPTY_RECIPIENT_FILTER);
  const [isStarting, setIsStarting] = useState(false);
  const { recipients, optedOutCount } = useMemo(
    () => selectRecipients(clients, filter, language),
    [clients, filter, language],
  );
  const { template, messages } = content;

  async function startCampaign(): Promise<void> {
    if (!template && !hasMessage(content)) {
      showToast(t('campaign.contentRequired'), { tone: 'error' });
      return;
    }
    setIsStarting(true);
    const templates = template && (await translateTemplate(template));
    await saveCampaign({
      id: createId(),
      templates,
      messages,
      recipientIds: recipients.map(client => client.id),
      outcomes: [],
    }).then(() => onContentChange(EMPTY_CONTENT), showSaveError);
    setIsStarting(false);
  }

  return (
    <Screen
      title={t('campaign.title')}
      footer={
        <Button
          label={
            recipients.length > 0
              ? t('campaign.start', { count: recipients.length })
              : t('campaign.noRecipients')
          }
          isDisabled={recipients.length === 0}
          isLoading={isStarting}
          onPress={startCampaign}
        />
      }
    >
      <Section title={t('campaign.what')}>
        <CampaignContentFields content={content} onChange={onContentChange} />
      </Section>
      <Section title={t('campaign.whom')}>
        <AppText variant="small" tone="textSecondary">
          {t('campaign.whomHint')}
        </AppText>
        <RecipientFilters
          clients={clients}
          filter={filter}
          onChange={setFilter}
        />
        {optedOutCount > 0 && (
          <Notice message={t('campaign.optedOut', { count: optedOutCount })} />
        )}
      </Section>
    </Screen>
  );
}
