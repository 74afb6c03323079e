import { emailSchema } from '@shortroll/contract';
import { useState, type ReactNode } from 'react';

import { Button, Notice, Screen, StepHeading, Text, TextField, TopBar } from '@/components/ui';
import type { SignInReason } from '@/hooks/account/useRunSignedIn';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { getInputErrorMessage, useTranslation } from '@/i18n';

interface EmailStepProps {
  reason: SignInReason;
  isSessionExpired: boolean;
  email: string;
  onChangeEmail: (email: string) => void;
  onCodeSent: () => void;
}

export function EmailStep({
  reason,
  isSessionExpired,
  email,
  onChangeEmail,
  onCodeSent,
}: EmailStepProps): ReactNode {
  const { t, language } = useTranslation();
  const { session } = useServices();
  const isOnline = useIsOnline();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inputErrorMessage = getInputErrorMessage(t, emailSchema, email);
  const codeRequest = useAsyncAction(
    async () => {
      setIsSubmitted(true);
      if (inputErrorMessage === null) {
        await session.requestCode(email, language);
        onCodeSent();
      }
    },
    { errorDisplay: 'inline' },
  );

  return (
    <Screen
      isScrollable
      header={<TopBar backIcon="close" />}
      footer={
        <Button
          label={t('account.email.submit')}
          isLoading={codeRequest.isPending}
          isDisabled={!isOnline}
          onPress={codeRequest.runAction}
        />
      }
    >
      <StepHeading
        icon={isSessionExpired ? 'time-outline' : 'mail-outline'}
        title={t(isSessionExpired ? 'account.email.expiredTitle' : `account.email.title.${reason}`)}
        message={t(isSessionExpired ? 'account.email.expiredMessage' : 'account.email.message')}
      />
      <TextField
        label={t('account.email.label')}
        placeholder={t('account.email.placeholder')}
        value={email}
        onChangeText={onChangeEmail}
        errorMessage={isSubmitted ? (inputErrorMessage ?? codeRequest.errorMessage) : null}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={() => codeRequest.runAction()}
      />
      {isOnline ? (
        <Text variant="small" color="textSecondary">
          {t('account.email.privacy')}
        </Text>
      ) : (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('account.offline')} />
      )}
    </Screen>
  );
}
