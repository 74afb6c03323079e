import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, Notice, Text } from '@/components/ui';
import { useShareAction } from '@/hooks/share/useShareAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import type { ShareOptions } from '@/services/sharing/shareLifecycle';
import { SPACING } from '@/theme';

interface CreateLinkFooterProps {
  projectId: string;
  options: ShareOptions;
}

export function CreateLinkFooter({ projectId, options }: CreateLinkFooterProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const isOnline = useIsOnline();
  const { runAction, isPending, errorMessage } = useShareAction(
    () => sharing.startShare(projectId, options),
    { errorDisplay: 'inline' },
  );

  return (
    <>
      {!isOnline && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('share.setup.offline')} />
      )}
      {isOnline && errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <Button
        icon="link"
        label={t(isPending ? 'share.setup.submitting' : 'share.setup.submit')}
        isLoading={isPending}
        isDisabled={!isOnline || options.photoIds.length === 0}
        onPress={runAction}
      />
      <View style={styles.caption}>
        <Icon name="lock-closed" size={12} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.captionText}>
          {t('share.originalsStay')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  captionText: { flexShrink: 1 },
});
