import type { MoneyLine, MoneyLineKind } from '@quadside/core/payments';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Tone } from '../../theme';
import { Card, Column, type IconName, IconTile, Pill, Row, Text } from '../ui';

interface LineAppearance {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const MONEY_LINE_APPEARANCE: Record<MoneyLineKind, LineAppearance> = {
  held: { label: 'Held', icon: 'lock-closed-outline', tone: 'brand' },
  paid: { label: 'You paid', icon: 'card-outline', tone: 'muted' },
  refunded: { label: 'Refunded', icon: 'arrow-undo-outline', tone: 'good' },
  incoming: { label: 'Coming to you', icon: 'time-outline', tone: 'brand' },
  earned: { label: 'Earned', icon: 'trending-up-outline', tone: 'good' },
  paid_out: { label: 'Paid out', icon: 'wallet-outline', tone: 'good' },
};

function getAppearance({ kind, cents, isPending }: MoneyLine): LineAppearance {
  if (isPending) {
    const label = kind === 'refunded' ? 'Refund pending' : 'Payout pending';
    return { label, icon: 'hourglass-outline', tone: 'warning' };
  }
  if (cents < 0) return { label: 'Taken back', icon: 'trending-down-outline', tone: 'warning' };
  return MONEY_LINE_APPEARANCE[kind];
}

/** One movement of money. Pressing it opens its order. */
export function MoneyLineCard({ line }: { line: MoneyLine }) {
  const navigation = useAppNavigation();
  const { formatMoney, formatDay } = useCampusFormat();
  const { label, icon, tone } = getAppearance(line);
  const isCredit = tone === 'good';
  return (
    <Card onPress={() => navigation.navigate('Order', { orderId: line.orderId })}>
      <Row gap="md">
        <IconTile name={icon} tone={tone} />
        <Column grow gap="xs">
          <Text variant="label" numberOfLines={2}>
            {line.orderTitle}
          </Text>
          <Text variant="caption" color="muted">
            {formatDay(line.createdAt)}
          </Text>
        </Column>
        <Column align="flex-end" gap="xs">
          <Text variant="label" color={isCredit ? 'good' : 'text'}>
            {isCredit && '+'}
            {formatMoney(line.cents)}
          </Text>
          <Pill tone={tone} label={label} />
        </Column>
      </Row>
    </Card>
  );
}
