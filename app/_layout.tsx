export { RootErrorBoundary as ErrorBoundary } from '@/components/shell/RootErrorBoundary';
export { RootLayout as default } from '@/components/shell/RootLayout';

/** Puts the tabs beneath a screen that a link opens, so that Back leads to Projects. */
export const unstable_settings = { anchor: '(tabs)' };
