import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadStateView } from '@/components/ui';
import type { LoadState } from '@/hooks/loadState';
import { useTabBarPadding } from '@/hooks/useTabBarLayout';

import { TimelineSkeleton } from './TimelineSkeleton';

interface HistoryLoadStateProps<Data> {
  state: LoadState<Data>;
  children: (data: Data) => ReactNode;
}

/** Keeps the error state's button clear of the floating tab bar. */
export function HistoryLoadState<Data>({
  state,
  children,
}: HistoryLoadStateProps<Data>): ReactNode {
  const paddingBottom = useTabBarPadding();
  return (
    <View style={[styles.container, state.status === 'failed' && { paddingBottom }]}>
      <LoadStateView state={state} skeleton={<TimelineSkeleton />}>
        {children}
      </LoadStateView>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
