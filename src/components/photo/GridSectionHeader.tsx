import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SectionHeader, TextLink, type LabeledAction } from '@/components/ui';
import { SPACING } from '@/theme';

interface GridSectionHeaderProps {
  title: string;
  /** Usually the number of photos. */
  detail: string;
  action?: LabeledAction & { 'aria-label'?: string };
}

export function GridSectionHeader({ title, detail, action }: GridSectionHeaderProps): ReactNode {
  return (
    <SectionHeader
      title={title}
      detail={`· ${detail}`}
      trailing={
        action && <TextLink size="small" aria-label={`${action.label}, ${title}`} {...action} />
      }
      style={styles.header}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACING.lg } });
