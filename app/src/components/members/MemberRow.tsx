import type { MemberSummary } from '@quadside/core/accounts';
import { formatCount } from '@quadside/core/common';
import { ListRow } from '../ui';
import { Avatar } from './Avatar';
import { TierPill } from './TierPill';

function formatReputation({ ratingAvg, ratingCount, completedTrades }: MemberSummary): string {
  const rating = ratingCount > 0 ? `★ ${ratingAvg.toFixed(1)}` : 'No reviews yet';
  return `${rating} · ${formatCount(completedTrades, 'trade')}`;
}

/** A member's name, rating and tier, as one row of a `RowGroup`. */
export function MemberRow({ member, onPress }: { member: MemberSummary; onPress?(): void }) {
  return (
    <ListRow
      leading={<Avatar member={member} />}
      title={member.displayName}
      subtitle={formatReputation(member)}
      trailing={<TierPill tier={member.trustTier} />}
      onPress={onPress}
    />
  );
}
