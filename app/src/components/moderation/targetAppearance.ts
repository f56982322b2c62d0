import type { ReportTargetType } from '@quadside/core/moderation';
import type { IconName } from '../ui';

export const TARGET_APPEARANCE: Record<ReportTargetType, { label: string; icon: IconName }> = {
  user: { label: 'Profile', icon: 'person-outline' },
  listing: { label: 'Listing', icon: 'pricetag-outline' },
  housing: { label: 'Housing', icon: 'home-outline' },
  request: { label: 'Request', icon: 'megaphone-outline' },
  message: { label: 'Message', icon: 'chatbubble-outline' },
};
