import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ListSkeleton,
  QueryState,
  Screen,
} from '../../../components/common';
import type { ScreenProps } from '../../../navigation/types';
import { useAccount } from '../../../services/account';
import { SignInPrompt } from '../../auth';
import { MockTestPaper } from '../components/MockTestPaper';
import { useMockSession, useSubmitMockSession } from '../hooks/useMockSession';
import { getRemainingMs, type MockSession } from '../mockSession';

/** `LearnMonitor` submits at the deadline. The button remains only when that submission could not be saved. */
function ActiveTest({ session }: { session: MockSession }): ReactElement {
  const { t } = useTranslation('learn');
  const submission = useSubmitMockSession();
  if (getRemainingMs(session) > 0) {
    return <MockTestPaper session={session} />;
  }
  return (
    <Screen title={t('modes.mock')} kind="modal">
      <EmptyState
        icon="alarm-outline"
        accent="amber"
        title={t('timeUp.title')}
        message={t('timeUp.message')}
      >
        <Button
          label={t('practice.finish')}
          isLoading={submission.isPending}
          onPress={submission.mutate}
        />
      </EmptyState>
    </Screen>
  );
}

export default function MockTestScreen({
  route,
  navigation,
}: ScreenProps<'MockTest'>): ReactElement {
  const { attemptId } = route.params;
  const { t } = useTranslation('learn');
  const query = useMockSession();
  const isSignedIn = useAccount() !== null;
  const isFocused = useIsFocused();
  const session = query.data?.attemptId === attemptId ? query.data : null;
  const hasEnded = isSignedIn && query.isSuccess && session === null;

  // Leaving in an effect lets the paper unmount first, so that it does not ask for confirmation.
  useEffect(() => {
    if (hasEnded && isFocused) {
      navigation.replace('AttemptResult', { attemptId });
    }
  }, [attemptId, hasEnded, isFocused, navigation]);

  if (session) {
    return <ActiveTest session={session} />;
  }
  return (
    <Screen title={t('modes.mock')} kind="modal">
      {isSignedIn ? (
        <QueryState query={query}>{() => <ListSkeleton />}</QueryState>
      ) : (
        <SignInPrompt
          icon="lock-closed-outline"
          title={t('signedOut.title')}
          message={t('signedOut.message')}
        />
      )}
    </Screen>
  );
}
