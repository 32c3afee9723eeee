import { usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { useActiveLine } from '@/data/activeLine';
import { useHomeQuery } from '@/data/queries/home';
import { TABS } from '../tabs';
import { TabBar } from './TabBar';

export function TabsLayout() {
  const lineType = useActiveLine()?.type ?? 'prepaid';
  const pathname = usePathname();
  // The tab that a link opened stays available until the line's type is known.
  const linkedRouteName = useHomeQuery().isPending ? pathname.slice(1) : undefined;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      {TABS.map(({ routeName, lineTypes }) => (
        <Tabs.Protected
          key={routeName}
          guard={!lineTypes || lineTypes.includes(lineType) || routeName === linkedRouteName}
        >
          <Tabs.Screen name={routeName} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
