import {
  computeTrustTier,
  countDemotions,
  TIER_REQUIREMENTS,
  TRUST_TIERS,
  type TrustRecord,
  type TrustTier,
} from '../accounts';

export interface TierGoal {
  metric: 'photo' | 'trades' | 'rating';
  current: number;
  required: number;
}

interface NextTier {
  tier: TrustTier;
  goals: TierGoal[];
}

/**
 * Returns the tier above the member's current one and what it takes, or null if none is reachable.
 * Each demotion raises the requirement by one tier.
 */
export function getNextTier(record: TrustRecord): NextTier | null {
  const nextIndex = TRUST_TIERS.indexOf(computeTrustTier(record)) + 1;
  const tier = TRUST_TIERS[nextIndex];
  const tierToEarn = TRUST_TIERS[nextIndex + countDemotions(record)];
  if (!tier || !tierToEarn) return null;

  const { needsCompleteProfile, minTrades, minRating } = TIER_REQUIREMENTS[tierToEarn];
  const goals: TierGoal[] = [
    {
      metric: 'photo',
      current: Number(record.isProfileComplete),
      required: Number(needsCompleteProfile),
    },
    { metric: 'trades', current: record.completedTrades, required: minTrades },
    { metric: 'rating', current: record.ratingAvg, required: minRating },
  ];
  return { tier, goals: goals.filter((goal) => goal.required > 0) };
}
