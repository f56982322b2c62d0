import type { Clock } from '@quadside/server/platform/clock';

/** A clock that runs at real speed, at an adjustable offset from the system time. */
export class AdjustableClock implements Clock {
  offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  advanceBy(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  setTime(time: Date | string): void {
    this.offsetMs = new Date(time).getTime() - Date.now();
  }
}
