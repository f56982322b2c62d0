import type { Order } from '@quadside/core/orders';
import { useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { SafetyMenu } from '../safety/SafetyMenu';
import { IconButton } from '../ui';
import { getPartner } from './wording/orderFacts';

/** After a block hides a member's profile and chat, the order is the only place to report them. */
export function PartnerSafetyButton({ order }: { order: Order }) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { suspended } = useAccount();
  const partner = getPartner(order);
  if (suspended) return null;
  return (
    <>
      <IconButton icon="flag-outline" label="Report or block" onPress={() => setIsMenuOpen(true)} />
      <SafetyMenu
        isOpen={isMenuOpen}
        target={{ type: 'user', id: partner.id }}
        member={partner}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
