import { Appearance, TextInput } from 'react-native';

function resetSheetContainerScroll({ target }: Event): void {
  if (
    target instanceof Element &&
    target.querySelector('[role="dialog"]') &&
    getComputedStyle(target).overflowY === 'hidden'
  ) {
    target.scrollTop = 0;
  }
}

export function installBrowserWorkarounds(): void {
  // Dragging an image would start the browser's drag and drop, which cancels a pan gesture.
  document.addEventListener('dragstart', (event) => event.preventDefault());

  // The bottom sheet's text input calls this method, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  // To reveal a focused field in a sheet that is sliding in, Chromium scrolls the clipped container.
  document.addEventListener('scroll', resetSheetContainerScroll, { capture: true });

  // react-native-web reads the same media query that it listens to. Chromium omits the change event
  // when such a read comes first, so read a new query instead.
  Object.assign(Appearance, {
    getColorScheme: () => (matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light'),
  });
}
