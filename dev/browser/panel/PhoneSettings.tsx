import { useSyncExternalStore, type ReactNode } from 'react';

import { DEFAULT_SETTINGS } from '../../devSettings';
import type { SettingsStore } from '../settingsStore';
import { SettingSelect, SettingSwitch } from './SettingControls';

const PERMISSION_OPTIONS = {
  'Not asked': 'undetermined',
  Full: 'granted',
  Limited: 'limited',
  Denied: 'denied',
} as const;

const LIBRARY_SIZE_OPTIONS = {
  'As on disk': null,
  Empty: 0,
  '1,000 photos': 1000,
  '50,000 photos': 50_000,
};

const BILLING_OPTIONS = {
  Succeeds: 'purchased',
  'Stays pending': 'pending',
  'Is cancelled': 'cancelled',
  'Is refused': 'refused',
  'Store unavailable': 'unavailable',
} as const;

const SLOW_DECODE_DELAY_MS = 1000;
const WRITE_STATEMENT_PATTERN = '^\\s*(INSERT|UPDATE|DELETE)';

export function PhoneSettings({ settingsStore }: { settingsStore: SettingsStore }): ReactNode {
  const { addListener, getSettings, updateSettings } = settingsStore;
  const settings = useSyncExternalStore(addListener, getSettings);

  return (
    <>
      <SettingSwitch
        label="Offline"
        isOn={settings.isOffline}
        onChange={(isOffline) => updateSettings({ isOffline })}
      />
      <SettingSelect
        label="Photo access"
        value={settings.permission}
        options={PERMISSION_OPTIONS}
        onChange={(permission) => updateSettings({ permission })}
      />
      <SettingSelect
        label="Photo library"
        value={settings.libraryAssetCount}
        options={LIBRARY_SIZE_OPTIONS}
        onChange={(libraryAssetCount) => updateSettings({ libraryAssetCount })}
      />
      <SettingSelect
        label="Purchase"
        value={settings.billingOutcome}
        options={BILLING_OPTIONS}
        onChange={(billingOutcome) => updateSettings({ billingOutcome })}
      />
      <SettingSwitch
        label="Slow photo decoding"
        isOn={settings.decodeDelayMs > 0}
        onChange={(isOn) => updateSettings({ decodeDelayMs: isOn ? SLOW_DECODE_DELAY_MS : 0 })}
      />
      <SettingSwitch
        label="Storage is full"
        isOn={settings.freeByteCount === 0}
        onChange={(isOn) =>
          updateSettings({ freeByteCount: isOn ? 0 : DEFAULT_SETTINGS.freeByteCount })
        }
      />
      <SettingSwitch
        label="Database writes fail"
        isOn={settings.failingSqlPattern !== null}
        onChange={(isOn) =>
          updateSettings({ failingSqlPattern: isOn ? WRITE_STATEMENT_PATTERN : null })
        }
      />
    </>
  );
}
