import { type Meetup, MEETUP_PURPOSE_LABELS, type MeetupPlan } from '@quadside/core/chat';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { Column, Icon, Row, Text } from '../ui';
import { MeetupActions } from './MeetupActions';
import { getMeetupPill } from './meetupAppearance';
import { MessageCard } from './MessageCard';

interface MeetupCardProps {
  meetup: Meetup;
  plan: MeetupPlan | null;
  onSuggestAnother(): void;
}

export function MeetupCard({ meetup, plan, onSuggestAnother }: MeetupCardProps) {
  const { formatTimestamp } = useCampusFormat();
  const status = getMeetupPill(meetup);
  const isInactive = status.tone === 'muted';
  const isCurrent = meetup.id === (plan?.proposed ?? plan?.agreed)?.id;
  return (
    <MessageCard
      icon="calendar-outline"
      tone={isInactive ? 'muted' : 'brand'}
      title={MEETUP_PURPOSE_LABELS[meetup.purpose]}
      status={status}
    >
      <Column gap="xs">
        <Text variant="heading" color={isInactive ? 'muted' : 'text'}>
          {formatTimestamp(meetup.startsAt)}
        </Text>
        <Row gap="xs">
          <Icon name="location-outline" size={15} color="muted" />
          <Text variant="small" color="muted">
            {meetup.spot}
          </Text>
        </Row>
      </Column>
      {isCurrent && <MeetupActions meetup={meetup} onSuggestAnother={onSuggestAnother} />}
    </MessageCard>
  );
}
