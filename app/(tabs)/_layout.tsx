import { Tabs } from 'expo-router';

import { TabBar } from '@/components/shell/tab-bar';
import { useServers } from '@/store/servers-store';

export default function TabsLayout() {
  const hasServers = useServers().length > 0;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => hasServers && <TabBar {...props} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Protected guard={hasServers}>
        <Tabs.Screen name="alerts" />
        <Tabs.Screen name="settings" />
      </Tabs.Protected>
    </Tabs>
  );
}
