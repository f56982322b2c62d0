import { TRUST_TIER_LABELS, type TrustTier } from '@quadside/core/accounts';
import { Pill, type PillProps } from '../ui';

const TIER_APPEARANCE: Record<TrustTier, Omit<PillProps, 'label'>> = {
  new: { tone: 'muted', icon: 'person' },
  verified: { tone: 'brand', icon: 'checkmark-circle' },
  trusted: { tone: 'good', icon: 'shield-checkmark' },
  top: { tone: 'warning', icon: 'star' },
};

export function TierPill({ tier }: { tier: TrustTier }) {
  return <Pill label={TRUST_TIER_LABELS[tier]} {...TIER_APPEARANCE[tier]} />;
}
