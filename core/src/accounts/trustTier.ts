/** Trust tiers in ascending order. */
export const TRUST_TIERS = ['new', 'verified', 'trusted', 'top'] as const;
export type TrustTier = (typeof TRUST_TIERS)[number];

export const TRUST_TIER_LABELS: Record<TrustTier, string> = {
  new: 'New',
  verified: 'Verified',
  trusted: 'Trusted',
  top: 'Top',
};

export const UPHELD_REPORTS_PER_DEMOTION = 3;

interface TierRequirement {
  needsCompleteProfile: boolean;
  minTrades: number;
  minRating: number;
}

export const TIER_REQUIREMENTS: Record<TrustTier, TierRequirement> = {
  new: { needsCompleteProfile: false, minTrades: 0, minRating: 0 },
  verified: { needsCompleteProfile: true, minTrades: 1, minRating: 0 },
  trusted: { needsCompleteProfile: false, minTrades: 5, minRating: 4 },
  top: { needsCompleteProfile: false, minTrades: 20, minRating: 4.5 },
};

export interface TrustRecord {
  /** A complete profile has a display name and a photo. */
  isProfileComplete: boolean;
  completedTrades: number;
  ratingAvg: number;
  upheldReportCount: number;
}

function meetsRequirement(record: TrustRecord, requirement: TierRequirement): boolean {
  return (
    (record.isProfileComplete || !requirement.needsCompleteProfile) &&
    record.completedTrades >= requirement.minTrades &&
    record.ratingAvg >= requirement.minRating
  );
}

export function countDemotions({ upheldReportCount }: TrustRecord): number {
  return Math.floor(upheldReportCount / UPHELD_REPORTS_PER_DEMOTION);
}

/** Returns the highest earned tier, lowered by one for every three upheld reports. */
export function computeTrustTier(record: TrustRecord): TrustTier {
  const earnedTiers = TRUST_TIERS.filter((tier) =>
    meetsRequirement(record, TIER_REQUIREMENTS[tier]),
  );
  const earnedIndex = TRUST_TIERS.indexOf(earnedTiers.at(-1) ?? 'new');
  return TRUST_TIERS[earnedIndex - countDemotions(record)] ?? 'new';
}
