import {
  findMeetupTimeError,
  getMeetupStart,
  type MeetupPlan,
  meetupProposalSchema,
} from '@quadside/core/chat';
import {
  addCalendarDays,
  calendarDateSchema,
  getCalendarDate,
  getZonedInstant,
  HOUR_MS,
} from '@quadside/core/common';
import { z } from 'zod';
import { getServerTime } from '../../services/serverClock';

const NOON = 12;
const DEFAULT_HOURS = [NOON, 14, 16, 18];

/** The date and the time of day are read on the campus's clocks, wherever the phone is. */
export function createMeetupFormSchema(timeZone: string) {
  return z
    .object({
      date: calendarDateSchema,
      time: z.object({ hour: z.int(), minute: z.int() }),
      spot: meetupProposalSchema.shape.spot,
    })
    .transform(({ date, time, spot }, context) => {
      const startsAt = getZonedInstant(date, timeZone, time.hour, time.minute);
      const message = findMeetupTimeError(startsAt, getServerTime());
      if (message) context.addIssue({ code: 'custom', path: ['time'], message });
      return { startsAt: startsAt.toISOString(), spot };
    });
}

/** Returns the first daytime slot that is at least an hour away and not before `earliestDate`. */
function getDefaultStart(earliestDate: string | null, now: Date, timeZone: string) {
  const today = getCalendarDate(now, timeZone);
  const date = earliestDate && earliestDate > today ? earliestDate : today;
  const hour = DEFAULT_HOURS.find(
    (candidate) => getZonedInstant(date, timeZone, candidate).getTime() >= now.getTime() + HOUR_MS,
  );
  return {
    date: hour === undefined ? addCalendarDays(date, 1) : date,
    time: { hour: hour ?? NOON, minute: 0 },
  };
}

/** The form starts from the current suggestion, so changing one part of it takes one step. */
export function getMeetupFormDefaults(plan: MeetupPlan, now: Date, timeZone: string) {
  const meetup = plan.proposed ?? plan.agreed;
  const start =
    meetup && new Date(meetup.startsAt) > now
      ? getMeetupStart(meetup, timeZone)
      : getDefaultStart(plan.suggestedDate, now, timeZone);
  return { ...start, spot: meetup?.spot ?? plan.suggestedSpots[0] ?? '' };
}
