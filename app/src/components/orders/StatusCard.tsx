import type { Order } from '@quadside/core/orders';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { useServerTime } from '../../hooks/useServerTime';
import { Icon, Row, Text } from '../ui';
import { HERO_COLORS, HeroCard, HeroNote } from './HeroCard';
import { describeStatus } from './wording/statusNotice';
import { formatTimeLeft } from './wording/timeLeft';

const COUNTDOWN_INTERVAL_MS = 10_000;

/** Says where the order stands, what happens next, who acts and by when. */
export function StatusCard({ order }: { order: Order }) {
  const now = useServerTime(COUNTDOWN_INTERVAL_MS);
  const { tone, icon, title, message, countdownSuffix } = describeStatus(order, useCampusFormat());
  const color = HERO_COLORS[tone].content;
  const remainingMs = order.deadlineAt ? Date.parse(order.deadlineAt) - now.getTime() : 0;

  return (
    <HeroCard tone={tone}>
      <Row gap="sm">
        <Icon name={icon} size={26} color={color} />
        <Text role="heading" variant="title" color={color}>
          {title}
        </Text>
      </Row>
      <Text color={color}>{message}</Text>
      {countdownSuffix !== undefined && remainingMs > 0 && (
        <HeroNote
          tone={tone}
          icon="time-outline"
          text={`${formatTimeLeft(remainingMs)} ${countdownSuffix}`}
        />
      )}
    </HeroCard>
  );
}
