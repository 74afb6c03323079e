import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Sheet, Text } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePreference } from '@/hooks/usePreference';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import type { Preferences } from '@/services/core/preferenceService';

import { AppearanceOption } from './AppearanceOption';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const preference = usePreference('appearance');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { runAction: selectAppearance } = useAsyncAction((appearance: Preferences['appearance']) =>
    preferences.updatePreferences({ appearance }),
  );

  return (
    <>
      <Row
        icon="contrast-outline"
        label={t('settings.appearance.title')}
        value={t(`settings.appearance.${preference}`)}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('settings.appearance.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <View role="radiogroup" style={styles.options}>
          {APPEARANCES.map((appearance) => (
            <AppearanceOption
              key={appearance}
              appearance={appearance}
              isSelected={appearance === preference}
              onPress={() => selectAppearance(appearance)}
            />
          ))}
        </View>
        <Text variant="small" color="textSecondary" align="center">
          {t('settings.appearance.footnote')}
        </Text>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ options: { flexDirection: 'row' } });
