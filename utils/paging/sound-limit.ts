import { MINUTE_MS } from '@/constants/time';
import type { Incident } from '@/types/incident';
import type { AppNotification } from '@/types/notification';

/** Covers a one-minute storm and the delay of the poll that finds its last failure. */
const SOUND_WINDOW_MS = 2 * MINUTE_MS;
const MAX_SOUNDS_PER_WINDOW = 2;

/** Each class has its own limit, so neither a storm nor a test delays a page of another class. */
export type SoundClass = 'gate' | 'critical' | 'failure' | 'breach' | 'notice';

/** These arrive in storms, so they make no second sound while the first one's page is unhandled. */
const THROTTLED_CLASSES: SoundClass[] = ['failure', 'breach'];

export interface PlayedSound {
  soundClass: SoundClass;
  pageId: string;
  playedAt: number;
}

export interface PostRequest {
  /** It asks for a sound if it has a `pageId`. */
  notification: AppNotification;
  soundClass: SoundClass;
  /** The incidents that the sound would announce. */
  pages: Incident[];
}

export interface Post extends PostRequest {
  /** When the sound is allowed, if the rate limit denies it now. */
  deferredUntil: number | null;
}

interface SoundContext {
  earlierSounds: PlayedSound[];
  /** These pages are already in the tray, so they have made their sound. */
  announcedPageIds: ReadonlySet<string | null>;
  /** True while the page is neither resolved, acknowledged, snoozed nor muted. */
  isPageUnhandled: (pageId: string) => boolean;
  now: number;
}

/** Gives a sound to at most one request of each class. The others of that class share it. */
export function assignSounds(
  requests: PostRequest[],
  { earlierSounds, announcedPageIds, isPageUnhandled, now }: SoundContext,
): { posts: Post[]; sounds: PlayedSound[] } {
  // A sound in the future means that the clock was set back.
  const recentSounds = earlierSounds.filter(
    ({ playedAt }) => playedAt <= now && now - playedAt < SOUND_WINDOW_MS,
  );
  const newSounds = new Map<SoundClass, PlayedSound>();

  function findBlockingSound(soundClass: SoundClass): PlayedSound | undefined {
    const classSounds = recentSounds.filter((sound) => sound.soundClass === soundClass);
    if (classSounds.length >= MAX_SOUNDS_PER_WINDOW) return classSounds[0];
    if (!THROTTLED_CLASSES.includes(soundClass)) return undefined;
    return classSounds.find(({ pageId }) => isPageUnhandled(pageId));
  }

  const posts = requests.map((request): Post => {
    const { notification, soundClass } = request;
    const { pageId } = notification;
    if (pageId === null || newSounds.has(soundClass)) return { ...request, deferredUntil: null };

    const blockingSound = findBlockingSound(soundClass);
    if (blockingSound) {
      const deferredUntil = blockingSound.playedAt + SOUND_WINDOW_MS;
      return { ...request, notification: { ...notification, pageId: null }, deferredUntil };
    }
    newSounds.set(soundClass, { soundClass, pageId, playedAt: now });
    const hasSound = !announcedPageIds.has(pageId);
    return { ...request, notification: { ...notification, hasSound }, deferredUntil: null };
  });
  return { posts, sounds: [...recentSounds, ...newSounds.values()] };
}
