/** Every journey starts on this date, so that none depends on the machine's date or hour. */
export const START_DATE = '2026-03-02';

/** Noon in the campus's time zone. */
export const START_TIME = `${START_DATE}T12:00:00-05:00`;

/** Earlier than START_TIME by more than the seed's duration, so that time never runs backwards. */
export const SEED_TIME = `${START_DATE}T11:55:00-05:00`;
