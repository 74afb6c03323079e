import { useRouter } from 'expo-router';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PhotoSection } from '@/components/photo/gridRows';
import { PhotoGrid } from '@/components/photo/PhotoGrid';
import { Notice, SectionHeader, Text } from '@/components/ui';
import type { DraftEditor } from '@/hooks/results/useDraftEditor';
import { useProjectState } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';
import type { Draft } from '@/services/results/draft';
import { SCREEN_MARGIN, SPACING } from '@/theme';

import { DRAFT_TILE_MARGIN, DraftTile } from './DraftTile';
import { PhotoVotesSheet } from './PhotoVotesSheet';

interface DraftSection extends PhotoSection {
  key: 'proposed' | 'alternatives';
}

function buildSections({ changes, alternativeIds }: Draft): DraftSection[] {
  const sections: DraftSection[] = [
    { key: 'proposed', photoIds: changes.map(({ photoId }) => photoId) },
    { key: 'alternatives', photoIds: alternativeIds },
  ];
  return sections.filter(({ photoIds }) => photoIds.length > 0);
}

function DraftHeading({ editor }: { editor: DraftEditor }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const projectId = useProjectState((state) => state.project.id);
  const { decision } = editor.draft;
  const count = editor.changedIds.size;
  // Replaces this screen, because its draft would not include the new hints.
  const openAiReview = (): void => router.replace(`/projects/${projectId}/ai-review`);

  return (
    <View style={[styles.inset, styles.heading]}>
      <Text role="heading" variant="heading">
        {count > 0 ? t(`results.draft.${decision}.title`, { count }) : t('results.draft.noChanges')}
      </Text>
      <Text color="textSecondary">{t(`results.draft.${decision}.message`)}</Text>
      {!editor.hasVotesOrHints && (
        <Notice
          tone="accent"
          message={t('results.draft.noHints')}
          action={{ label: t('review.actions.runAiReview'), onPress: openAiReview }}
        />
      )}
      {editor.hasShortfall && <Notice message={t('results.draft.shortfall')} />}
    </View>
  );
}

/** A checked tile is in the shortlist after the draft, whether the draft adds or removes photos. */
export function DraftGrid({ editor }: { editor: DraftEditor }): ReactNode {
  const { draft, changedIds, togglePhoto } = editor;
  const { t, formatNumber } = useTranslation();
  const [detailPhotoId, setDetailPhotoId] = useState<string | null>(null);
  const sections = useMemo(() => buildSections(draft), [draft]);
  const reasonsByPhotoId = useMemo(
    () => new Map(draft.changes.map(({ photoId, reason }) => [photoId, reason])),
    [draft],
  );

  const renderTile = useCallback(
    (photoId: string) => (
      <DraftTile
        photoId={photoId}
        reason={reasonsByPhotoId.get(photoId)}
        isInShortlist={
          draft.decision === 'keep' ? changedIds.has(photoId) : !changedIds.has(photoId)
        }
        onToggle={togglePhoto}
        onShowDetails={setDetailPhotoId}
      />
    ),
    [draft.decision, reasonsByPhotoId, changedIds, togglePhoto],
  );

  const renderHeader = useCallback(
    ({ key, photoIds }: DraftSection) => (
      <SectionHeader
        title={t(`results.draft.${draft.decision}.${key}`)}
        detail={`· ${formatNumber(photoIds.length)}`}
        style={styles.inset}
      />
    ),
    [t, formatNumber, draft.decision],
  );

  return (
    <>
      <PhotoGrid
        sections={sections}
        renderTile={renderTile}
        renderHeader={renderHeader}
        ListHeaderComponent={<DraftHeading editor={editor} />}
        contentContainerStyle={styles.content}
      />
      <PhotoVotesSheet photoId={detailPhotoId} hasPhoto onClose={() => setDetailPhotoId(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN - DRAFT_TILE_MARGIN },
  inset: { paddingHorizontal: DRAFT_TILE_MARGIN },
  heading: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
