import { z } from 'zod';
import {
  calendarDateSchema,
  createTextSchema,
  DAY_MS,
  getCalendarDate,
  getTimeOfDay,
  idSchema,
  timestampSchema,
} from '../common';

export const MEETUP_SPOT_MAX_LENGTH = 80;
/** Covers the return of the longest rental that starts on the last bookable day. */
const MEETUP_MAX_DAYS_AHEAD = 125;

export const MEETUP_PURPOSES = ['pickup', 'return', 'viewing'] as const;
export type MeetupPurpose = (typeof MEETUP_PURPOSES)[number];

export const MEETUP_PURPOSE_LABELS: Record<MeetupPurpose, string> = {
  pickup: 'Pickup',
  return: 'Return',
  viewing: 'Viewing',
};

export const MEETUP_STATUSES = ['proposed', 'agreed', 'replaced', 'cancelled'] as const;

export const meetupSchema = z.object({
  id: idSchema,
  proposerId: idSchema,
  purpose: z.enum(MEETUP_PURPOSES),
  status: z.enum(MEETUP_STATUSES),
  startsAt: timestampSchema,
  spot: z.string(),
});

export const meetupProposalSchema = z.object({
  startsAt: timestampSchema,
  spot: createTextSchema({
    maxLength: MEETUP_SPOT_MAX_LENGTH,
    requiredMessage: 'Say where to meet.',
  }),
});

export const meetupAnswerSchema = z.enum(['agreed', 'cancelled']);

/** The state of the next handover of a thread or an order. */
export const meetupPlanSchema = z.object({
  purpose: z.enum(MEETUP_PURPOSES),
  /** It stays agreed until `proposed` is accepted. */
  agreed: meetupSchema.nullable(),
  proposed: meetupSchema.nullable(),
  /** The first or the last day of a rental. */
  suggestedDate: calendarDateSchema.nullable(),
  /** The post's own spot, then the campus's. */
  suggestedSpots: z.array(z.string()),
  /** False across a block, where free text would be a way to send messages. */
  allowsCustomSpot: z.boolean(),
});

export type Meetup = z.infer<typeof meetupSchema>;
export type MeetupProposal = z.infer<typeof meetupProposalSchema>;
export type MeetupAnswer = z.infer<typeof meetupAnswerSchema>;
export type MeetupPlan = z.infer<typeof meetupPlanSchema>;

/** Returns the date and the time of day at which `meetup` starts in `timeZone`. */
export function getMeetupStart(meetup: Meetup, timeZone: string) {
  const start = new Date(meetup.startsAt);
  return { date: getCalendarDate(start, timeZone), time: getTimeOfDay(start, timeZone) };
}

/** Returns the message that explains why `startsAt` cannot be proposed at `now`, if any. */
export function findMeetupTimeError(startsAt: Date, now: Date): string | undefined {
  const leadTimeMs = startsAt.getTime() - now.getTime();
  if (leadTimeMs <= 0) return 'That time has passed. Choose a later one.';
  if (leadTimeMs > MEETUP_MAX_DAYS_AHEAD * DAY_MS)
    return `Choose a day within the next ${MEETUP_MAX_DAYS_AHEAD} days.`;
  return undefined;
}
