const MIN_STEP_MS = 5;

export function createClock(initialOffsetMs: number) {
  let offsetMs = initialOffsetMs;
  let earliestTime = 0;

  function getTime(): number {
    return Math.max(Date.now() + offsetMs, earliestTime);
  }

  return {
    getTime,

    /**
     * Steps the clock a few milliseconds ahead and returns the new time. The app identifies runs
     * by their times and durations, so runs made in one tick must not share them.
     */
    advanceTime(): number {
      earliestTime = getTime() + MIN_STEP_MS + Math.random();
      return earliestTime;
    },

    /** Recorded times stay as they are, so set a negative offset before adding runs. */
    setClockOffset(nextOffsetMs: number): void {
      offsetMs = nextOffsetMs;
      earliestTime = 0;
    },
  };
}
