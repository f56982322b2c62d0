import type { Meetup } from '@quadside/core/chat';
import { useAnswerMeetup } from '../../hooks/chat/useMeetups';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, Row, useConfirmAction } from '../ui';
import { hasMeetupStarted } from './meetupAppearance';

interface MeetupActionsProps {
  /** A proposed or an agreed meet-up. */
  meetup: Meetup;
  onSuggestAnother(): void;
}

export function MeetupActions({ meetup, onSuggestAnother }: MeetupActionsProps) {
  const account = useAccount();
  const confirmAction = useConfirmAction();
  const { mutate: answerMeetup, isPending } = useAnswerMeetup(meetup.id);
  const buttonProps = { isCompact: true, grow: true, disabled: !useIsOnline() };
  const isUpcoming = !hasMeetupStarted(meetup);
  const needsAnswer = meetup.status === 'proposed' && meetup.proposerId !== account.id;

  function confirmCancel() {
    return confirmAction({
      title: 'Call off this meet-up?',
      message: "We'll let them know. Any order or offer stays as it is.",
      confirmLabel: 'Call it off',
      cancelLabel: 'Keep it',
      isDestructive: true,
      onConfirm: () => answerMeetup('cancelled'),
    });
  }

  return (
    <Row wrap gap="sm">
      {isUpcoming && needsAnswer && (
        <Button
          {...buttonProps}
          label="Accept"
          accessibilityLabel="Accept meet-up"
          isLoading={isPending}
          onPress={() => answerMeetup('agreed')}
        />
      )}
      <Button
        {...buttonProps}
        variant="tinted"
        label={isUpcoming && !needsAnswer ? 'Change' : 'Suggest another'}
        onPress={onSuggestAnother}
      />
      {isUpcoming && !needsAnswer && (
        <Button
          {...buttonProps}
          variant="tinted"
          label="Call off"
          isLoading={isPending}
          onPress={confirmCancel}
        />
      )}
    </Row>
  );
}
