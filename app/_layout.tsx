import '@/global.css';

import { Stack } from 'expo-router';

import { NotificationNavigator } from '@/components/alerts/notification-navigator';
import { AppFrame } from '@/components/shell/app-frame';
import { StartupGate } from '@/components/shell/startup-gate';

export { CrashScreen as ErrorBoundary } from '@/components/ui/crash-screen';

export default function AppLayout() {
  return (
    <AppFrame>
      <StartupGate>
        <Stack screenOptions={{ headerShown: false }} />
        <NotificationNavigator />
      </StartupGate>
    </AppFrame>
  );
}
