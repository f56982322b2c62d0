import { findMeetupTimeProblem, type MeetupPlan, meetupProposalSchema } from '@quadside/core/chat';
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
      const message = findMeetupTimeProblem(startsAt, getServerTime());
      if (message) context.addIssue({ code: 'custom', path: ['time'], message });
      return { startsAt: startsAt.toISOString(), spot };
    });
}

/** Returns the first daytime slot, at least an hour away, on the day that `plan` points to. */
export function getMeetupFormDefaults(plan: MeetupPlan, now: Date, timeZone: string) {
  const meetup = plan.proposed ?? plan.agreed;
  const today = getCalendarDate(now, timeZone);
  const plannedDate = meetup
    ? getCalendarDate(new Date(meetup.startsAt), timeZone)
    : plan.suggestedDate;
  const date = plannedDate && plannedDate > today ? plannedDate : today;
  const hour = DEFAULT_HOURS.find(
    (candidate) => getZonedInstant(date, timeZone, candidate).getTime() >= now.getTime() + HOUR_MS,
  );
  return {
    date: hour === undefined ? addCalendarDays(date, 1) : date,
    time: { hour: hour ?? NOON, minute: 0 },
    spot: meetup?.spot ?? plan.suggestedSpots[0] ?? '',
  };
}
