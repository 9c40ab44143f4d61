import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  showSaveError,
  useConfirmation,
} from '../../../components/common';
import type { RejectedMutation } from '../../../database/outboxTable';
import { isOwnedByClient } from '../../../database/recordWriter';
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
  const clientId = entity === 'client' ? record.id : record.clientId;
  if (clientId && (entity === 'client' || isOwnedByClient(entity))) {
    return () => navigation.navigate('ClientDetail', { clientId });
  }
  if (entity === 'goal') {
    return () => navigation.navigate('Goals');
  }
  return entity === 'task' ? () => navigation.navigate('Tasks') : null;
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
