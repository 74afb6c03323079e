import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen, SwipeBackLock, TopBar } from '@/components/ui';
import { useCompare } from '@/hooks/compare/useCompare';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/i18n';
import { ForcedDarkTheme } from '@/theme';

import { CompareSummary, NoGroupsMessage } from './CompareMessages';
import { GroupView } from './GroupView';

function CompareContent({ initialGroupId }: { initialGroupId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { groups, groupIndex, showGroup, decideGroup, canUndo, undoGroupDecision } =
    useCompare(initialGroupId);
  const group = groups[groupIndex];
  const hasGroups = groups.length > 0;
  const positionLabel =
    group && t('hints.compare.position', { position: groupIndex + 1, total: groups.length });
  useAnnouncement(positionLabel);

  const undoAction = {
    label: t('common.undo'),
    icon: 'arrow-undo',
    isDisabled: !canUndo,
    onPress: undoGroupDecision,
  } as const;

  return (
    <Screen
      header={
        <TopBar
          title={t('hints.compare.title')}
          subtitle={positionLabel}
          backIcon="close"
          action={hasGroups ? undoAction : undefined}
        />
      }
    >
      {!hasGroups && <NoGroupsMessage />}
      {hasGroups && !group && <CompareSummary groups={groups} onGroupIndexChange={showGroup} />}
      {group && (
        <GroupView
          key={group.photos.map((photo) => photo.id).join()}
          group={group}
          groupIndex={groupIndex}
          onGroupIndexChange={showGroup}
          onKeep={(photoIds) => decideGroup(group, photoIds)}
        />
      )}
    </Screen>
  );
}

export function CompareScreen(): ReactNode {
  const { group: groupId } = useLocalSearchParams<{ group?: string }>();
  return (
    <ForcedDarkTheme>
      <SwipeBackLock />
      <CompareContent key={groupId} initialGroupId={groupId} />
    </ForcedDarkTheme>
  );
}
