import { SIGN_IN_CODE_LENGTH, signInCodeSchema } from '@shortroll/contract';
import { useState } from 'react';

import { getInputErrorMessage, useTranslation } from '@/i18n';

import { useAsyncAction } from '../useAsyncAction';
import { useGoBack } from '../useGoBack';
import { useServices } from '../useServices';
import { useToast } from '../useToast';
import { useCountdown } from './useCountdown';

interface SignInCodeForm {
  code: string;
  errorMessage: string | null;
  isVerifying: boolean;
  isResending: boolean;
  resendDelaySeconds: number;
  /** Submits the code as soon as it is complete. */
  changeCode: (code: string) => void;
  submitCode: () => void;
  resendCode: () => void;
}

const RESEND_DELAY_SECONDS = 30;

export function useSignInCode(email: string): SignInCodeForm {
  const { t, language } = useTranslation();
  const { session, platform } = useServices();
  const goBack = useGoBack();
  const showToast = useToast();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [inputErrorMessage, setInputErrorMessage] = useState<string | null>(null);

  const verification = useAsyncAction(
    async (submittedCode: string) => {
      const message = getInputErrorMessage(t, signInCodeSchema, submittedCode);
      setInputErrorMessage(message);
      if (message !== null) {
        return;
      }
      await session.verifyCode(email, submittedCode);
      platform.haptics.playEffect('success');
      goBack();
    },
    { errorDisplay: 'inline' },
  );

  function changeCode(nextCode: string): void {
    if (nextCode === code) {
      return;
    }
    setCode(nextCode);
    setInputErrorMessage(null);
    verification.clearError();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      void verification.runAction(nextCode);
    }
  }

  const resend = useAsyncAction(async () => {
    await session.requestCode(email, language);
    restartCountdown();
    changeCode('');
    showToast({ message: t('account.code.resent'), tone: 'success' });
  });

  return {
    code,
    errorMessage: inputErrorMessage ?? verification.errorMessage,
    isVerifying: verification.isPending,
    isResending: resend.isPending,
    resendDelaySeconds: remainingSeconds,
    changeCode,
    submitCode: () => void verification.runAction(code),
    resendCode: resend.runAction,
  };
}
