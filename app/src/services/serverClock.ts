// Smaller differences are network latency, and applying them would make countdowns jitter.
const MIN_CORRECTION_MS = 2000;

let offsetMs = 0;

export function recordServerTime(serverTimeMs: number): void {
  const measuredOffsetMs = serverTimeMs - Date.now();
  if (Math.abs(measuredOffsetMs - offsetMs) >= MIN_CORRECTION_MS) offsetMs = measuredOffsetMs;
}

/** Returns the current time by the server's clock, which deadlines are measured against. */
export function getServerTime(): Date {
  return new Date(Date.now() + offsetMs);
}
