import type { ReactNode } from 'react';

import { ErrorBoundary } from '@/components/ErrorBoundary';

/** Confines a render error to its screen, so that the navigation around it keeps working. */
export function renderScreenLayout({ children }: { children: ReactNode }) {
  return <ErrorBoundary title="This screen ran into a problem">{children}</ErrorBoundary>;
}
