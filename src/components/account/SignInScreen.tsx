import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useServices } from '@/hooks/useServices';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactNode {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const { session } = useServices();
  const [expiredEmail] = useState(session.store.getState().expiredEmail);
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  return isCodeSent ? (
    <CodeStep email={email.trim()} onChangeEmail={() => setIsCodeSent(false)} />
  ) : (
    <EmailStep
      reason={reason === 'share' || reason === 'pro' ? reason : 'account'}
      isSessionExpired={expiredEmail !== null}
      email={email}
      onChangeEmail={setEmail}
      onCodeSent={() => setIsCodeSent(true)}
    />
  );
}
