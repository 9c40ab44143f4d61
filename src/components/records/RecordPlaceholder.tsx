import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryResult } from '../../hooks/api/useRecordViews';
import { useAccount } from '../../services/account';
import { EmptyState, ListSkeleton, QueryState } from '../common';
import { useRestoredQuery } from './useRestoredQuery';

interface RecordPlaceholderProps {
  query: QueryResult<unknown>;
  /** True while this screen deletes the record. */
  isClosing: boolean;
  /** Replaces the default state of a record that does not exist. */
  missingState?: ReactElement;
}

/** The signed-out, loading, error or missing state of a screen that has no record to show. */
export function RecordPlaceholder({
  query,
  isClosing,
  missingState,
}: RecordPlaceholderProps): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const navigation = useNavigation();
  const account = useAccount();
  const restoredQuery = useRestoredQuery(query, record => record === null);

  if (!account) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title={t('record.signedOutTitle')}
        message={t('record.signedOutMessage')}
        action={{
          label: t('common:actions.signIn'),
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    );
  }
  if (isClosing) {
    return <ListSkeleton />;
  }
  return (
    <QueryState query={restoredQuery}>
      {() =>
        missingState ?? (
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
  );
}
