export { RenderErrorScreen as ErrorBoundary } from '@/screens/root/FatalErrorScreen';
export { RootLayout as default } from '@/screens/root/RootLayout';

/** Puts the tabs beneath a screen that a link opens, so that Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };
