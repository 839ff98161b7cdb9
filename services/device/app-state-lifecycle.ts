import { AppState } from 'react-native';

import type { AppLifecycle } from './app-lifecycle';

// iOS reports `inactive` behind a system dialog or Control Center. That is still the foreground.
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const appStateLifecycle: AppLifecycle = {
  isForeground,
  addForegroundListener(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() === wasForeground) return;
      wasForeground = isForeground();
      listener(wasForeground);
    });
    return () => subscription.remove();
  },
};
