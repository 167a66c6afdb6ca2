import { CrashScreen } from '../features/app-shell/crash-screen';

export { RootLayout as default } from '../features/app-shell/root-layout';

export const ErrorBoundary = CrashScreen;

export const unstable_settings = {
  // A deep link opens its screen above the tabs, so that Back leads to the Board.
  anchor: '(tabs)',
  // With a boundary of its own, a failing screen leaves the tabs, alert sync and crash reporting running.
  screenErrorBoundary: CrashScreen,
};
