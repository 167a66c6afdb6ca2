export { CrashScreen as ErrorBoundary } from '../features/app-shell/crash-screen';
export { RootLayout as default } from '../features/app-shell/root-layout';

// A deep link opens its screen above the tabs, so that Back leads to the Board.
export const unstable_settings = { anchor: '(tabs)' };
