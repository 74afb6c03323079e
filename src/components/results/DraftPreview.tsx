import type { ReactNode } from 'react';

import { Button, EmptyState, Screen, Text, TopBar } from '@/components/ui';
import type { DraftEditor } from '@/hooks/results/useDraftEditor';
import { useTranslation } from '@/i18n';

import { DraftGrid } from './DraftGrid';

interface DraftPreviewProps {
  editor: DraftEditor;
  targetCount: number;
  onEditTarget: () => void;
  onOpenShortlist: () => void;
}

export function DraftPreview({
  editor,
  targetCount,
  onEditTarget,
  onOpenShortlist,
}: DraftPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { draft, changedIds, resultingCount } = editor;
  const header = (
    <TopBar
      title={t('results.draft.title')}
      action={{ label: t('results.target.label'), onPress: onEditTarget }}
    />
  );

  if (draft.changes.length === 0) {
    const isOnTarget = resultingCount === targetCount;
    const messageKey = isOnTarget ? 'onTarget' : 'noCandidates';
    return (
      <Screen header={header}>
        <EmptyState
          icon="sparkles"
          hasCheckmark={isOnTarget}
          title={t(`results.draft.${messageKey}.title`)}
          message={t(`results.draft.${messageKey}.message`)}
        >
          <Button label={t('results.shortlist.open')} onPress={onOpenShortlist} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <Text
            aria-live="polite"
            variant="small"
            weight="medium"
            color={resultingCount > targetCount ? 'warningText' : 'textSecondary'}
            align="center"
          >
            {t('results.draft.resultingCount', { keptCount: resultingCount, targetCount })}
          </Text>
          <Button
            label={t('results.draft.apply')}
            isDisabled={changedIds.size === 0}
            onPress={editor.applyDraft}
          />
        </>
      }
    >
      <DraftGrid editor={editor} />
    </Screen>
  );
}
