import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button, EmptyState, Icon, Text } from '@/components/ui';
import { useOpenPro, type ProFeature } from '@/hooks/pro/useOpenPro';
import { useTranslation } from '@/i18n';

import { FEATURE_ICONS } from './featureIcons';

interface LockedFeatureProps {
  feature: Exclude<ProFeature, 'cloudAi'>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The body of a Pro feature's screen for a free user. It scrolls by itself. */
export function LockedFeature({ feature, contentStyle }: LockedFeatureProps): ReactNode {
  const { t } = useTranslation();
  const openPro = useOpenPro(feature);

  return (
    <EmptyState
      icon={FEATURE_ICONS[feature]}
      title={t(`pro.features.${feature}.lockedTitle`)}
      message={t(`pro.features.${feature}.lockedMessage`)}
      contentStyle={contentStyle}
    >
      <Button label={t('pro.locked.unlock')} onPress={openPro} />
      <View style={styles.footnote}>
        <Icon name="lock-closed" size={13} color="textSecondary" />
        <Text variant="small" color="textSecondary" style={styles.footnoteText}>
          {t('pro.locked.footnote')}
        </Text>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  footnoteText: { flexShrink: 1 },
});
