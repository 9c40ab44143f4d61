import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  EmptyState,
  IconButton,
  ProgressBar,
  Screen,
  showSaveError,
  useConfirmation,
} from '../../../components/common';
import { useLeaveGuard } from '../../../components/form';
import type { Client } from '../../../database/records';
import { useDeleteRecord } from '../../../hooks/api/useRecords';
import { useLanguage } from '../../../hooks/useLanguage';
import { spacing } from '../../../theme';
import { useBrand } from '../../brand';
import {
  createCampaignMessage,
  requeueSkipped,
  type Campaign,
} from '../campaign/campaign';
import { useCampaign } from '../hooks/useCampaign';
import { OutgoingPreview } from './OutgoingPreview';
import { SendButtons } from './SendButtons';

function useOutcomeSummary({ outcomes }: Campaign): {
  summary: string;
  skippedCount: number;
} {
  const { t } = useTranslation('outreach');
  const skippedCount = outcomes.filter(
    outcome => outcome.eventId === null,
  ).length;
  return {
    skippedCount,
    summary: t('campaign.counts', {
      openedCount: outcomes.length - skippedCount,
      skippedCount,
    }),
  };
}

/** Puts the last recipient back in front, and removes her ShareEvent. */
function UndoButton({ campaign }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation('outreach');
  const { saveCampaign } = useCampaign();
  const { mutateAsync: deleteEvent } = useDeleteRecord('shareEvent');
  const lastOutcome = campaign.outcomes.at(-1);

  async function undoLastOutcome(): Promise<void> {
    if (lastOutcome?.eventId) {
      await deleteEvent(lastOutcome.eventId);
    }
    await saveCampaign({
      ...campaign,
      outcomes: campaign.outcomes.slice(0, -1),
    });
  }

  return (
    <Button
      variant="text"
      size="small"
      icon="arrow-undo-outline"
      label={t('campaign.previous')}
      isDisabled={!lastOutcome}
      onPress={() => undoLastOutcome().catch(showSaveError)}
    />
  );
}

export function CampaignSummary({
  campaign,
}: {
  campaign: Campaign;
}): ReactElement {
  const { t } = useTranslation(['outreach', 'common']);
  const navigation = useNavigation();
  const { saveCampaign } = useCampaign();
  const { summary, skippedCount } = useOutcomeSummary(campaign);
  const finishCampaign = (): Promise<void> =>
    saveCampaign(null).then(navigation.goBack, showSaveError);
  return (
    <Screen
      title={t('campaign.title')}
      footer={
        <Button label={t('common:actions.done')} onPress={finishCampaign} />
      }
    >
      <EmptyState
        icon="checkmark-done"
        title={t('campaign.finished')}
        message={summary}
      >
        {skippedCount > 0 && (
          <Button
            variant="tinted"
            label={t('campaign.retrySkipped')}
            onPress={() =>
              saveCampaign(requeueSkipped(campaign)).catch(showSaveError)
            }
          />
        )}
        <UndoButton campaign={campaign} />
      </EmptyState>
    </Screen>
  );
}

/** One recipient's turn. Give it her id as `key`, so that an edited message is not carried over. */
export function CampaignStep({
  campaign,
  client,
}: {
  campaign: Campaign;
  client: Client;
}): ReactElement {
  const { t } = useTranslation('outreach');
  const confirm = useConfirmation();
  const agent = { name: useBrand()?.name ?? '', language: useLanguage() };
  const { remainingRecipients, saveCampaign } = useCampaign();
  const { summary } = useOutcomeSummary(campaign);
  const [editedMessage, setEditedMessage] = useState<string | null>(null);
  useLeaveGuard(editedMessage !== null);
  const language = client.language ?? agent.language;
  const outgoing = {
    client,
    language,
    template: campaign.templates?.[language] ?? null,
    message: editedMessage ?? createCampaignMessage(campaign, client, agent),
  };
  const finishedCount = campaign.outcomes.length;
  const totalCount = finishedCount + remainingRecipients.length;
  const position = t('campaign.position', {
    position: finishedCount + 1,
    totalCount,
  });

  function recordOutcome(eventId: string | null): void {
    saveCampaign({
      ...campaign,
      outcomes: [...campaign.outcomes, { clientId: client.id, eventId }],
    }).catch(showSaveError);
  }

  async function stopCampaign(): Promise<void> {
    if (
      await confirm({
        icon: 'stop-circle-outline',
        title: t('campaign.stopTitle'),
        message: t('campaign.stopMessage'),
        confirmLabel: t('campaign.stop'),
        isDestructive: true,
      })
    ) {
      await saveCampaign(null).catch(showSaveError);
    }
  }

  return (
    <Screen
      title={t('campaign.title')}
      headerActions={
        <IconButton
          icon="stop-circle-outline"
          label={t('campaign.stop')}
          onPress={stopCampaign}
        />
      }
      footer={
        <SendButtons
          outgoing={outgoing}
          purpose="campaign"
          reference={`campaign:${campaign.id}`}
          onOpened={recordOutcome}
        />
      }
    >
      <View>
        <ProgressBar fraction={finishedCount / totalCount} label={position} />
        <View style={styles.row}>
          <UndoButton campaign={campaign} />
          <AppText variant="bodyStrong" aria-live="polite">
            {position}
          </AppText>
          <Button
            variant="tinted"
            size="small"
            icon="play-skip-forward"
            label={t('campaign.skip')}
            onPress={() => recordOutcome(null)}
          />
        </View>
      </View>
      <OutgoingPreview outgoing={outgoing} onMessageChange={setEditedMessage} />
      <AppText variant="caption" tone="textSecondary" align="center">
        {summary}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: -spacing.md,
  },
});
