import { TRUST_TIER_LABELS, UPHELD_REPORTS_PER_DEMOTION } from '@quadside/core/accounts';
import { getNextTier, type TierGoal } from '@quadside/core/reviews';
import { useAccount } from '../../hooks/useAccount';
import { TierPill } from '../members';
import { Banner, Card, Column, Row, SectionTitle, Text } from '../ui';
import { ProgressBar } from '../ui/ProgressBar';

const METRIC_LABELS: Record<TierGoal['metric'], string> = {
  photo: 'Profile photo',
  trades: 'Completed trades',
  rating: 'Rating',
};

function formatGoalProgress({ metric, current, required }: TierGoal): string {
  if (metric === 'photo') return current > 0 ? 'Added' : 'Not added yet';
  if (metric === 'trades') return `${Math.min(current, required)} of ${required}`;
  // Rounding down keeps 4.46 from reading as the 4.5 that it has not reached.
  const rating = current > 0 ? (Math.floor(current * 10) / 10).toFixed(1) : 'None yet';
  return `${rating} · needs ${required.toFixed(1)}`;
}

/** The signed-in member's trust tier, and what the next one takes. */
export function TierProgress() {
  const account = useAccount();
  const { trustTier, upheldReportCount } = account;
  const nextTier = getNextTier({ ...account, isProfileComplete: account.photo !== null });
  return (
    <Card>
      <SectionTitle
        icon="ribbon-outline"
        title="Trust tier"
        trailing={<TierPill tier={trustTier} />}
      />
      {trustTier === 'top' && (
        <Text variant="small" color="muted">
          You’re at the highest tier. Keep your rating up to stay there.
        </Text>
      )}
      {nextTier && (
        <Text variant="small" color="muted">
          What it takes to reach {TRUST_TIER_LABELS[nextTier.tier]}
        </Text>
      )}
      {nextTier?.goals.map((goal) => (
        <Column key={goal.metric} accessible gap="xs">
          <Row gap="md" justify="space-between">
            <Text variant="smallLabel">{METRIC_LABELS[goal.metric]}</Text>
            <Text variant="smallMedium" color={goal.current >= goal.required ? 'good' : 'muted'}>
              {formatGoalProgress(goal)}
            </Text>
          </Row>
          <ProgressBar
            fraction={goal.current / goal.required}
            color={goal.current >= goal.required ? 'good' : 'brand'}
          />
        </Column>
      ))}
      {upheldReportCount >= UPHELD_REPORTS_PER_DEMOTION && (
        <Banner
          tone="warning"
          icon="flag-outline"
          title={`${upheldReportCount} reports about you were upheld`}
          message={`Every ${UPHELD_REPORTS_PER_DEMOTION} upheld reports lower your tier by one.`}
        />
      )}
    </Card>
  );
}
