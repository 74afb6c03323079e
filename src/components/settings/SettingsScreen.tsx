import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AccountRow, DeleteCloudDataRow, SignOutGroup } from '@/components/account/AccountRows';
import { Row, RowGroup, Screen, TabHeader, Text, TextLink } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useTabBarPadding } from '@/hooks/useTabBarLayout';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';

import { AppearanceRow } from './AppearanceRow';
import { PrivacyPolicyRow, SupportGroup } from './ExternalLinkRows';
import { LanguageRow } from './LanguageRow';
import { ProRow } from './ProRow';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices().platform;
  const router = useRouter();
  const paddingBottom = useTabBarPadding();

  return (
    <Screen
      header={<TabHeader title={t('common.tabs.settings')} />}
      isScrollable
      contentStyle={{ gap: SPACING.xl, paddingBottom }}
    >
      <RowGroup>
        <AccountRow />
        <ProRow />
      </RowGroup>
      <RowGroup title={t('settings.preferencesGroup')}>
        <LanguageRow />
        <AppearanceRow />
      </RowGroup>
      <RowGroup title={t('settings.privacyGroup')}>
        <Row
          icon="shield-checkmark-outline"
          label={t('settings.privacy.title')}
          hasChevron
          onPress={() => router.navigate('/settings/privacy')}
        />
        <PrivacyPolicyRow />
        <DeleteCloudDataRow />
      </RowGroup>
      <SupportGroup />
      <SignOutGroup />
      <View>
        <Text variant="caption" color="textSecondary" align="center">
          {t('settings.version', { version: appVersion })}
        </Text>
        <TextLink
          label={t('settings.licenses.title')}
          size="small"
          color="textSecondary"
          onPress={() => router.navigate('/settings/licenses')}
        />
      </View>
    </Screen>
  );
}
