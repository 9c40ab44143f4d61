import { Suspense, type ReactElement } from 'react';
import { ErrorBoundary } from '../components/common';

/** Confines a screen's lazy loading and its crash to that screen. */
export function renderScreenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return (
    <ErrorBoundary>
      <Suspense>{children}</Suspense>
    </ErrorBoundary>
  );
}
