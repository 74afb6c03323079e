import { PREVIEW_LONG_EDGE } from '@shortroll/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CardFanArt,
  CenteredHeading,
  IconCircle,
  Row,
  RowGroup,
  Screen,
  Text,
  TopBar,
} from '@/components/ui';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';

const GROUPS = [
  {
    titleKey: 'settings.privacy.localGroup',
    iconColors: { color: 'keepText', background: 'keepFill' },
    topics: [
      { name: 'originals', icon: 'images-outline' },
      { name: 'decisions', icon: 'phone-portrait-outline' },
    ],
  },
  {
    titleKey: 'settings.privacy.uploadGroup',
    iconColors: { color: 'accentText', background: 'accentFill' },
    topics: [
      { name: 'signIn', icon: 'mail-outline' },
      { name: 'share', icon: 'person-add-outline' },
      { name: 'join', icon: 'thumbs-up-outline' },
      { name: 'cloudReview', icon: 'cloud-outline' },
      { name: 'pro', icon: 'star-outline' },
    ],
  },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar title={t('settings.privacy.title')} />} isScrollable>
      <View style={styles.introduction}>
        <CardFanArt icon="lock-closed" tone="success" width={170} />
        <CenteredHeading
          title={t('settings.privacy.heading')}
          message={t('settings.privacy.introduction')}
        />
      </View>
      {GROUPS.map(({ titleKey, iconColors, topics }) => (
        <RowGroup key={titleKey} title={t(titleKey)}>
          {topics.map(({ name, icon }) => (
            <Row
              key={name}
              leading={
                <View style={styles.icon}>
                  <IconCircle icon={icon} size={36} {...iconColors} />
                </View>
              }
              label={t(`settings.privacy.${name}.title`)}
              description={t(`settings.privacy.${name}.message`, {
                longEdge: String(PREVIEW_LONG_EDGE),
              })}
            />
          ))}
        </RowGroup>
      ))}
      <Text variant="small" color="textSecondary" align="center">
        {t('settings.privacy.footnote')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm, marginBottom: SPACING.sm },
  icon: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
