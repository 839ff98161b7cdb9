/** A recurring period in the phone's time zone. */
export interface QuietHours {
  isEnabled: boolean;
  /** Minutes after midnight. If the end is not after the start, it is on the next day. */
  startMinute: number;
  endMinute: number;
  /** The days on which a period starts. Sunday is 0. */
  weekdays: number[];
}

/** What holds pages back, for one server, job or alert. */
export interface Suppression {
  /** Epoch milliseconds on the phone's clock. */
  mutedUntil: number | null;
  /** In settings, null inherits the quiet hours of the server, or of the phone. */
  quietHours: QuietHours | null;
}

export interface JobPaging extends Suppression {
  isCritical: boolean;
}

export interface ServerPaging extends Suppression {
  /** Null selects the default for the server's addresses. */
  isSilenceAlertOn: boolean | null;
}

/** A server, or one of its jobs. */
export interface PagingScope {
  serverId: string;
  jobName: string | null;
}

/** Consecutive failed attempts to reach a server or the relay. Times are on the phone's clock. */
export interface Outage {
  isPhoneOffline: boolean;
  startedAt: number;
  lastAttemptAt: number;
  attemptCount: number;
  /** The first attempt since the app was last suspended. */
  resumedAt: number;
  /** How many times the app was suspended during the outage. */
  suspensionCount: number;
  /** When the outage became long enough to report. */
  confirmedAt: number | null;
}
