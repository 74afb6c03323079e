import type { ReactNode } from 'react';

import { Icon, IconCircle, Row, RowGroup } from '@/components/ui';
import { PRO_FEATURES } from '@/hooks/pro/useOpenPro';
import { useTranslation } from '@/i18n';

import { FEATURE_ICONS } from './featureIcons';

export function BenefitList(): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {PRO_FEATURES.map((feature) => (
        <Row
          key={feature}
          leading={
            <IconCircle
              icon={FEATURE_ICONS[feature]}
              size={36}
              color="accentText"
              background="accentFill"
            />
          }
          label={t(`pro.features.${feature}.name`)}
          description={t(`pro.features.${feature}.location`)}
          trailing={<Icon name="checkmark-circle" color="keepText" />}
        />
      ))}
    </RowGroup>
  );
}
