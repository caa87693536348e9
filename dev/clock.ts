/** A clock that stands still until it is set or advanced. Times are epoch milliseconds. */
export interface Clock {
  getTime(): number;
  setTime(epochMs: number): void;
  advance(durationMs: number): void;
}

export function createClock(initialTime: number): Clock {
  let currentTime = initialTime;
  return {
    getTime: () => currentTime,
    setTime(epochMs) {
      currentTime = epochMs;
    },
    advance(durationMs) {
      currentTime += durationMs;
    },
  };
}
