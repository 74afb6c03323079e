import { formatAccessCode, type Entitlement } from '@shortroll/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Icon, ProgressBar, Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { createThemedStyles, RADII, SIZES, SPACING } from '@/theme';

interface AccessCodeCardProps {
  entitlement: Entitlement;
  onCopy: () => void;
}

export function AccessCodeCard({ entitlement, onCopy }: AccessCodeCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { accessCode, redeemLimit, redeemedCount } = entitlement;
  const code = formatAccessCode(accessCode);
  const remainingCount = redeemLimit - redeemedCount;
  const usesLabel = t('pro.holder.usesLeft', { remainingCount, count: redeemLimit });

  return (
    <Card>
      <Touchable
        aria-label={t('pro.holder.copyCode', { code })}
        onPress={onCopy}
        style={styles.code}
      >
        <View style={styles.codeLabel}>
          <Text variant="small" color="textSecondary">
            {t('pro.accessCode')}
          </Text>
          <Icon name="copy-outline" size={14} color="textSecondary" />
        </View>
        <View style={styles.groups}>
          {code.split('-').map((group, index) => (
            <View key={index} style={styles.group}>
              <Text variant="label" weight="bold" numberOfLines={1} adjustsFontSizeToFit>
                {group}
              </Text>
            </View>
          ))}
        </View>
      </Touchable>
      <View style={styles.uses}>
        <Text weight="semibold">{usesLabel}</Text>
        <ProgressBar label={usesLabel} fraction={remainingCount / redeemLimit} />
        <Text variant="small" color="textSecondary">
          {t(remainingCount > 0 ? 'pro.holder.codeExplanation' : 'pro.holder.codeUsedUp')}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  code: { gap: SPACING.md },
  codeLabel: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  groups: { flexDirection: 'row', gap: 6 },
  group: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.input,
    borderRadius: RADII.tile,
    backgroundColor: colors.fill,
  },
  uses: { gap: SPACING.sm, marginTop: SPACING.xs },
}));
