import { Tabs } from 'expo-router/js-tabs';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import List from 'lucide-react-native/icons/list';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Sun from 'lucide-react-native/icons/sun';
import { Fragment, type ReactNode } from 'react';

import { useJournalState } from '@/features/journal/journal-hooks';

import { TabBar } from './tab-bar';

const TAB_ROUTES = [
  { name: 'index', title: 'Today', Icon: Sun },
  { name: 'history', title: 'History', Icon: List },
  { name: 'patterns', title: 'Patterns', Icon: ChartNoAxesColumn },
  { name: 'settings', title: 'Settings', Icon: Settings2 },
];

export function TabNavigator(): ReactNode {
  const generation = useJournalState((state) => state.generation);
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      // The key resets filters, selections and retained timelines after "Delete all data".
      screenLayout={({ children }) => <Fragment key={generation}>{children}</Fragment>}
    >
      {TAB_ROUTES.map(({ name, title, Icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ title, tabBarIcon: ({ color, size }) => <Icon color={color} size={size} /> }}
        />
      ))}
    </Tabs>
  );
}
