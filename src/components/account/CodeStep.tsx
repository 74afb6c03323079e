import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@shortroll/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, CodeField, Screen, StepHeading, TextLink, TopBar } from '@/components/ui';
import { useSignInCode } from '@/hooks/account/useSignInCode';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useTranslation } from '@/i18n';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const form = useSignInCode(email);
  const isCountingDown = form.resendDelaySeconds > 0;
  useHardwareBack(true, onChangeEmail);

  return (
    <Screen
      isScrollable
      header={<TopBar onBack={onChangeEmail} />}
      footer={
        <Button
          label={t('account.signIn')}
          isLoading={form.isVerifying}
          onPress={form.submitCode}
        />
      }
    >
      <StepHeading
        icon="mail-unread-outline"
        title={t('account.code.title')}
        message={t('account.code.message', { email, minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      />
      <CodeField
        label={t('account.code.label')}
        value={form.code}
        digitCount={SIGN_IN_CODE_LENGTH}
        errorMessage={form.errorMessage}
        autoFocus
        onChangeText={form.changeCode}
        onSubmitEditing={form.submitCode}
      />
      <View>
        <TextLink
          label={
            isCountingDown
              ? t('account.code.resendCountdown', { seconds: form.resendDelaySeconds })
              : t('account.code.resend')
          }
          isDisabled={isCountingDown || form.isResending}
          onPress={form.resendCode}
        />
        <TextLink label={t('account.code.changeEmail')} color="text" onPress={onChangeEmail} />
      </View>
    </Screen>
  );
}
