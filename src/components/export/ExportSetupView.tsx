import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoSample } from '@/components/photo/PhotoSample';
import { Button, OptionCard, Screen, Text } from '@/components/ui';
import { useExportAccess } from '@/hooks/export/useExportAccess';
import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import { useTranslation } from '@/i18n';
import type { ExportFormat } from '@/services/export/exportJob';
import { SPACING } from '@/theme';

import { AccessNotice, FailureNotice } from './ExportNotices';
import { ExportTopBar } from './ExportTopBar';
import { FORMAT_ICONS } from './formatIcons';

const FORMATS: readonly ExportFormat[] = ['album', 'zip', 'csv'];

interface SetupFooterProps {
  format: ExportFormat;
  /** What the previous export threw, or null. */
  error: unknown;
  onStart: () => void;
}

interface ExportSetupViewProps extends SetupFooterProps {
  photoIds: readonly string[];
  onFormatChange: (format: ExportFormat) => void;
}

function SetupFooter({ format, error, onStart }: SetupFooterProps): ReactNode {
  const { t } = useTranslation();
  const { problem, canPrompt, requestAccess } = useExportAccess(format);
  if (problem) {
    return (
      <>
        <AccessNotice problem={problem} />
        <Button
          label={t(canPrompt ? 'export.access.allow' : 'export.access.openSettings')}
          onPress={requestAccess}
        />
      </>
    );
  }
  return (
    <>
      {error !== null && <FailureNotice error={error} />}
      <Button
        label={t(error === null ? `export.formats.${format}.start` : 'common.retry')}
        onPress={onStart}
      />
    </>
  );
}

export function ExportSetupView({
  photoIds,
  format,
  error,
  onFormatChange,
  onStart,
}: ExportSetupViewProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactWindow();
  return (
    <Screen
      isScrollable
      header={<ExportTopBar />}
      footer={<SetupFooter format={format} error={error} onStart={onStart} />}
    >
      {!isCompact && <PhotoSample photoIds={photoIds} />}
      <View style={styles.heading}>
        <Text role="heading" variant="heading">
          {t('export.keptCount', { count: photoIds.length })}
        </Text>
        <Text color="textSecondary">{t('export.intro')}</Text>
      </View>
      <View role="radiogroup" aria-label={t('export.formatLabel')} style={styles.formats}>
        {FORMATS.map((option) => (
          <OptionCard
            key={option}
            icon={FORMAT_ICONS[option]}
            title={t(`export.formats.${option}.name`)}
            description={t(`export.formats.${option}.description`)}
            isSelected={option === format}
            onPress={() => onFormatChange(option)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  formats: { gap: SPACING.md },
});
