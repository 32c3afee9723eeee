import { Tabs } from 'expo-router/js-tabs';

import { useActiveLine } from '@/data/activeLine';
import { TABS } from '../tabs';
import { TabBar } from './TabBar';

export function TabsLayout() {
  const lineType = useActiveLine()?.type ?? 'prepaid';
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      {TABS.map(({ routeName, lineTypes }) => (
        <Tabs.Protected key={routeName} guard={lineTypes?.includes(lineType) ?? true}>
          <Tabs.Screen name={routeName} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
