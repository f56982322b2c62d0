import type { Order } from '@quadside/core/orders';
import { useAccount } from '../../hooks/useAccount';
import { SafetyButton } from '../safety/SafetyButton';
import { getPartner } from './wording/orderFields';

/** After a block hides a member's profile and chat, the order is the only place to report them. */
export function PartnerSafetyButton({ order }: { order: Order }) {
  const { suspended } = useAccount();
  const partner = getPartner(order);
  if (suspended) return null;
  return (
    <SafetyButton icon="flag-outline" target={{ type: 'user', id: partner.id }} member={partner} />
  );
}
