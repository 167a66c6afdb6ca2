import { Fragment, type ReactNode, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { NotificationCard } from '../../src/ui/notification-card';
import { RADIUS, SPACING } from '../../src/ui/tokens';
import { Touchable } from '../../src/ui/touchable';
import { useTheme } from '../../src/ui/use-theme';
import type { DevNotifications } from './dev-notifications';
import type { Push } from './push-stream';

const BANNER_DURATION_MS = 8000;
const MAX_BANNER_COUNT = 3;

// iOS presents sheets above the root view.
const Overlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

interface Banner extends Push {
  id: number;
}

/** Shows each push as the system would show it above the app. */
export function PushBanners({ notifications }: { notifications: DevNotifications }): ReactNode {
  const { colors } = useTheme();
  const [banners, setBanners] = useState<Banner[]>([]);

  useEffect(() => {
    let pushCount = 0;
    return notifications.subscribeToPushes((push) => {
      const id = ++pushCount;
      setBanners((shownBanners) => [{ ...push, id }, ...shownBanners].slice(0, MAX_BANNER_COUNT));
      setTimeout(
        () => setBanners((shownBanners) => shownBanners.filter((banner) => banner.id !== id)),
        BANNER_DURATION_MS,
      );
    });
  }, [notifications]);

  if (banners.length === 0) return null;
  return (
    <Overlay>
      <View style={styles.stack}>
        {banners.map(({ id, title, body, data }) => (
          <Touchable
            key={id}
            aria-label={`${title}, ${body}`}
            onPress={() => {
              setBanners([]);
              notifications.tap(data);
            }}
            style={[styles.banner, { backgroundColor: colors.surface }]}
          >
            <NotificationCard title={title} body={body} />
          </Touchable>
        ))}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    gap: SPACING.sm,
  },
  banner: { borderRadius: RADIUS.sheet, boxShadow: '0 8px 28px rgba(0, 0, 0, 0.35)' },
});
