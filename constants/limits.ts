export const MIN_POLL_SECONDS = 1;
export const MAX_POLL_SECONDS = 300;
export const DEFAULT_POLL_SECONDS = 30;

/** Consecutive failed polls after which a server is unreachable. */
export const UNREACHABLE_FAILURE_COUNT = 3;

export const BASE_SERVER_LIMIT = 1;

/** The shortest interval that either OS grants to a periodic background task. */
export const BACKGROUND_INTERVAL_MINUTES = 15;
