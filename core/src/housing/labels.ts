import { formatCalendarDate, formatCount } from '../common';
import type { Period } from './housing';

export function formatBedrooms(bedroomCount: number): string {
  return bedroomCount === 0 ? 'Studio' : formatCount(bedroomCount, 'bedroom');
}

/** Formats a distance as "650 m", to the nearest 50 m, or as "1.2 km". */
export function formatDistance(distanceKm: number): string {
  const metres = Math.max(50, Math.round(distanceKm * 20) * 50);
  return metres < 1000 ? `${metres} m` : `${distanceKm.toFixed(1)} km`;
}

/** Formats dates as "1 May – 31 Aug 2027", "From 1 May 2027" or "Until 31 Aug 2027". */
export function formatPeriod({ startDate, endDate }: Period): string {
  const formatDate = (date: string) => formatCalendarDate(date, 'd MMM yyyy');
  if (!startDate) return endDate ? `Until ${formatDate(endDate)}` : 'Any dates';
  if (!endDate) return `From ${formatDate(startDate)}`;
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const start = isSameYear ? formatCalendarDate(startDate, 'd MMM') : formatDate(startDate);
  return `${start} – ${formatDate(endDate)}`;
}
