import '@/global.css';

import { Stack } from 'expo-router';

import { NotificationNavigator } from '@/components/alerts/notification-navigator';
import { AppFrame } from '@/components/shell/app-frame';
import { StartupGate } from '@/components/shell/startup-gate';

export { CrashScreen as ErrorBoundary } from '@/components/ui/crash-screen';

// On iOS 26, a swipe anywhere goes back by default, which conflicts with charts and sliders.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export default function AppLayout() {
  return (
    <AppFrame>
      <StartupGate>
        <Stack screenOptions={SCREEN_OPTIONS} />
        <NotificationNavigator />
      </StartupGate>
    </AppFrame>
  );
}
