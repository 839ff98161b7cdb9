/** Lines of one log held in memory. */
export const MAX_LOG_LINES = 5000;
export const MAX_LINE_LENGTH = 4000;
/** A longer server-sent event is dropped without being buffered. */
export const MAX_EVENT_LENGTH = 1_000_000;
/** Lines that the daemon replays at the start of a stream. */
export const REPLAY_LINE_COUNT = 1000;
/** The daemon sends a ping every 15 s, so this allows two to be missed. */
export const STALL_TIMEOUT_MS = 35_000;

export const MAX_KEPT_LINES = 200;
/** Characters of output in one kept log. */
export const MAX_KEPT_LOG_LENGTH = 16_000;
/** Characters in all kept logs of one server, including the overhead of their JSON. */
export const MAX_KEPT_TOTAL_LENGTH = 1_500_000;
