import { useEffect, useState, type ReactNode } from 'react';

import { fetchResponse } from '../adapters/fetchResponse';

type Inbox = { email: string; code: string } | 'empty' | 'unreachable';

const POLL_INTERVAL_MS = 1000;

async function fetchInbox(apiUrl: string): Promise<Inbox> {
  try {
    const response = await fetchResponse(`${apiUrl}/dev/sign-in-code`);
    return ((await response.json()) as Inbox | null) ?? 'empty';
  } catch {
    return 'unreachable';
  }
}

export function SignInCode({ apiUrl }: { apiUrl: string }): ReactNode {
  const [inbox, setInbox] = useState<Inbox>('empty');

  useEffect(() => {
    const timer = setInterval(() => {
      if (navigator.onLine && !document.hidden) {
        void fetchInbox(apiUrl).then(setInbox);
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [apiUrl]);

  if (inbox === 'unreachable') {
    return <p>The server is not running, so only local review works. The terminal says why.</p>;
  }
  if (inbox === 'empty') {
    return <p>Sign in with any email address. No mail is sent: the code appears here.</p>;
  }
  return (
    <p>
      <output className="sign-in-code">{inbox.code}</output> for {inbox.email}
    </p>
  );
}
