import type { IconName } from '@/components/ui';
import type { ExportFormat } from '@/services/export/exportJob';

export const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  album: 'images-outline',
  zip: 'archive-outline',
  csv: 'document-text-outline',
};
