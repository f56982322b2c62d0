import type { MemberSummary } from '@quadside/core/accounts';
import { formatCount } from '@quadside/core/common';
import { ListRow } from '../ui';
import { Avatar } from './Avatar';
import { formatRating } from './reputation';
import { TierPill } from './TierPill';

function formatReputation(member: MemberSummary): string {
  if (member.completedTrades === 0) return 'No trades yet';
  return [formatRating(member), formatCount(member.completedTrades, 'trade')]
    .filter(Boolean)
    .join(' · ');
}

/** A member's name, rating and tier, as one row of a `RowGroup`. */
export function MemberRow({ member, onPress }: { member: MemberSummary; onPress?(): void }) {
  return (
    <ListRow
      leading={<Avatar member={member} />}
      title={member.displayName}
      subtitle={formatReputation(member)}
      wrapsTrailing
      trailing={<TierPill tier={member.trustTier} />}
      onPress={onPress}
    />
  );
}
