export const SERVICE_FEE_PERCENT = 5;

export interface OrderAmounts {
  itemCents: number;
  depositCents: number;
  feeCents: number;
  totalCents: number;
}

interface PricingInput {
  /** The sale price, or the daily rate of a rental. */
  unitPriceCents: number;
  dayCount?: number;
  depositCents?: number;
}

/** Returns the buyer's service fee, rounded half up. */
function computeFeeCents(itemCents: number): number {
  return Math.round((itemCents * SERVICE_FEE_PERCENT) / 100);
}

/** Prices a sale or a rental. Previews and orders both use it, so they cannot differ. */
export function computeOrderAmounts({
  unitPriceCents,
  dayCount = 1,
  depositCents = 0,
}: PricingInput): OrderAmounts {
  const itemCents = unitPriceCents * dayCount;
  const feeCents = computeFeeCents(itemCents);
  return { itemCents, depositCents, feeCents, totalCents: itemCents + depositCents + feeCents };
}
