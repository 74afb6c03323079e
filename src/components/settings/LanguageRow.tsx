import { LANGUAGES, type Language } from '@shortroll/contract';
import { useState, type ReactNode } from 'react';

import { RadioRow, Row, RowGroup, Sheet } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePreference } from '@/hooks/usePreference';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';

/** Each name is in its own language, so that it is readable whichever language is active. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  ko: '한국어',
};

export function LanguageRow(): ReactNode {
  const { t, language: activeLanguage } = useTranslation();
  const { preferences } = useServices();
  const preference = usePreference('language');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { runAction: selectLanguage } = useAsyncAction((language: Language | 'system') => {
    setIsSheetOpen(false);
    return preferences.updatePreferences({ language });
  });

  return (
    <>
      <Row
        icon="language-outline"
        label={t('settings.language')}
        value={LANGUAGE_NAMES[activeLanguage]}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('settings.language')}
        onClose={() => setIsSheetOpen(false)}
      >
        <RowGroup role="radiogroup">
          <RadioRow
            label={t('settings.system')}
            description={t('settings.systemDescription')}
            isSelected={preference === 'system'}
            onPress={() => selectLanguage('system')}
          />
          {LANGUAGES.map((language) => (
            <RadioRow
              key={language}
              label={LANGUAGE_NAMES[language]}
              isSelected={preference === language}
              onPress={() => selectLanguage(language)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
