import { Appearance, TextInput } from 'react-native';

export function installBrowserWorkarounds(): void {
  // Dragging an image would start the browser's drag and drop, which cancels a pan gesture.
  document.addEventListener('dragstart', (event) => event.preventDefault());

  // The bottom sheet's text input calls this method, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  // Focusing a field while its sheet slides in would scroll the sheet's clipped container.
  const originalFocus = HTMLElement.prototype.focus;
  HTMLElement.prototype.focus = function focusWithoutScrolling(options) {
    originalFocus.call(this, { preventScroll: true, ...options });
  };

  // react-native-web reads the same media query that it listens to. Chromium omits the change event
  // when such a read comes first, so read a new query instead.
  Object.assign(Appearance, {
    getColorScheme: () => (matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light'),
  });
}
