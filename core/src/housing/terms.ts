import type { CalendarDate, DateRange } from '../common';
import type { Period } from './housing';

const TERMS = [
  { name: 'Winter', firstDay: '01-01', lastDay: '04-30' },
  { name: 'Summer', firstDay: '05-01', lastDay: '08-31' },
  { name: 'Fall', firstDay: '09-01', lastDay: '12-31' },
] as const;

export interface Term extends DateRange {
  name: (typeof TERMS)[number]['name'];
}

/** Returns the academic term that contains `today`, and the two that follow it. */
export function listUpcomingTerms(today: CalendarDate): Term[] {
  const currentYear = Number(today.slice(0, 4));
  return [currentYear, currentYear + 1]
    .flatMap((year) =>
      TERMS.map(({ name, firstDay, lastDay }) => ({
        name,
        startDate: `${year}-${firstDay}`,
        endDate: `${year}-${lastDay}`,
      })),
    )
    .filter((term) => term.endDate >= today)
    .slice(0, TERMS.length);
}

export function findTerm(today: CalendarDate, { startDate, endDate }: Period): Term | undefined {
  return listUpcomingTerms(today).find(
    (term) => term.startDate === startDate && term.endDate === endDate,
  );
}
