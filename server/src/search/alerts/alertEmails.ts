import { formatCount, formatPrice, MINUTE_MS } from '@quadside/core/common';
import type { ListingCard } from '@quadside/core/listings';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { and, desc, eq, lte } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import { getUser } from '../../accounts/users';
import { isPostVisibleTo } from '../../accounts/visibility';
import { getCampus } from '../../campuses/campuses';
import type { Context } from '../../context';
import { isListingActive } from '../../listings/conditions';
import { listingCard } from '../../listings/listingCard';
import { listings } from '../../listings/tables';
import { enqueueOptionalEmail } from '../../notifications/delivery';
import type { EmailContent } from '../../platform/emailTemplate';
import { sweepRows } from '../../sweeps';
import { type ListingEventRow, pendingAlertEmails } from '../tables';

/** How long the first alert waits for others to share its email. */
export const ALERT_EMAIL_DELAY_MS = 15 * MINUTE_MS;
const MAX_EMAIL_ROW_COUNT = 30;

type AlertKind = ListingEventRow['kind'];

interface Alert {
  kind: AlertKind;
  card: ListingCard;
}

const KIND_LABELS: Record<AlertKind, string> = {
  published: 'New match',
  price_dropped: 'Price drop',
  released: 'Available again',
};

export function formatCardPrice({ type, unitPriceCents }: ListingCard, currency: string): string {
  if (unitPriceCents === 0) return 'free';
  return formatPrice(unitPriceCents, currency) + (type === 'rental' ? ' a day' : '');
}

export async function scheduleAlertEmail(
  { db, clock }: Context,
  userId: string,
  kind: AlertKind,
  cards: ListingCard[],
): Promise<void> {
  const dueAt = addMilliseconds(clock.now(), ALERT_EMAIL_DELAY_MS);
  await db
    .insert(pendingAlertEmails)
    .values(cards.map((card) => ({ userId, listingId: card.id, kind, dueAt })))
    .onConflictDoUpdate({
      target: [pendingAlertEmails.userId, pendingAlertEmails.listingId],
      set: { kind },
    });
}

function buildAlertEmail(alerts: Alert[], currency: string): EmailContent {
  const rows = alerts.slice(0, MAX_EMAIL_ROW_COUNT).map(({ kind, card }) => ({
    label: `${KIND_LABELS[kind]} · ${card.title}`,
    value: formatCardPrice(card, currency),
  }));
  const heading = `${formatCount(alerts.length, 'update')} on what you're looking for`;
  const onlyRow = rows.length === 1 ? rows[0] : undefined;
  return {
    subject: onlyRow?.label ?? heading,
    heading,
    paragraphs: ['In the Quadside app, open Me, then Saved searches or Favourites.'],
    tables: [rows],
  };
}

/** Consumes all of a user's pending alerts, and emails those whose listing is still available. */
async function sendAlertEmail(transaction: Context, userId: string): Promise<void> {
  const { db } = transaction;
  const user = await getUser(transaction, userId);
  const claimed = db
    .$with('claimed')
    .as(db.delete(pendingAlertEmails).where(eq(pendingAlertEmails.userId, userId)).returning());
  const alerts = await db
    .with(claimed)
    .select({ kind: claimed.kind, card: listingCard })
    .from(claimed)
    .innerJoin(listings, eq(listings.id, claimed.listingId))
    .innerJoin(users, eq(users.id, listings.ownerId))
    .where(and(isListingActive, isPostVisibleTo(user, listings)))
    .orderBy(desc(claimed.kind), desc(listings.publishedAt));
  if (alerts.length === 0 || user.suspended) return;

  const { currency } = await getCampus(transaction, user.campusId);
  await enqueueOptionalEmail(transaction, userId, 'alert', buildAlertEmail(alerts, currency));
}

export function sendDueAlertEmails(context: Context): Promise<void> {
  const isDue = lte(pendingAlertEmails.dueAt, context.clock.now());
  return sweepRows(context, { idColumn: pendingAlertEmails.userId, isDue }, sendAlertEmail);
}
