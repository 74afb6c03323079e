import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ScrollEdgeFade } from '@/components/review/ScrollEdgeFade';
import { Chip } from '@/components/ui';
import type { HistoryEventType } from '@/database/historyEventRepository';
import { useTranslation } from '@/i18n';
import { SCREEN_MARGIN, SPACING } from '@/theme';

const FILTER_TYPES = [null, 'decision', 'vote', 'ai_run', 'export'] as const;

interface TypeFilterBarProps {
  selectedType: HistoryEventType | null;
  onSelect: (type: HistoryEventType | null) => void;
}

export function TypeFilterBar({ selectedType, onSelect }: TypeFilterBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('history.filterLabel')}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {FILTER_TYPES.map((type) => (
          <Chip
            key={type ?? 'all'}
            role="radio"
            label={t(`history.filters.${type ?? 'all'}`)}
            isSelected={type === selectedType}
            onPress={() => onSelect(type)}
          />
        ))}
      </ScrollView>
      <ScrollEdgeFade width={SCREEN_MARGIN} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
