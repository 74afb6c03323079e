import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CenteredHeading } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SPACING } from '@/theme';

export function ExportHeading({ title, message }: { title: string; message: string }): ReactNode {
  useAnnouncement(title);
  return <CenteredHeading title={title} message={message} style={styles.heading} />;
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: SPACING.md } });
