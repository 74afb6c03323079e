import { useCallback, useState } from 'react';

import { useHardwareBack } from '@/hooks/useHardwareBack';

/** Full screen also ends on Android's back button, and when `hasPhoto` turns false. */
export function useFullScreen(hasPhoto: boolean): [boolean, () => void] {
  const [isFullScreen, setIsFullScreen] = useState(false);
  const toggleFullScreen = useCallback(() => setIsFullScreen((isActive) => !isActive), []);
  useHardwareBack(isFullScreen, toggleFullScreen);

  if (isFullScreen && !hasPhoto) {
    setIsFullScreen(false);
  }

  return [isFullScreen, toggleFullScreen];
}
