import { displayNameSchema, getInputIssue, parseInvitation } from '@shortroll/contract';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { hasErrorCode } from '@/api/apiError';
import { getInputErrorMessage, useTranslation, type Translate } from '@/i18n';

import { useOpenJoinedReview } from '../reviewer/useOpenJoinedReview';
import { useAsyncAction } from '../useAsyncAction';
import { usePreference } from '../usePreference';
import { useServices } from '../useServices';

export interface JoinFormField {
  value: string;
  onChangeText: (text: string) => void;
  errorMessage: string | null;
}

interface JoinForm {
  invitationField: JoinFormField;
  nameField: JoinFormField;
  /** A failure of the last attempt that belongs to neither field, or null. */
  error: unknown;
  isPending: boolean;
  submitForm: () => void;
}

function getNameErrorMessage(t: Translate, displayName: string): string | null {
  return getInputIssue(displayNameSchema, displayName) === 'required'
    ? t('reviewer.join.nameRequired')
    : getInputErrorMessage(t, displayNameSchema, displayName);
}

export function useJoinForm(initialInvitationText: string): JoinForm {
  const { t } = useTranslation();
  const openReview = useOpenJoinedReview();
  const { joinedReviews, platform } = useServices();
  const [invitationText, setInvitationText] = useState(initialInvitationText);
  const [displayName, setDisplayName] = useState(usePreference('displayName'));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const invitation = parseInvitation(invitationText);
  const nameErrorMessage = getNameErrorMessage(t, displayName);

  const join = useAsyncAction(
    async () => {
      setIsSubmitted(true);
      if (invitation === null || nameErrorMessage !== null) {
        return;
      }
      Keyboard.dismiss();
      const shareId = await joinedReviews.joinReview(invitation, displayName);
      platform.haptics.playEffect('success');
      openReview(shareId);
    },
    { errorDisplay: 'inline' },
  );

  const isUnknownInvitation = hasErrorCode(join.error, 'invitation_not_found');
  const formatErrorMessage =
    isSubmitted && invitation === null ? t('reviewer.join.invalidInvitation') : null;

  return {
    invitationField: {
      value: invitationText,
      onChangeText(text) {
        setInvitationText(text);
        setIsSubmitted(false);
        join.clearError();
      },
      errorMessage: isUnknownInvitation ? join.errorMessage : formatErrorMessage,
    },
    nameField: {
      value: displayName,
      onChangeText: setDisplayName,
      errorMessage: isSubmitted ? nameErrorMessage : null,
    },
    error: isUnknownInvitation ? null : join.error,
    isPending: join.isPending,
    submitForm: () => void join.runAction(),
  };
}
