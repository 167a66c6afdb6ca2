import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../services/services-context';
import { getNotificationRoute } from './notification-route';

const SHEET_PATHNAMES = ['/filters', '/tent-status'];

/** Opens the screen of each tapped notification. It must mount after the navigator. */
export function NotificationRouter(): null {
  const router = useRouter();
  const pathname = usePathname();
  const { browser, errorReporter, notifications } = useServices();

  const handleTap = useEffectEvent((data: unknown) => {
    // On iOS the screen would open beneath the in-app browser.
    browser.closeInAppBrowser().catch(errorReporter.reportError);

    const route = getNotificationRoute(data);
    if (route.pathname === '/listing/[id]') {
      // A screen pushed onto a sheet would be presented as another sheet.
      if (SHEET_PATHNAMES.includes(pathname)) router.dismiss();
      router.push(route);
    } else if (router.canDismiss()) {
      router.dismissTo(route);
    } else {
      router.navigate(route);
    }
  });

  useEffect(() => notifications.subscribeToTaps((data) => handleTap(data)), [notifications]);

  return null;
}
