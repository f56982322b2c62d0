import { DAY_MS, formatCount, HOUR_MS, MINUTE_MS } from '@quadside/core/common';

/** Formats a duration of minutes as "14:32". */
export function formatMinutesLeft(durationMs: number): string {
  const secondCount = Math.max(0, Math.floor(durationMs / 1000));
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

/** Formats a duration as "6 days 23 h", "47 h 59 min" or "12 min". It never rounds up. */
export function formatTimeLeft(durationMs: number): string {
  const hourCount = Math.floor(durationMs / HOUR_MS);
  const minuteCount = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (durationMs >= 3 * DAY_MS)
    return `${formatCount(Math.floor(durationMs / DAY_MS), 'day')} ${hourCount % 24} h`;
  if (hourCount > 0) return `${hourCount} h ${minuteCount} min`;
  return minuteCount > 0 ? `${minuteCount} min` : 'Under a minute';
}
