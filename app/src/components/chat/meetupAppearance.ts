import type { Meetup } from '@quadside/core/chat';
import { getServerTime } from '../../services/serverClock';
import type { PillProps } from '../ui';

const STATUS_PILLS: Record<Meetup['status'], PillProps> = {
  proposed: { label: 'Suggested', tone: 'warning' },
  agreed: { label: 'Agreed', tone: 'good' },
  replaced: { label: 'Changed', tone: 'muted' },
  cancelled: { label: 'Called off', tone: 'muted' },
};

export function hasMeetupStarted(meetup: Meetup): boolean {
  return new Date(meetup.startsAt) <= getServerTime();
}

export function getMeetupPill(meetup: Meetup): PillProps {
  const hasExpired = meetup.status === 'proposed' && hasMeetupStarted(meetup);
  return hasExpired ? { label: 'Time passed', tone: 'muted' } : STATUS_PILLS[meetup.status];
}
