import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, CodeCells, Icon, Text, Touchable } from '@/components/ui';
import type { Share } from '@/database/shareRepository';
import { useInvitation } from '@/hooks/share/useInvitation';
import { useTranslation } from '@/i18n';
import { SIZES, SPACING } from '@/theme';

import { CoverCard } from './CoverCard';
import { QrCodeSheet } from './QrCodeSheet';

export function InvitationCard({ share }: { share: Share }): ReactNode {
  const { t, formatRelativeTime } = useTranslation();
  const { copyCode, copyLink } = useInvitation(share);
  const [isQrSheetOpen, setIsQrSheetOpen] = useState(false);
  const statusLabel = t('share.active.status', { time: formatRelativeTime(share.expiresAt) });

  return (
    <CoverCard
      badge={<Badge tone="lightOverlay" icon="ellipse" iconColor="keep" label={statusLabel} />}
    >
      <Touchable
        aria-label={t('share.active.copyCode', { code: share.code })}
        feedback="opacity"
        onPress={copyCode}
        style={styles.codeLabel}
      >
        <Text variant="small" color="textSecondary">
          {t('share.active.codeLabel')}
        </Text>
        <Icon name="copy-outline" size={14} color="textSecondary" />
      </Touchable>
      <Touchable onPress={copyCode}>
        <CodeCells code={share.code} />
      </Touchable>
      <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
        {share.link}
      </Text>
      <View style={styles.actions}>
        <Button
          size="small"
          variant="secondary"
          icon="link"
          label={t('share.active.copyLink')}
          onPress={copyLink}
          style={styles.action}
        />
        <Button
          size="small"
          variant="secondary"
          icon="qr-code-outline"
          label={t('share.active.showQr')}
          onPress={() => setIsQrSheetOpen(true)}
          style={styles.action}
        />
      </View>
      <QrCodeSheet isOpen={isQrSheetOpen} share={share} onClose={() => setIsQrSheetOpen(false)} />
    </CoverCard>
  );
}

const styles = StyleSheet.create({
  codeLabel: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZES.touchTarget,
    marginVertical: -SPACING.md,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
