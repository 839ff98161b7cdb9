import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { useServices } from '@/contexts/services-context';

/** Asks for the camera once, and reads the permission again when the user returns from Settings. */
export function useCameraAccess(): 'pending' | 'granted' | 'denied' {
  const { lifecycle } = useServices();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });

  useEffect(
    () =>
      lifecycle.addForegroundListener((isForeground) => {
        if (isForeground) void refreshPermission();
      }),
    [lifecycle, refreshPermission],
  );

  if (permission === null) return 'pending';
  return permission.granted ? 'granted' : 'denied';
}
