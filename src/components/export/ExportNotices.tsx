import type { ReactNode } from 'react';

import { Notice } from '@/components/ui';
import { useTranslation } from '@/i18n';
import {
  LibraryAccessError,
  OutOfSpaceError,
  type AccessProblem,
} from '@/services/export/deviceChecks';

export function AccessNotice({ problem }: { problem: AccessProblem }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="lock-closed-outline"
      title={t(`export.access.${problem}.title`)}
      message={t(`export.access.${problem}.message`)}
    />
  );
}

export function FailureNotice({ error }: { error: unknown }): ReactNode {
  const { t, formatByteSize } = useTranslation();
  if (error instanceof LibraryAccessError) {
    return <AccessNotice problem={error.problem} />;
  }
  if (error instanceof OutOfSpaceError) {
    const message =
      error.requiredByteCount === null
        ? t('export.outOfSpace.withoutSize')
        : t('export.outOfSpace.withSize', { size: formatByteSize(error.requiredByteCount) });
    return <Notice tone="danger" title={t('export.outOfSpace.title')} message={message} />;
  }
  return (
    <Notice tone="danger" title={t('export.failure.title')} message={t('export.failure.message')} />
  );
}
