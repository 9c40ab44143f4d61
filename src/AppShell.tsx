import type { PropsWithChildren, ReactElement } from 'react';
import { CaptureProvider } from './components/capture';
import {
  ConfirmationProvider,
  ErrorBoundary,
  OverlayHost,
  ToastHost,
} from './components/common';
import { LearnMonitor } from './features/learn';
import { useFeedbackDelivery, useReviewPrompt } from './features/settings';
import { useConnectionMonitor } from './hooks/useConnectionMonitor';
import { ThemedNavigationContainer } from './navigation/ThemedNavigationContainer';
import { AccountProvider } from './services/account';

/** Work that continues on every screen and needs the account. */
function BackgroundTasks(): null {
  useFeedbackDelivery();
  useReviewPrompt();
  return null;
}

/** The account, the navigation container, and the layers drawn above and beneath the screens. */
export function AppShell({ children }: PropsWithChildren): ReactElement {
  useConnectionMonitor();
  return (
    <ErrorBoundary>
      <AccountProvider>
        <BackgroundTasks />
        <LearnMonitor />
        <CaptureProvider>
          <ThemedNavigationContainer>
            <ConfirmationProvider>
              <OverlayHost>{children}</OverlayHost>
            </ConfirmationProvider>
            <ToastHost />
          </ThemedNavigationContainer>
        </CaptureProvider>
      </AccountProvider>
    </ErrorBoundary>
  );
}
