import {
  AndroidImportance,
  AndroidNotificationVisibility,
  type NotificationContentInput,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { CATEGORY_BUTTONS } from '@/constants/notifications';
import type { NotificationKind } from '@/types/notification';

interface Channel {
  name: string;
  importance: AndroidImportance;
  interruptionLevel: NotificationContentInput['interruptionLevel'];
}

const URGENT = { importance: AndroidImportance.HIGH, interruptionLevel: 'timeSensitive' } as const;

/** The keys are Android channel IDs. Renaming one discards the user's settings for it. */
export const CHANNELS: Record<NotificationKind, Channel> = {
  run_failed: { name: 'Failed runs', ...URGENT },
  workflow_failed: { name: 'Failed workflows', ...URGENT },
  gate_pending: { name: 'Approval gates', ...URGENT },
  server_notice: { name: 'Servers and relay', ...URGENT },
  sla_breach: {
    name: 'Late, stale and long-running jobs',
    importance: AndroidImportance.DEFAULT,
    interruptionLevel: 'active',
  },
  app_notice: {
    name: 'Results and app notices',
    importance: AndroidImportance.DEFAULT,
    interruptionLevel: 'active',
  },
};

export async function registerChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [id, { name, importance }] of Object.entries(CHANNELS)) {
    await setNotificationChannelAsync(id, {
      name,
      importance,
      enableVibrate: true,
      lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    });
  }
}

/** Sequential, because each call on iOS reads and rewrites the whole set of categories. */
export async function registerCategories(): Promise<void> {
  for (const [category, buttons] of Object.entries(CATEGORY_BUTTONS)) {
    const actions = buttons.map(({ action, label, requiresUnlock }) => ({
      identifier: action,
      buttonTitle: label,
      options: {
        isDestructive: action === 'reject',
        isAuthenticationRequired: requiresUnlock,
        // Android ignores isAuthenticationRequired. Opening the app requires unlock there.
        opensAppToForeground: requiresUnlock && Platform.OS === 'android',
      },
    }));
    await setNotificationCategoryAsync(category, actions);
  }
}
