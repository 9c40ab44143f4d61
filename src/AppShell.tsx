import type { PropsWithChildren, ReactElement } from 'react';
import {
  ConfirmProvider,
  ErrorBoundary,
  OverlayHost,
  ToastHost,
} from './components/common';
import { useConnectionMonitor } from './hooks/useConnectionMonitor';
import { ThemedNavigationContainer } from './navigation/ThemedNavigationContainer';

/** The account, the navigation container, and the layers drawn above and beneath the screens. */
export function AppShell({ children }: PropsWithChildren): ReactElement {
  useConnectionMonitor();
  return (
    <ErrorBoundary>
      <ThemedNavigationContainer>
        <ConfirmProvider>
          <OverlayHost>{children}</OverlayHost>
        </ConfirmProvider>
        <ToastHost />
      </ThemedNavigationContainer>
    </ErrorBoundary>
  );
}
