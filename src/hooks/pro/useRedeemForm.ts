import { formatAccessCode, parseAccessCode } from '@shortroll/contract';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { hasErrorCode } from '@/api/apiError';
import { useTranslation } from '@/i18n';

import { useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

interface RedeemForm {
  text: string;
  fieldErrorMessage: string | null;
  /** A failure that retyping the code cannot fix, or null. */
  formError: unknown;
  isPending: boolean;
  changeText: (text: string) => void;
  pasteCode: () => void;
  submitForm: () => void;
}

/** On success the form returns to the Pro screen. */
export function useRedeemForm(): RedeemForm {
  const { t } = useTranslation();
  const { pro, platform } = useServices();
  const router = useRouter();
  const params = useLocalSearchParams();
  const showToast = useToast();
  const [text, setText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);

  const redemption = useAsyncAction(
    async (code: string) => {
      await pro.redeemCode(code);
      router.dismissTo({ pathname: '/pro', params });
    },
    { errorDisplay: 'inline' },
  );

  function changeText(newText: string): void {
    const code = parseAccessCode(newText);
    // Only pasted text is reformatted. Replacing typed text would move the cursor.
    const isPasted = Math.abs(newText.length - text.length) > 1;
    setText(code !== null && isPasted ? formatAccessCode(code) : newText);
    setIsMalformed(false);
    redemption.clearError();
  }

  const { runAction: pasteCode } = useAsyncAction(async () => {
    const code = parseAccessCode(await platform.clipboard.getText());
    if (code === null) {
      showToast({ message: t('pro.redeem.nothingToPaste') });
    } else {
      changeText(formatAccessCode(code));
    }
  });

  function submitForm(): void {
    const code = parseAccessCode(text);
    setIsMalformed(code === null);
    if (code !== null) {
      Keyboard.dismiss();
      void redemption.runAction(code);
    }
  }

  const isUnknownCode = hasErrorCode(redemption.error, 'invalid_access_code');
  const serverErrorMessage = isUnknownCode ? redemption.errorMessage : null;
  return {
    text,
    fieldErrorMessage: isMalformed ? t('errors.input.invalid_code') : serverErrorMessage,
    formError: isUnknownCode ? null : redemption.error,
    isPending: redemption.isPending,
    changeText,
    pasteCode,
    submitForm,
  };
}
