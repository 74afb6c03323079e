import { TextInput } from 'react-native';

export function installBrowserWorkarounds(): void {
  // Dragging an image would start the browser's drag and drop, which cancels a pan gesture.
  document.addEventListener('dragstart', (event) => event.preventDefault());
  // The bottom sheet's text input calls this method, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
}
