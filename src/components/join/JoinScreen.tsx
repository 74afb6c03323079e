import { createAppLink, MAX_DISPLAY_NAME_LENGTH } from '@shortroll/contract';
import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { hasErrorCode } from '@/api/apiError';
import { Button, Notice, Screen, StepHeading, Text, TextField, TopBar } from '@/components/ui';
import { useJoinForm } from '@/hooks/join/useJoinForm';
import { getErrorMessage, useTranslation } from '@/i18n';

import { InvitationField } from './InvitationField';

const JOIN_FAILURES = [
  { code: 'closed', icon: 'lock-closed-outline' },
  { code: 'review_full', icon: 'people-outline' },
  { code: 'join_rate_limited', icon: 'time-outline' },
  { code: 'network_error', icon: 'cloud-offline-outline' },
] as const;

function JoinFailureNotice({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const failure = JOIN_FAILURES.find(({ code }) => hasErrorCode(error, code));
  if (!failure) {
    return <Notice tone="danger" message={getErrorMessage(t, error)} />;
  }
  return (
    <Notice
      tone="danger"
      icon={failure.icon}
      title={t(`reviewer.join.failure.${failure.code}.title`)}
      message={t(`reviewer.join.failure.${failure.code}.message`)}
    />
  );
}

function JoinForm({ linkToken }: { linkToken: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const isInvited = linkToken !== undefined;
  const form = useJoinForm(isInvited ? createAppLink(linkToken) : '');
  const nameInputRef = useRef<TextInput>(null);

  return (
    <Screen
      isScrollable
      header={<TopBar backIcon="close" />}
      footer={
        <>
          {form.error !== null && <JoinFailureNotice error={form.error} />}
          <Button
            label={t('reviewer.join.submit')}
            isLoading={form.isPending}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <StepHeading
        icon={isInvited ? 'mail-open-outline' : 'people-outline'}
        title={t(isInvited ? 'reviewer.join.invitedTitle' : 'reviewer.join.title')}
        message={t(isInvited ? 'reviewer.join.invitedMessage' : 'reviewer.join.message')}
      />
      <InvitationField
        {...form.invitationField}
        onSubmitEditing={() => nameInputRef.current?.focus()}
      />
      <TextField
        ref={nameInputRef}
        label={t('reviewer.join.nameLabel')}
        placeholder={t('reviewer.join.namePlaceholder')}
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
        {...form.nameField}
      />
      <Text variant="small" color="textSecondary">
        {t('reviewer.join.privacy')}
      </Text>
    </Screen>
  );
}

/** Serves `/join`, and `/r/[token]` with the link filled in. */
export function JoinScreen(): ReactNode {
  const { token } = useLocalSearchParams<{ token?: string }>();
  return <JoinForm key={token} linkToken={token} />;
}
