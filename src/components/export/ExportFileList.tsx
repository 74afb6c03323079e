import type { ReactNode } from 'react';

import { Icon, IconCircle, Row, RowGroup } from '@/components/ui';
import type { FileSharing } from '@/hooks/export/useFileSharing';
import { useTranslation } from '@/i18n';
import type { FileExportOutput } from '@/services/export/exportJob';

import { FORMAT_ICONS } from './formatIcons';

interface ExportFileListProps {
  output: FileExportOutput;
  sharing: FileSharing;
}

export function ExportFileList({
  output: { format, files },
  sharing,
}: ExportFileListProps): ReactNode {
  const { t, formatByteSize } = useTranslation();
  return (
    <RowGroup footnote={files.length > 1 ? t('export.result.parts') : undefined}>
      {files.map((file) => {
        const isOpened = sharing.openedFiles.includes(file);
        const description = `${t('common.photoCount', { count: file.photoCount })} · ${formatByteSize(file.byteCount)}`;
        return (
          <Row
            key={file.path}
            label={file.name}
            description={description}
            aria-label={
              isOpened ? `${file.name} ${description}, ${t('export.result.opened')}` : undefined
            }
            leading={
              isOpened ? (
                <IconCircle icon="checkmark" color="keepText" background="keepFill" />
              ) : (
                <IconCircle icon={FORMAT_ICONS[format]} />
              )
            }
            trailing={<Icon name="share-outline" color="accentText" />}
            onPress={() => sharing.shareFile(file)}
          />
        );
      })}
    </RowGroup>
  );
}
