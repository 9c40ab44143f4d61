import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  showSaveError,
  useConfirmation,
} from '../../../components/common';
import type { RejectedMutation } from '../../../database/outboxTable';
import { useAccountGetter } from '../../../services/account';
import { ENTITY_ICONS } from '../entityIcons';
import { getRecordTitle, getRejectionReason } from '../rejectionDetails';
import { RejectionCard } from './RejectionCard';

/** Returns the action that opens the screen on which the record is edited, if there is one. */
function useRecordOpener({
  entity,
  record,
}: RejectedMutation): (() => void) | null {
  const navigation = useNavigation();
  const { id, clientId } = record;
  switch (entity) {
    case 'client':
      return () => navigation.navigate('ClientForm', { clientId: id });
    case 'policy':
      return clientId
        ? () => navigation.navigate('PolicyForm', { clientId, policyId: id })
        : null;
    case 'goal':
      return () => navigation.navigate('GoalForm', { goalId: id });
    case 'task':
      return () => navigation.navigate('TaskForm', { taskId: id });
    case 'needsAnalysis':
      return () => navigation.navigate('NeedsAnalysis', { analysisId: id });
    default:
      return null;
  }
}

export function RejectedRecord({
  mutation,
}: {
  mutation: RejectedMutation;
}): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const confirm = useConfirmation();
  const getAccount = useAccountGetter();
  const openRecord = useRecordOpener(mutation);
  const title =
    getRecordTitle(mutation) ?? t(`entities.${mutation.entity}`, { count: 1 });

  async function discardChange(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: t(
        mutation.serverRecord ? 'discard.editMessage' : 'discard.newMessage',
        { title },
      ),
      confirmLabel: t('discard.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await getAccount()
        .syncEngine.discardRejected(mutation.id)
        .catch(showSaveError);
    }
  }

  return (
    <RejectionCard
      icon={ENTITY_ICONS[mutation.entity]}
      title={title}
      reason={t(`reasons.${getRejectionReason(mutation)}`)}
    >
      <Button
        variant="text"
        size="small"
        label={t('discard.action')}
        accessibilityLabel={t('discard.label', { title })}
        onPress={discardChange}
      />
      {openRecord && (
        <Button
          variant="tinted"
          size="small"
          label={t('fix')}
          accessibilityLabel={t('fixLabel', { title })}
          onPress={openRecord}
        />
      )}
    </RejectionCard>
  );
}
