import {
  type CalendarDate,
  formatCalendarDate,
  formatDateTime,
  formatMoney,
  formatPrice,
  formatRelativeDate,
  formatTime,
  getCalendarDate,
} from '@quadside/core/common';
import type { ListingType } from '@quadside/core/listings';
import { computeOrderAmounts } from '@quadside/core/orders';
import { useMemo } from 'react';
import { getServerTime } from '../services/serverClock';
import { useAccount } from './useAccount';

function createMoneyFormatters(currency: string) {
  return {
    /** "$81.50" */
    formatMoney: (cents: number) => formatMoney(cents, currency),
    /** "$40" */
    formatPrice: (cents: number) => formatPrice(cents, currency),
    /** "$42", for a price of $40. */
    formatPriceWithFee: (unitPriceCents: number) =>
      formatPrice(computeOrderAmounts({ unitPriceCents }).totalCents, currency),
    /** "$40", "$10/day" or "Free" */
    formatListingPrice(type: ListingType, unitPriceCents: number) {
      if (unitPriceCents === 0) return 'Free';
      const price = formatPrice(unitPriceCents, currency);
      return type === 'rental' ? `${price}/day` : price;
    },
  };
}

function createDateFormatters(timeZone: string) {
  const getToday = () => getCalendarDate(getServerTime(), timeZone);
  const getDate = (timestamp: string) => getCalendarDate(new Date(timestamp), timeZone);
  const formatDay = (timestamp: string) => formatRelativeDate(getDate(timestamp), getToday());
  const formatInlineDate = (date: CalendarDate) =>
    formatRelativeDate(date, getToday()).replace(/Today|Tomorrow|Yesterday/, (word) =>
      word.toLowerCase(),
    );
  const formatClockTime = (timestamp: string) => formatTime(new Date(timestamp), timeZone);

  return {
    getToday,
    /** "Today" or "Fri 12 March" */
    formatDay,
    /** "today" or "Fri 12 March", for the middle of a sentence. */
    formatInlineDay: (timestamp: string) => formatInlineDate(getDate(timestamp)),
    /** `formatInlineDay` for a calendar date. */
    formatInlineDate,
    /** "4:30 pm" */
    formatTime: formatClockTime,
    /** "Sep 2026" */
    formatMonth: (timestamp: string) => formatCalendarDate(getDate(timestamp), 'MMM yyyy'),
    /** "Today, 4:30 pm" */
    formatTimestamp: (timestamp: string) =>
      `${formatDay(timestamp)}, ${formatClockTime(timestamp)}`,
    /** "4:30 pm" for today, and otherwise "12 Mar" */
    formatShortTimestamp(timestamp: string) {
      const date = getDate(timestamp);
      return date === getToday() ? formatClockTime(timestamp) : formatCalendarDate(date, 'd MMM');
    },
    /** Formats the last instant before `deadlineAt`, so that midnight reads as 11:59 pm. */
    formatDeadline: (deadlineAt: string | null) =>
      deadlineAt ? formatDateTime(new Date(Date.parse(deadlineAt) - 1), timeZone) : '',
  };
}

/** Returns formatters bound to the campus's currency and time zone. */
export function useCampusFormat() {
  const { currency, timeZone } = useAccount().campus;
  return useMemo(
    () => ({ ...createMoneyFormatters(currency), ...createDateFormatters(timeZone) }),
    [currency, timeZone],
  );
}

export type CampusFormat = ReturnType<typeof useCampusFormat>;
