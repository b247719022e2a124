import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/design-system';
import { appStrings } from '@/strings/app';

import { TabBar } from '../components/TabBar';

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: appStrings.tabs.capture, icon: 'scan-line' },
  { name: 'history', title: appStrings.tabs.history, icon: 'receipt-text' },
  { name: 'sync', title: appStrings.tabs.sync, icon: 'refresh-cw' },
  { name: 'settings', title: appStrings.tabs.settings, icon: 'settings' },
];

export function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} color={focused ? 'accent' : 'textSecondary'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
