import { MAX_PHOTOS_PER_PROJECT } from '@shortroll/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, Notice, Sheet, Text, TextField } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useProjectState } from '@/hooks/useProjectStore';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import { parseTargetCount } from '@/services/results/targetCount';
import { SPACING } from '@/theme';

const PRESET_COUNTS = [5, 10, 20, 30, 50, 80, 120];
const MAX_VISIBLE_PRESET_COUNT = 5;

interface TargetFormProps {
  /** A required target cannot be removed. */
  isRequired?: boolean;
  onSaved?: () => void;
  onClose: () => void;
}

function TargetForm({ isRequired = false, onSaved, onClose }: TargetFormProps): ReactNode {
  const { t, formatNumber } = useTranslation();
  const { projects } = useServices();
  const project = useProjectState((state) => state.project);
  const photoCount = useProjectState((state) => state.photoIds.length);
  const [text, setText] = useState(project.targetCount?.toString() ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const enteredCount = parseTargetCount(text);
  const isInvalid = wasSubmitted && enteredCount === null;
  const presets = PRESET_COUNTS.filter((count) => count < photoCount);
  const saving = useAsyncAction(
    async (targetCount: number | null) => {
      await projects.setTargetCount(project.id, targetCount);
      onClose();
      onSaved?.();
    },
    { errorDisplay: 'inline' },
  );

  function submitTarget(): void {
    setWasSubmitted(true);
    if (enteredCount !== null) {
      void saving.runAction(enteredCount);
    }
  }

  return (
    <>
      <Text color="textSecondary">{t('results.target.message', { count: photoCount })}</Text>
      <View style={styles.group}>
        <TextField
          label={t('results.target.label')}
          value={text}
          inputMode="numeric"
          selectTextOnFocus
          errorMessage={
            isInvalid ? t('results.target.invalid', { limit: MAX_PHOTOS_PER_PROJECT }) : null
          }
          onChangeText={setText}
          onSubmitEditing={submitTarget}
        />
        <View style={styles.presets}>
          {presets.slice(-MAX_VISIBLE_PRESET_COUNT).map((count) => (
            <Chip
              key={count}
              label={formatNumber(count)}
              isSelected={count === enteredCount}
              onPress={() => setText(count.toString())}
            />
          ))}
        </View>
      </View>
      {saving.errorMessage !== null && <Notice tone="danger" message={saving.errorMessage} />}
      <View style={styles.group}>
        <Button
          label={t(isRequired ? 'results.target.continue' : 'common.save')}
          isLoading={saving.isPending}
          onPress={submitTarget}
        />
        {!isRequired && project.targetCount !== null && (
          <Button
            variant="text"
            label={t('results.target.remove')}
            onPress={() => saving.runAction(null)}
          />
        )}
      </View>
    </>
  );
}

export function TargetSheet({
  isOpen,
  ...formProps
}: TargetFormProps & { isOpen: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('results.target.title')} onClose={formProps.onClose}>
      <TargetForm {...formProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
