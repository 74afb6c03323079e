import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button, EmptyState, Screen, TopBar } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';

import { ShareSetupView } from './ShareSetupView';

export function OtherAccountView({ hostEmail }: { hostEmail: string }): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const router = useRouter();
  const [isReplacing, setIsReplacing] = useState(false);
  const accountSwitch = useAsyncAction(async () => {
    await session.signOut();
    router.push('/sign-in');
  });

  if (isReplacing) {
    return (
      <ShareSetupView
        warning={t('share.otherAccount.replacesShare', { email: hostEmail })}
        onBack={() => setIsReplacing(false)}
      />
    );
  }

  return (
    <Screen header={<TopBar title={t('share.title')} />}>
      <EmptyState
        icon="person"
        tone="neutral"
        title={t('share.otherAccount.title')}
        message={t('share.otherAccount.message', { email: hostEmail })}
      >
        <Button label={t('share.otherAccount.switchAccount')} onPress={accountSwitch.runAction} />
        <Button
          variant="secondary"
          label={t('share.otherAccount.startOver')}
          onPress={() => setIsReplacing(true)}
        />
      </EmptyState>
    </Screen>
  );
}
