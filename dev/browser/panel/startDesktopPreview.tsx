import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import type { SettingsStore } from '../settingsStore';
import { DevPanel } from './DevPanel';
import './panel.css';
import { PhoneFrame } from './PhoneFrame';

/** Shows the app at phone size, with the dev panel beside it. */
export function startDesktopPreview(settingsStore: SettingsStore): void {
  function DesktopPreview(): ReactNode {
    return (
      <main className="desktop-preview">
        <PhoneFrame />
        <DevPanel settingsStore={settingsStore} />
      </main>
    );
  }

  registerRootComponent(DesktopPreview);
}
