import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ProjectPhotoFan } from '@/components/photo/ProjectPhotoFan';
import { CenteredHeading, Screen, TopBar, type IconName } from '@/components/ui';
import { useReturnToResults } from '@/hooks/results/useReturnToResults';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useProjectPhotos } from '@/hooks/useProjectStore';
import { computeTally } from '@/services/results/classification';
import { rankPhotos } from '@/services/results/resultSections';
import { SPACING } from '@/theme';

interface ShortlistSuccessViewProps {
  icon: IconName;
  title: string;
  message: string;
  /** The footer's buttons. */
  children: ReactNode;
}

/** A whole screen that shows the three kept photos with the highest tallies above a message. */
export function ShortlistSuccessView({
  icon,
  title,
  message,
  children,
}: ShortlistSuccessViewProps): ReactNode {
  const returnToResults = useReturnToResults();
  const keptPhotos = useProjectPhotos().filter((photo) => photo.decision === 'keep');
  useAnnouncement(title);

  return (
    <Screen
      isScrollable
      header={<TopBar backIcon="close" onBack={returnToResults} />}
      footer={children}
      contentStyle={styles.content}
    >
      <ProjectPhotoFan photoIds={rankPhotos(keptPhotos, computeTally)} icon={icon} />
      <CenteredHeading title={title} message={message} style={styles.heading} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  heading: { paddingHorizontal: SPACING.md },
});
