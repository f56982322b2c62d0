/** The source of the current time for every rule, deadline and stored timestamp. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
