import type { ReactNode } from 'react';

import { Icon, Row, RowGroup, type IconName } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useSupportEmail } from '@/hooks/useSupportEmail';
import { useTranslation } from '@/i18n';

function ExternalLinkRow(props: { icon: IconName; label: string; onPress: () => void }): ReactNode {
  const indicator = <Icon name="open-outline" size={16} color="textSecondary" />;
  return <Row role="link" trailing={indicator} {...props} />;
}

export function PrivacyPolicyRow(): ReactNode {
  const { t } = useTranslation();
  const { platform } = useServices();
  const { runAction } = useAsyncAction(() => platform.openUrl(platform.privacyPolicyUrl));
  return (
    <ExternalLinkRow
      icon="document-text-outline"
      label={t('settings.privacyPolicy')}
      onPress={runAction}
    />
  );
}

export function SupportGroup(): ReactNode {
  const { t } = useTranslation();
  const { contactSupport, reportContent } = useSupportEmail();
  return (
    <RowGroup title={t('settings.support.title')}>
      <ExternalLinkRow
        icon="mail-outline"
        label={t('settings.support.contact')}
        onPress={contactSupport}
      />
      <ExternalLinkRow
        icon="flag-outline"
        label={t('settings.support.report')}
        onPress={reportContent}
      />
    </RowGroup>
  );
}
