import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '@/api/apiError';
import type { LoadState } from '@/hooks/loadState';
import { getErrorMessage, useTranslation } from '@/i18n';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ListSkeleton } from './Skeleton';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const isConnectionError = hasErrorCode(error, 'network_error', 'timeout');
  return (
    <EmptyState
      icon={isConnectionError ? 'cloud-offline' : 'alert-circle'}
      tone="warning"
      title={t(isConnectionError ? 'errors.noConnectionTitle' : 'errors.loadFailedTitle')}
      message={getErrorMessage(t, error)}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

interface LoadStateViewProps<Data> {
  state: LoadState<Data>;
  /** Should have the shape of the loaded content, so that the layout does not jump. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

export function LoadStateView<Data>({
  state,
  skeleton = <ListSkeleton />,
  children,
}: LoadStateViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  switch (state.status) {
    case 'loading':
      return (
        <View
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          style={styles.skeleton}
        >
          {skeleton}
        </View>
      );
    case 'failed':
      return <ErrorState error={state.error} onRetry={state.retryLoad} />;
    case 'loaded':
      return children(state.data);
  }
}

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
});
