import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, Icon, Text } from '@/components/ui';
import type { JoinedNote } from '@/database/joinedNoteRepository';
import { useNoteAuthor } from '@/hooks/reviewer/useNoteAuthor';
import { useTranslation } from '@/i18n';
import { createThemedStyles, RADII, SPACING } from '@/theme';

const LEADING_SIZE = 24;

interface CommentCardProps {
  leading: ReactNode;
  title: string;
  text: string;
  /** Truncates `text`. */
  lineCount?: number;
}

function CommentCard({ leading, title, text, lineCount }: CommentCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.leading}>{leading}</View>
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {title}
        </Text>
        <Text numberOfLines={lineCount}>{text}</Text>
      </View>
    </View>
  );
}

export function HostHintCard(cardProps: Pick<CommentCardProps, 'text' | 'lineCount'>): ReactNode {
  const { t } = useTranslation();
  return (
    <CommentCard
      leading={<Icon name="chatbox-ellipses-outline" size={20} color="accentText" />}
      title={t('reviewer.hostHint')}
      {...cardProps}
    />
  );
}

export function NoteExcerptCard({
  note,
  lineCount,
}: {
  note: JoinedNote;
  lineCount: number;
}): ReactNode {
  const { authorName } = useNoteAuthor(note);
  return (
    <CommentCard
      leading={<Avatar name={authorName} size={LEADING_SIZE} />}
      title={authorName}
      text={note.text}
      lineCount={lineCount}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  leading: { alignItems: 'center', width: LEADING_SIZE },
  texts: { flex: 1 },
}));
