import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, CardFanArt, CenteredHeading, Screen } from '@/components/ui';
import type { ProFeature } from '@/hooks/pro/useOpenPro';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useGoBack } from '@/hooks/useGoBack';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';

import { BenefitList } from './BenefitList';

const ART_WIDTH_PER_WINDOW_HEIGHT = 0.3;

interface SuccessViewProps {
  /** The locked feature that opened the Pro screen. */
  feature?: ProFeature;
  onShowAccessCode: () => void;
}

export function SuccessView({ feature, onShowAccessCode }: SuccessViewProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices().platform;
  const goBack = useGoBack();
  const artWidth = useWindowDimensions().height * ART_WIDTH_PER_WINDOW_HEIGHT;

  useEffect(() => haptics.playEffect('success'), [haptics]);
  useAnnouncement(t('pro.success.title'));

  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      footer={
        <>
          <Button
            label={feature ? t(`pro.features.${feature}.continue`) : t('common.done')}
            onPress={goBack}
          />
          <Button variant="text" label={t('pro.success.showCode')} onPress={onShowAccessCode} />
        </>
      }
    >
      <CardFanArt icon="star" hasCheckmark width={artWidth} />
      <CenteredHeading
        title={t('pro.success.title')}
        message={t('pro.success.message')}
        style={styles.heading}
      />
      <BenefitList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  heading: { marginBottom: SPACING.sm },
});
