import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row, Screen, Sheet, Text, TopBar } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { SCREEN_MARGIN, SPACING } from '@/theme';

// Written by `npm run generate:licenses`.
import packageLicenses from '../../../assets/licenses.json';

type PackageLicense = (typeof packageLicenses)[number];

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [openLicense, setOpenLicense] = useState<PackageLicense | null>(null);

  return (
    <Screen header={<TopBar title={t('settings.licenses.title')} />} isEdgeToEdge>
      <FlashList
        data={packageLicenses}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom }}
        ListHeaderComponent={
          <Text color="textSecondary" style={styles.introduction}>
            {t('settings.licenses.introduction')}
          </Text>
        }
        renderItem={({ item }) => (
          <Row
            label={item.name}
            value={item.license}
            hasChevron
            onPress={() => setOpenLicense(item)}
          />
        )}
      />
      <Sheet
        isOpen={openLicense !== null}
        title={openLicense?.name ?? ''}
        onClose={() => setOpenLicense(null)}
      >
        <Text variant="small" color="textSecondary" selectable>
          {openLicense?.text}
        </Text>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
