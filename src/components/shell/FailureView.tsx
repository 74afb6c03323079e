import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, EmptyState } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { createThemedStyles, SPACING, SystemBars } from '@/theme';

interface FailureViewProps {
  failure: 'startup' | 'render';
  onRetry: () => void;
}

/** Replaces the whole app, so it depends on neither the router nor the services. */
export function FailureView({ failure, onRetry }: FailureViewProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <SystemBars />
      <EmptyState
        icon="bandage"
        tone="warning"
        title={t(`errors.${failure}.title`)}
        message={t(`errors.${failure}.message`)}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, paddingVertical: SPACING.huge, backgroundColor: colors.background },
}));
