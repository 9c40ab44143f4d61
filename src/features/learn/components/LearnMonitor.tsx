import { useEffect, useState, type ReactElement } from 'react';
import { showToast } from '../../../components/common';
import { i18n } from '../../../i18n';
import { navigationRef } from '../../../navigation/navigationRef';
import { useAccount } from '../../../services/account';
import { useMoveVisitorAttempts } from '../hooks/useAttempts';
import {
  useMockSession,
  useMockSessionClock,
  useSubmitMockSession,
} from '../hooks/useMockSession';
import { getRemainingMs, type MockSession } from '../mockSession';

/** Links to the test from elsewhere in the app. After submission that route shows the result. */
function showTestToast(attemptId: string, state: 'running' | 'timedOut'): void {
  showToast(i18n.t(`learn:monitor.${state}.message`), {
    tone: 'info',
    action: {
      label: i18n.t(`learn:monitor.${state}.action`),
      onPress: () =>
        navigationRef.navigate('MockTest', { attemptId }, { pop: true }),
    },
  });
}

function DeadlineMonitor({
  session,
  launchTime,
}: {
  session: MockSession;
  launchTime: number;
}): null {
  const { attemptId } = session;
  const isExpired = getRemainingMs(session) === 0;
  const isRestored = session.startTime < launchTime;
  const { mutateAsync: submitSession } = useSubmitMockSession();
  useMockSessionClock(session);

  useEffect(() => {
    if (isExpired) {
      const isTestOpen =
        navigationRef.isReady() &&
        navigationRef.getCurrentRoute()?.name === 'MockTest';
      submitSession().then(
        () => !isTestOpen && showTestToast(attemptId, 'timedOut'),
        // The mutation shows its own error, and the session stays stored for a retry.
        () => undefined,
      );
    } else if (isRestored) {
      showTestToast(attemptId, 'running');
    }
  }, [attemptId, isExpired, isRestored, submitSession]);

  return null;
}

/**
 * Mounted once for the whole app. Submits a mock test at its deadline whichever screen is open,
 * and moves a visitor's attempts into the account that signs in.
 */
export function LearnMonitor(): ReactElement | null {
  const account = useAccount();
  const session = useMockSession().data;
  const [launchTime] = useState(() => Date.now());
  const { mutate: moveAttempts } = useMoveVisitorAttempts();

  useEffect(() => {
    if (account) {
      moveAttempts(account);
    }
  }, [account, moveAttempts]);

  return session ? (
    <DeadlineMonitor
      key={session.attemptId}
      session={session}
      launchTime={launchTime}
    />
  ) : null;
}
