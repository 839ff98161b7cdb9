import { router } from 'expo-router';
import { useEffect } from 'react';

import { useRequestedRouteStore } from '@/store/notification-responses-store';

/** Opens the screen that a notification tap asked for, also when the tap launched the app. */
export function NotificationNavigator() {
  const route = useRequestedRouteStore((state) => state.route);

  useEffect(() => {
    if (route === null) return;
    useRequestedRouteStore.setState({ route: null });
    if (route !== '/') return router.push(route);
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
  }, [route]);

  return null;
}
