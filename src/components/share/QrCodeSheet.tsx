import type { ReactNode } from 'react';
import { View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';

import { CodeCells, Sheet, Text } from '@/components/ui';
import type { Share } from '@/database/shareRepository';
import { useTranslation } from '@/i18n';
import { createThemedStyles, RADII, SPACING, useTheme } from '@/theme';

const QR_CODE_SIZE = 208;

interface QrCodeSheetProps {
  isOpen: boolean;
  share: Share;
  onClose: () => void;
}

export function QrCodeSheet({ isOpen, share, onClose }: QrCodeSheetProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();

  return (
    <Sheet isOpen={isOpen} title={t('share.active.qrTitle')} onClose={onClose}>
      <View accessible role="img" aria-label={t('share.active.qrLabel')} style={styles.quietZone}>
        <QrCode
          value={share.link}
          size={QR_CODE_SIZE}
          color={colors.onLightOverlay}
          backgroundColor={colors.transparent}
        />
      </View>
      <Text variant="small" color="textSecondary" align="center">
        {t('share.active.qrAlternative')}
      </Text>
      <CodeCells
        code={share.code}
        accessible
        role="img"
        aria-label={`${t('share.active.codeLabel')} ${share.code}`}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Scanners need dark modules on white in both themes.
  quietZone: {
    alignSelf: 'center',
    padding: SPACING.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.cover,
    backgroundColor: colors.onDarkOverlay,
  },
}));
