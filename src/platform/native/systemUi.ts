import * as ExpoClipboard from 'expo-clipboard';
import * as ExpoHaptics from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { Clipboard, HapticEffect, Haptics, ShareSheet } from '@/platform';

import { getFileUri } from './filePaths';

const IOS_HAPTIC_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

const ANDROID_HAPTICS: Record<HapticEffect, ExpoHaptics.AndroidHaptics> = {
  selection: ExpoHaptics.AndroidHaptics.Clock_Tick,
  impact: ExpoHaptics.AndroidHaptics.Virtual_Key,
  success: ExpoHaptics.AndroidHaptics.Confirm,
  error: ExpoHaptics.AndroidHaptics.Reject,
};

/** On Android the iOS functions play raw waveforms, and not the system's touch feedback. */
function playHapticEffect(effect: HapticEffect): Promise<void> {
  return Platform.OS === 'android'
    ? ExpoHaptics.performAndroidHapticsAsync(ANDROID_HAPTICS[effect])
    : IOS_HAPTIC_PLAYERS[effect]();
}

export function createShareSheet(): ShareSheet {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
    shareFile: (path, mimeType) => shareAsync(getFileUri(path), { mimeType }),
  };
}

export function createClipboard(): Clipboard {
  return {
    getText: () => ExpoClipboard.getStringAsync(),
    async setText(text) {
      await ExpoClipboard.setStringAsync(text);
    },
  };
}

export function createHaptics(): Haptics {
  return {
    playEffect(effect) {
      // A failed effect must not fail the action that it accompanies.
      playHapticEffect(effect).catch(() => {});
    },
  };
}
