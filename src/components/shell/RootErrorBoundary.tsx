import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { FailureView } from './FailureView';

export function RootErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <FailureView failure="render" onRetry={retry} />;
}
