import { useRouter } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconButton, Text, Touchable } from '@/components/ui';
import { BottomFade } from '@/components/ui/BottomFade';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useServices } from '@/hooks/useServices';
import { useTabBarOffset } from '@/hooks/useTabBarLayout';
import { useTranslation } from '@/i18n';
import { createThemedStyles, FLOATING_SHADOW, RADII, SIZES, SPACING } from '@/theme';

const TABS = [
  { routeName: 'index', icon: 'images', labelKey: 'common.tabs.projects' },
  { routeName: 'history', icon: 'time', labelKey: 'common.tabs.history' },
  { routeName: 'settings', icon: 'settings', labelKey: 'common.tabs.settings' },
] as const;

interface TabItemProps {
  tab: (typeof TABS)[number];
  isActive: boolean;
  onPress: () => void;
}

function TabItem({ tab, isActive, onPress }: TabItemProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();

  return (
    <Touchable
      role="tab"
      aria-label={t(tab.labelKey)}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.tab, isActive && styles.activeTab]}
    >
      {isActive ? (
        <>
          {!isNarrow && <Icon name={tab.icon} size={20} color="onAccent" />}
          <Text
            weight="semibold"
            color="onAccent"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {t(tab.labelKey)}
          </Text>
        </>
      ) : (
        <Icon name={`${tab.icon}-outline`} size={24} color="textSecondary" />
      )}
    </Touchable>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { haptics } = useServices().platform;
  const router = useRouter();
  const bottom = useTabBarOffset();

  function selectTab(routeName: string): void {
    const route = state.routes.find(({ name }) => name === routeName);
    haptics.playEffect('selection');
    // `useScrollToTop` listens to this event.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <BottomFade top={0} height={SIZES.tabBar + bottom} />
      <View role="tablist" style={styles.pill}>
        {TABS.map((tab) => (
          <TabItem
            key={tab.routeName}
            tab={tab}
            isActive={state.routes[state.index]?.name === tab.routeName}
            onPress={() => selectTab(tab.routeName)}
          />
        ))}
      </View>
      <IconButton
        icon="add"
        label={t('common.tabs.newProject')}
        color="background"
        background="text"
        onPress={() => router.navigate('/new-project')}
        style={styles.newProjectButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, colorScheme }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  pill: {
    flex: 1,
    flexDirection: 'row',
    height: SIZES.tabBar,
    padding: 6,
    borderWidth: 1,
    borderColor: colorScheme === 'dark' ? colors.border : colors.surface,
    borderRadius: RADII.full,
    // In dark, no shadow separates the pill from the cards that scroll under it.
    backgroundColor: colorScheme === 'dark' ? colors.fill : colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: SIZES.touchTarget,
    borderRadius: RADII.full,
  },
  activeTab: { flexShrink: 1, paddingHorizontal: SPACING.sm, backgroundColor: colors.accent },
  label: { flexShrink: 1, fontSize: 15 },
  newProjectButton: { width: SIZES.tabBar, height: SIZES.tabBar, boxShadow: FLOATING_SHADOW },
}));
