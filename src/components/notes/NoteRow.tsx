import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Avatar, Icon, Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { SIZES, SPACING } from '@/theme';

interface NoteRowProps {
  authorName: string;
  text: string;
  createdAt: number;
  deliveryStatus?: 'sent' | 'unsent' | 'rejected';
  /** Shows a delete button. */
  onDelete?: () => void;
}

export function NoteRow({
  authorName,
  text,
  createdAt,
  deliveryStatus = 'sent',
  onDelete,
}: NoteRowProps): ReactNode {
  const { t, formatRelativeTime } = useTranslation();

  return (
    <Animated.View entering={FadeIn} style={styles.row}>
      <Avatar name={authorName} size={32} />
      <View style={styles.texts}>
        <View style={[styles.byline, onDelete && styles.bylineBesideButton]}>
          <Text variant="small" weight="semibold" numberOfLines={1} style={styles.author}>
            {authorName}
          </Text>
          <Text variant="caption" color="textSecondary" style={styles.time}>
            {formatRelativeTime(createdAt)}
          </Text>
        </View>
        <Text>{text}</Text>
        {deliveryStatus !== 'sent' && (
          <Text
            variant="caption"
            color={deliveryStatus === 'rejected' ? 'dangerText' : 'warningText'}
          >
            {t(`notes.delivery.${deliveryStatus}`)}
          </Text>
        )}
      </View>
      {onDelete && (
        <Touchable
          aria-label={t('notes.deletion.label', { name: authorName })}
          feedback="opacity"
          onPress={() => onDelete()}
          style={styles.deleteButton}
        >
          <Icon name="trash-outline" size={18} color="textSecondary" />
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  byline: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  bylineBesideButton: { marginRight: SPACING.xxxl },
  author: { flexShrink: 1 },
  time: { flexShrink: 0 },
  deleteButton: {
    position: 'absolute',
    top: -SPACING.md,
    right: -SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
  },
});
