import { type Meetup, MEETUP_PURPOSE_LABELS } from '@quadside/core/chat';
import { useState } from 'react';
import { useOrderMeetupPlan } from '../../hooks/chat/useMeetups';
import { useAccount } from '../../hooks/useAccount';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { Card, Column, Divider, IconTile, ListRow, Pill, Row, RowGroup, Text } from '../ui';
import { MeetupActions } from './MeetupActions';
import { getMeetupPill } from './meetupAppearance';
import { MeetupSheet } from './MeetupSheet';

/** The time and spot of an order's pickup or return. It renders nothing when neither is due. */
export function OrderMeetup({ orderId }: { orderId: string }) {
  const isReadOnly = useAccount().suspended;
  const { data: plan, isLoadingError, refetch } = useOrderMeetupPlan(orderId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (isLoadingError) {
    return (
      <RowGroup>
        <ListRow
          icon="refresh-outline"
          tone="muted"
          title="The meet-up didn't load"
          subtitle="Tap to try again"
          onPress={refetch}
        />
      </RowGroup>
    );
  }
  if (!plan) return null;

  const { agreed, proposed } = plan;
  const currentMeetup = proposed ?? agreed;
  const openSheet = () => setIsSheetOpen(true);
  return (
    <>
      {currentMeetup && (
        <Card>
          {agreed && <MeetupRow meetup={agreed} />}
          {agreed && proposed && <Divider />}
          {proposed && <MeetupRow meetup={proposed} />}
          {!isReadOnly && <MeetupActions meetup={currentMeetup} onSuggestAnother={openSheet} />}
        </Card>
      )}
      {!currentMeetup && !isReadOnly && (
        <RowGroup>
          <ListRow
            icon="calendar-outline"
            title={`Plan the ${plan.purpose}`}
            subtitle="Suggest a time and a spot"
            accessibilityLabel={`Plan the ${plan.purpose}`}
            onPress={openSheet}
          />
        </RowGroup>
      )}
      {isSheetOpen && (
        <MeetupSheet target={{ orderId }} plan={plan} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function MeetupRow({ meetup }: { meetup: Meetup }) {
  const { formatTimestamp } = useCampusFormat();
  return (
    <Row accessible gap="md">
      <IconTile name="calendar-outline" />
      <Column grow>
        <Text variant="label">{formatTimestamp(meetup.startsAt)}</Text>
        <Text variant="small" color="muted">
          {`${MEETUP_PURPOSE_LABELS[meetup.purpose]} at ${meetup.spot}`}
        </Text>
      </Column>
      <Pill {...getMeetupPill(meetup)} />
    </Row>
  );
}
