import '@expo/metro-runtime';

import { startDesktopPreview } from './panel/startDesktopPreview';
import { startPhone } from './phone/startPhone';
import { createSettingsStore } from './settingsStore';

const MIN_DESKTOP_WIDTH = 720;

const settingsStore = createSettingsStore();

// The desktop preview's iframe loads this entry again, at phone width.
if (window.innerWidth >= MIN_DESKTOP_WIDTH) {
  startDesktopPreview(settingsStore);
} else {
  void startPhone(settingsStore);
}
