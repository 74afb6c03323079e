import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { useOpenProjectRoute, type ProjectRoute } from '@/hooks/review/useOpenProjectRoute';
import { useTranslation, type TranslationKey } from '@/i18n';
import { SIZES, SPACING } from '@/theme';

const TOOLBAR_ITEMS: { route: ProjectRoute; icon: IconName; labelKey: TranslationKey }[] = [
  { route: 'ai-review', icon: 'sparkles-outline', labelKey: 'review.toolbar.aiReview' },
  { route: 'share', icon: 'person-add-outline', labelKey: 'review.toolbar.share' },
  { route: 'results', icon: 'podium-outline', labelKey: 'review.toolbar.results' },
  { route: 'notes', icon: 'chatbubbles-outline', labelKey: 'review.toolbar.notes' },
  { route: 'export', icon: 'download-outline', labelKey: 'review.toolbar.export' },
];

export const ReviewToolbar = memo(function ReviewToolbar(): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenProjectRoute();
  return (
    <View role="toolbar" style={styles.toolbar}>
      {TOOLBAR_ITEMS.map(({ route, icon, labelKey }) => (
        <Touchable
          key={route}
          aria-label={t(labelKey)}
          feedback="opacity"
          onPress={() => openRoute(route)}
          style={styles.item}
        >
          <Icon name={icon} />
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {t(labelKey)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', paddingHorizontal: SPACING.sm },
  item: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: '17%',
    minHeight: SIZES.row,
  },
});
