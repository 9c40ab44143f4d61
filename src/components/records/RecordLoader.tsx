import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entity, RecordOf } from '../../database/records';
import { useDeleteRecord, useRecord } from '../../hooks/api/useRecords';
import { useAccount } from '../../services/account';
import {
  EmptyState,
  ListSkeleton,
  QueryState,
  Screen,
  showSaveError,
  showToast,
  useConfirmation,
  type ScreenKind,
} from '../common';

/** Asks for confirmation, deletes the record and leaves the screen. */
export type DeleteRecord = (question: {
  title: string;
  message?: string;
}) => Promise<void>;

interface RecordLoaderProps<E extends Entity> {
  entity: E;
  id: string;
  /** The header while there is no record to show. */
  title: string;
  kind?: ScreenKind;
  children: (record: RecordOf<E>, deleteRecord: DeleteRecord) => ReactElement;
}

/** Renders the screen of one record, or its loading, error, signed-out or deleted state. */
export function RecordLoader<E extends Entity>({
  entity,
  id,
  title,
  kind,
  children,
}: RecordLoaderProps<E>): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const isSignedIn = useAccount() !== null;
  const query = useRecord(entity, id);
  const deletion = useDeleteRecord(entity);

  // Leaving in an effect lets a form unmount first, so that it does not ask about unsaved input.
  useEffect(() => {
    if (deletion.isSuccess) {
      showToast(t('record.deleted'));
      navigation.goBack();
    }
  }, [deletion.isSuccess, navigation, t]);

  const deleteRecord: DeleteRecord = async question => {
    const isConfirmed = await confirm({
      message: t('delete.message'),
      ...question,
      icon: 'trash-outline',
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(id, { onError: showSaveError });
    }
  };

  if (query.data && !deletion.isSuccess) {
    return children(query.data, deleteRecord);
  }
  if (!isSignedIn) {
    return (
      <Screen title={title} kind={kind}>
        <EmptyState
          icon="lock-closed-outline"
          title={t('record.signedOutTitle')}
          message={t('record.signedOutMessage')}
          action={{
            label: t('common:actions.signIn'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title} kind={kind}>
      <QueryState query={query}>
        {() =>
          deletion.isPending || deletion.isSuccess ? (
            <ListSkeleton />
          ) : (
            <EmptyState
              icon="trash-outline"
              accent="slate"
              title={t('record.missingTitle')}
              message={t('record.missingMessage')}
              action={{ label: t('record.goBack'), onPress: navigation.goBack }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
