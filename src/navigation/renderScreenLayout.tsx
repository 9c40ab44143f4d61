import type { ReactElement } from 'react';
import { ErrorBoundary } from '../components/common';

/** Confines a screen's crash to that screen. */
export function renderScreenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}
