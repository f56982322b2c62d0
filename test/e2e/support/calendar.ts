import type { Page } from '@playwright/test';
import { type CalendarDate, formatCalendarDate } from '@quadside/core/common';
import { differenceInCalendarMonths, parse, parseISO } from 'date-fns';
import { pressButton } from './actions';

/** Pages the topmost calendar to the month of `date`, and returns the button of that day. */
export async function findCalendarDate(page: Page, date: CalendarDate) {
  const heading = page.getByRole('heading', { name: /^[A-Z][a-z]+ 20\d\d$/ }).last();
  const visibleMonth = parse(await heading.innerText(), 'MMMM yyyy', new Date());
  const monthOffset = differenceInCalendarMonths(parseISO(date), visibleMonth);
  for (let pressCount = 0; pressCount < Math.abs(monthOffset); pressCount++)
    await pressButton(page, monthOffset > 0 ? 'Next month' : 'Previous month');
  return page.getByRole('button', { name: formatCalendarDate(date, 'EEEE d MMMM yyyy') }).last();
}

export async function pressCalendarDate(page: Page, date: CalendarDate) {
  await (await findCalendarDate(page, date)).click();
}
