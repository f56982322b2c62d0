import { z } from 'zod';
import { createTextSchema } from '../common';

/** The processor's token for a saved card. */
export const cardIdSchema = createTextSchema({ maxLength: 100, requiredMessage: 'Choose a card.' });

export const cardSummarySchema = z.object({ brand: z.string(), last4: z.string() });
export const savedCardSchema = cardSummarySchema.extend({ id: z.string() });

export type CardSummary = z.infer<typeof cardSummarySchema>;
export type SavedCard = z.infer<typeof savedCardSchema>;

/** Formats a card as "Visa ending 4242". */
export function formatCard({ brand, last4 }: CardSummary): string {
  return `${brand} ending ${last4}`;
}
