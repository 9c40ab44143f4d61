import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ListSkeleton,
  QueryState,
  Screen,
} from '../../../components/common';
import type { ScoredAttempt } from '../attempts';
import { useAttempts } from '../hooks/useAttempts';

interface AttemptLoaderProps {
  attemptId: string;
  /** The header while there is no attempt to show. */
  title: string;
  children: (attempt: ScoredAttempt) => ReactElement;
}

/** Renders the screen of one attempt, or its loading, error or missing state. */
export function AttemptLoader({
  attemptId,
  title,
  children,
}: AttemptLoaderProps): ReactElement {
  const { t } = useTranslation(['learn', 'common']);
  const navigation = useNavigation();
  const query = useAttempts();
  const attempt = query.data?.find(({ id }) => id === attemptId);
  if (attempt) {
    return children(attempt);
  }
  return (
    <Screen title={title}>
      <QueryState query={query}>
        {() =>
          query.isFetching ? (
            <ListSkeleton />
          ) : (
            <EmptyState
              icon="document-text-outline"
              accent="slate"
              title={t('missing.title')}
              message={t('missing.message')}
              action={{
                label: t('common:actions.back'),
                onPress: navigation.goBack,
              }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
