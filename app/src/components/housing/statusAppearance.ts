import type { HousingStatus } from '@quadside/core/housing';
import type { Tone } from '../../theme';

export const STATUS_APPEARANCE: Record<
  HousingStatus,
  { label: string; tone: Tone; notice?: string }
> = {
  active: { label: 'On the map', tone: 'good' },
  expired: { label: 'Ended', tone: 'warning', notice: 'The end date of this place has passed.' },
  taken: { label: 'Taken', tone: 'warning', notice: 'This place has been taken.' },
  hidden: {
    label: 'Hidden',
    tone: 'danger',
    notice: 'A moderator hid this place. Only you can see it.',
  },
};
