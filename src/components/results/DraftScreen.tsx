import { Redirect, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button, Dialog } from '@/components/ui';
import { useDraftEditor } from '@/hooks/results/useDraftEditor';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useProjectState } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';

import { DraftPreview } from './DraftPreview';
import { OverviewLoader } from './OverviewLoader';
import { ShortlistSuccessView } from './ShortlistSuccessView';
import { TargetSheet } from './TargetSheet';

interface DraftViewProps {
  targetCount: number;
  reviewerCount: number;
  onEditTarget: () => void;
  onOpenShortlist: () => void;
}

function DraftView({ reviewerCount, ...previewProps }: DraftViewProps): ReactNode {
  const { t } = useTranslation();
  const editor = useDraftEditor(previewProps.targetCount, reviewerCount);
  const hasPendingChanges = editor.changedIds.size > 0 && !editor.isApplied;
  const guard = useDiscardGuard(editor.isAdjusted && hasPendingChanges);

  if (editor.isApplied) {
    return (
      <ShortlistSuccessView
        icon="sparkles"
        title={t('results.draft.applied.title')}
        message={t('results.draft.applied.message', { count: editor.resultingCount })}
      >
        <Button label={t('results.shortlist.open')} onPress={previewProps.onOpenShortlist} />
        <Button variant="text" label={t('results.draft.undo')} onPress={editor.undoDraft} />
      </ShortlistSuccessView>
    );
  }

  return (
    <>
      <DraftPreview editor={editor} {...previewProps} />
      <Dialog
        isOpen={guard.isConfirming}
        isDestructive
        icon="trash-outline"
        title={t('results.draft.discard.title')}
        message={t('results.draft.discard.message')}
        confirmLabel={t('results.draft.discard.confirm')}
        cancelLabel={t('results.draft.discard.cancel')}
        onConfirm={guard.confirmDiscard}
        onCancel={guard.cancelDiscard}
      />
    </>
  );
}

export function DraftScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { id: projectId, targetCount } = useProjectState((state) => state.project);
  const [isEditingTarget, setIsEditingTarget] = useState(false);

  if (targetCount === null) {
    return <Redirect href={`/projects/${projectId}/results`} />;
  }
  return (
    <>
      <OverviewLoader title={t('results.draft.title')}>
        {({ reviewers }) => (
          <DraftView
            targetCount={targetCount}
            reviewerCount={reviewers.length}
            onEditTarget={() => setIsEditingTarget(true)}
            onOpenShortlist={() => router.replace(`/projects/${projectId}/results/shortlist`)}
          />
        )}
      </OverviewLoader>
      <TargetSheet isOpen={isEditingTarget} isRequired onClose={() => setIsEditingTarget(false)} />
    </>
  );
}
