import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';
import { useTranslation } from '@/i18n';
import { SIZES, SPACING } from '@/theme';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextLink, type LabeledAction } from './TextLink';

interface TopBarAction extends LabeledAction {
  /** With an icon, only screen readers get the label. */
  icon?: IconName;
  isDisabled?: boolean;
}

interface TopBarProps {
  title?: string;
  subtitle?: string;
  backIcon?: 'back' | 'close';
  /** Defaults to the previous screen, or to Projects when there is none. */
  onBack?: () => void;
  action?: TopBarAction;
}

function ActionButton({ icon, ...action }: TopBarAction): ReactNode {
  return icon ? (
    <IconButton icon={icon} {...action} />
  ) : (
    <TextLink {...action} style={styles.textAction} />
  );
}

export function TopBar({
  title,
  subtitle,
  backIcon = 'back',
  onBack,
  action,
}: TopBarProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [actionWidth, setActionWidth] = useState<number>(SIZES.touchTarget);

  return (
    <View style={styles.bar}>
      <IconButton
        icon={backIcon === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${backIcon}`)}
        onPress={onBack ?? goBack}
      />
      <View style={[styles.centeringSpacer, { width: actionWidth - SIZES.touchTarget }]} />
      <View style={styles.titles}>
        {title !== undefined && (
          <Text role="heading" variant="label" align="center" numberOfLines={1}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <View
        onLayout={(event) => setActionWidth(event.nativeEvent.layout.width)}
        style={styles.action}
      >
        {action && <ActionButton {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.topBar,
    paddingHorizontal: SPACING.sm,
  },
  // Balances a wide action, and shrinks before the title is truncated.
  centeringSpacer: { flexShrink: 1000 },
  titles: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs },
  action: { minWidth: SIZES.touchTarget },
  textAction: { paddingLeft: SPACING.xs, paddingRight: SPACING.md },
});
