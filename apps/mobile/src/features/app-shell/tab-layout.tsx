import { Tabs } from 'expo-router/js-tabs';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { GearIcon } from 'phosphor-react-native/src/icons/Gear';
import { PicnicTableIcon } from 'phosphor-react-native/src/icons/PicnicTable';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../ui/icon';
import { TEXT_STYLES } from '../../ui/typography';
import { MaxFontScaleContext } from '../../ui/use-layout-scale';
import { useTheme } from '../../ui/use-theme';
import { NotificationRouter } from '../notification-routing/notification-router';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { name: 'index', title: 'common.tabs.board', icon: PicnicTableIcon, focusedWeight: 'bold' },
  { name: 'alerts', title: 'common.tabs.alerts', icon: BellIcon, focusedWeight: 'fill' },
  { name: 'settings', title: 'common.tabs.settings', icon: GearIcon, focusedWeight: 'fill' },
] as const;

export function TabLayout(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <>
      <NotificationRouter />
      <Tabs
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: colors.secondaryText,
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: {
            ...TEXT_STYLES.captionStrong,
            fontSize: 12,
            lineHeight: 16,
            fontWeight: 'normal',
          },
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        }}
      >
        {TABS.map(({ name, title, icon, focusedWeight }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title: t(title),
              // The default label on iOS is English in every language: "Board, tab, 1 of 3".
              tabBarAccessibilityLabel: t(title),
              tabBarIcon: ({ focused }) => (
                <MaxFontScaleContext value={1}>
                  <Icon
                    source={icon}
                    size={26}
                    color={focused ? 'action' : 'secondaryText'}
                    weight={focused ? focusedWeight : 'regular'}
                  />
                </MaxFontScaleContext>
              ),
            }}
          />
        ))}
      </Tabs>
    </>
  );
}
