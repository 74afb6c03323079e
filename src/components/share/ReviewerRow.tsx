import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Icon, ProgressBar, Row } from '@/components/ui';
import type { ReviewerProgress } from '@/database/reviewerRepository';
import { useTranslation } from '@/i18n';

interface ReviewerRowProps {
  reviewer: ReviewerProgress;
  photoCount: number;
  isLoading?: boolean;
  onPress?: () => void;
}

export function ReviewerRow({ reviewer, photoCount, ...rowProps }: ReviewerRowProps): ReactNode {
  const { t } = useTranslation();
  const { displayName, voteCount, isFinished } = reviewer;
  const progressKey = isFinished ? 'share.reviewers.finished' : 'share.reviewers.progress';
  const description = t(progressKey, { voteCount, photoCount });

  return (
    <Row
      leading={<Avatar name={displayName} />}
      label={displayName}
      description={description}
      trailing={
        isFinished ? (
          <Icon name="checkmark-circle" color="keepText" />
        ) : (
          <View aria-hidden style={styles.progress}>
            <ProgressBar label={description} fraction={voteCount / photoCount} color="text" />
          </View>
        )
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({ progress: { width: 64 } });
