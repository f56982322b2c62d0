import { formatCount } from '@quadside/core/common';
import type { MemberProfile } from '@quadside/core/reviews';
import { StyleSheet } from 'react-native';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { radius, spacing } from '../../theme';
import { Avatar, buildReputationStats, TierPill } from '../members';
import { BrandSurface, Column, Row, StatRow, Text } from '../ui';

function buildStats(profile: MemberProfile) {
  return [
    ...buildReputationStats(profile),
    { value: formatCount(profile.partnerCount, 'person', 'people'), label: 'Traded with' },
  ];
}

export function ProfileCard({ profile }: { profile: MemberProfile }) {
  const { formatMonth } = useCampusFormat();
  return (
    <BrandSurface style={styles.card}>
      <Row gap="lg">
        <Avatar member={profile} size={76} />
        <Column grow gap="xs">
          <Text role="heading" variant="title" color="onFill">
            {profile.displayName}
          </Text>
          {profile.programme ? (
            <Text variant="small" color="onFillMuted">
              {profile.programme}
            </Text>
          ) : null}
          <Row wrap gap="sm">
            <TierPill tier={profile.trustTier} />
            <Text variant="caption" color="onFillMuted">
              Joined {formatMonth(profile.createdAt)}
            </Text>
          </Row>
        </Column>
      </Row>
      <StatRow stats={buildStats(profile)} />
    </BrandSurface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg, borderRadius: radius.card },
});
