import type { MemberSummary } from '@quadside/core/accounts';
import { formatCount } from '@quadside/core/common';

/** Returns "★ 4.5", or undefined for a member with no reviews. */
export function formatRating({ ratingAvg, ratingCount }: MemberSummary): string | undefined {
  return ratingCount > 0 ? `★ ${ratingAvg.toFixed(1)}` : undefined;
}

/** Returns the rating and the trade count, for a `StatRow`. */
export function buildReputationStats(member: MemberSummary) {
  const { ratingCount, completedTrades } = member;
  return [
    {
      value: formatRating(member) ?? '–',
      label: ratingCount > 0 ? formatCount(ratingCount, 'review') : 'No reviews',
    },
    { value: String(completedTrades), label: completedTrades === 1 ? 'Trade' : 'Trades' },
  ];
}
