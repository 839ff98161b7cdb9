import { sortBy } from 'es-toolkit';

import { MINUTE_MS } from '@/constants/time';
import type { AppNotification } from '@/types/notification';

/** Covers a one-minute storm and the delay of the poll that finds its last failure. */
const SOUND_WINDOW_MS = 2 * MINUTE_MS;
const MAX_SOUNDS_PER_WINDOW = 2;

/** Each class has its own limit, so neither a storm nor a test silences a page of another class. */
type SoundClass = 'gate' | 'incident' | 'notice';

export interface PlayedSound {
  soundClass: SoundClass;
  playedAt: number;
}

function getSoundClass({ kind, category }: AppNotification): SoundClass {
  if (kind === 'gate_pending') return 'gate';
  return category === 'incident' ? 'incident' : 'notice';
}

/** A breach does not pass an iOS Focus, so it leaves one sound for a failure, which does. */
function getSoundLimit({ kind }: AppNotification): number {
  return kind === 'sla_breach' ? MAX_SOUNDS_PER_WINDOW - 1 : MAX_SOUNDS_PER_WINDOW;
}

/**
 * Sets `hasSound` on at most one notification of each class that has a `pageId`, within the rate
 * limit. A page in `announcedPageIds` is already in the tray, so it has made its sound.
 */
export function assignSounds(
  notifications: AppNotification[],
  earlierSounds: PlayedSound[],
  announcedPageIds: ReadonlySet<string | null>,
  now: number,
): { notifications: AppNotification[]; sounds: PlayedSound[] } {
  // A sound in the future means that the clock was set back.
  const sounds = earlierSounds.filter(
    ({ playedAt }) => playedAt <= now && now - playedAt < SOUND_WINDOW_MS,
  );
  const soundedClasses = new Set<SoundClass>();
  const urgentFirst = sortBy(notifications, [(notification) => -getSoundLimit(notification)]);

  const assignedNotifications = urgentFirst.map((notification) => {
    const soundClass = getSoundClass(notification);
    if (notification.pageId === null || soundedClasses.has(soundClass)) return notification;
    const soundCount = sounds.filter((sound) => sound.soundClass === soundClass).length;
    if (soundCount >= getSoundLimit(notification)) return notification;

    soundedClasses.add(soundClass);
    sounds.push({ soundClass, playedAt: now });
    return { ...notification, hasSound: !announcedPageIds.has(notification.pageId) };
  });
  return { notifications: assignedNotifications, sounds };
}
