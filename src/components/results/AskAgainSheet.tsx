import { useState, type ReactNode } from 'react';

import { PhotoSample } from '@/components/photo/PhotoSample';
import { SyncNotice } from '@/components/share/SyncNotice';
import { Button, Notice, RowGroup, Sheet, SwitchRow, Text } from '@/components/ui';
import { useShareAccess } from '@/hooks/results/useShareAccess';
import { useShareAction } from '@/hooks/share/useShareAction';
import { useProjectState } from '@/hooks/useProjectStore';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import type { PhotoIdsBySection } from '@/services/results/resultSections';
import { isFollowUpRoundPending, type ResultsOverview } from '@/services/results/resultsOverview';

const ROUND_SECTIONS = ['split', 'needsVotes'] as const;

interface AskAgainSheetProps {
  isOpen: boolean;
  overview: ResultsOverview;
  sections: PhotoIdsBySection;
  onClose: () => void;
}

export function AskAgainSheet({
  isOpen,
  overview,
  sections,
  onClose,
}: AskAgainSheetProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const projectId = useProjectState((state) => state.project.id);
  const { canChangeShare } = useShareAccess(overview);
  const [isIncluded, setIsIncluded] = useState({ split: true, needsVotes: true });
  const offeredSections = ROUND_SECTIONS.filter((section) => sections[section].length > 0);
  const photoIds = offeredSections.flatMap((section) =>
    isIncluded[section] ? sections[section] : [],
  );
  const roundNumber = overview.share?.roundNumber ?? 1;
  const isPublished = Boolean(overview.share?.shortlistPhotoIds);
  const roundStart = useShareAction(
    async () => {
      await sharing.startRound(projectId, photoIds);
      onClose();
    },
    { successMessage: t('results.round.started'), errorDisplay: 'inline' },
  );

  function closeSheet(): void {
    roundStart.clearError();
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={t('results.round.action')} onClose={closeSheet}>
      <PhotoSample photoIds={photoIds} />
      <Text color="textSecondary">{t('results.round.message')}</Text>
      <RowGroup>
        {offeredSections.map((section) => (
          <SwitchRow
            key={section}
            label={t(`results.sections.${section}.title`)}
            description={t('common.photoCount', { count: sections[section].length })}
            isOn={isIncluded[section]}
            onChange={(isOn) => setIsIncluded({ ...isIncluded, [section]: isOn })}
          />
        ))}
      </RowGroup>
      {isFollowUpRoundPending(overview) && (
        <Notice tone="warning" message={t('results.round.replaces', { roundNumber })} />
      )}
      {isPublished && <Notice tone="warning" message={t('results.round.unpublishes')} />}
      <SyncNotice share={overview.share} offlineMessage={t('results.round.offline')} />
      {roundStart.errorMessage !== null && (
        <Notice tone="danger" message={roundStart.errorMessage} />
      )}
      <Button
        label={t('results.round.start', { roundNumber: roundNumber + 1 })}
        isDisabled={!canChangeShare || photoIds.length === 0}
        isLoading={roundStart.isPending}
        onPress={roundStart.runAction}
      />
    </Sheet>
  );
}
