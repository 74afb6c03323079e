import type { ReactNode } from 'react';

import type { SettingsStore } from '../settingsStore';
import { PhoneSettings } from './PhoneSettings';
import { SignInCode } from './SignInCode';

/** Each `phone-<number>.localhost` origin has its own storage, and so acts as another phone. */
function getPhoneNumber(): number {
  return Number(/^phone-(\d+)\./.exec(location.hostname)?.[1] ?? 1);
}

export function DevPanel({ settingsStore }: { settingsStore: SettingsStore }): ReactNode {
  const phoneNumber = getPhoneNumber();
  const nextPhoneUrl = `http://phone-${phoneNumber + 1}.localhost:${location.port}/`;

  return (
    <aside className="dev-panel" aria-label="Dev panel">
      <h1>
        Shortroll preview <small>Phone {phoneNumber}</small>
      </h1>
      <section>
        <h2>Sign-in code</h2>
        <SignInCode apiUrl={settingsStore.getSettings().apiUrl} />
      </section>
      <section>
        <h2>Second device</h2>
        <p>
          <a href={nextPhoneUrl} target="_blank" rel="noreferrer">
            Open phone {phoneNumber + 1}
          </a>{' '}
          to join a review with its own data. A private window also works.
        </p>
      </section>
      <section>
        <h2>This phone</h2>
        <PhoneSettings settingsStore={settingsStore} />
      </section>
    </aside>
  );
}
