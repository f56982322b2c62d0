import type { NotificationKind } from '@quadside/core/notifications';
import type { Tone } from '../../theme';
import type { IconName } from '../ui';

export const KIND_APPEARANCE: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  message: { icon: 'chatbubble-outline', tone: 'brand' },
  offer: { icon: 'pricetag-outline', tone: 'accent' },
  order: { icon: 'receipt-outline', tone: 'good' },
  reminder: { icon: 'alarm-outline', tone: 'warning' },
  alert: { icon: 'search-outline', tone: 'brand' },
  account: { icon: 'shield-checkmark-outline', tone: 'muted' },
};
