import { findNegotiablePriceCents, type Offer, type Thread } from '@quadside/core/chat';
import { formatDateTime } from '@quadside/core/common';
import { StyleSheet } from 'react-native';
import { useAnswerOffer } from '../../hooks/chat/useOffers';
import { useAccount } from '../../hooks/useAccount';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getServerTime } from '../../services/serverClock';
import { Button, type PillProps, Row, Text } from '../ui';
import { MessageCard } from './MessageCard';

const STATUS_PILLS: Record<Offer['status'], PillProps> = {
  pending: { label: 'Open', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'good' },
  declined: { label: 'Declined', tone: 'danger' },
  replaced: { label: 'Replaced', tone: 'muted' },
};
const CLOSED_PILL: PillProps = { label: 'Closed', tone: 'muted' };

interface OfferCardProps {
  offer: Offer;
  thread: Thread;
  onCounter(): void;
}

export function OfferCard({ offer, thread, onCounter }: OfferCardProps) {
  const { formatPrice } = useCampusFormat();
  const askingCents = findNegotiablePriceCents(thread.subject);
  const isForSale = askingCents !== undefined;
  const isPending = offer.status === 'pending';
  const isInactive = isPending ? !isForSale : offer.status !== 'accepted';
  const isReceived = offer.senderId === thread.otherMember.id;

  return (
    <MessageCard
      icon="pricetag-outline"
      tone={isInactive ? 'muted' : 'accent'}
      title={offer.counteredCents === null ? 'Offer' : 'Counter-offer'}
      status={isPending && isInactive ? CLOSED_PILL : STATUS_PILLS[offer.status]}
    >
      <Row wrap gap="sm" align="baseline">
        <Text
          variant="display"
          color={isInactive ? 'muted' : 'text'}
          style={isInactive && styles.inactive}
        >
          {formatPrice(offer.amountCents)}
        </Text>
        {isForSale && !isInactive && (
          <Text variant="small" color="muted">{`Listed at ${formatPrice(askingCents)}`}</Text>
        )}
      </Row>
      {isForSale && offer.expiresAt !== null && (
        <AcceptanceNote thread={thread} expiresAt={offer.expiresAt} />
      )}
      {isForSale && isPending && isReceived && <OfferActions offer={offer} onCounter={onCounter} />}
    </MessageCard>
  );
}

function AcceptanceNote({ thread, expiresAt }: { thread: Thread; expiresAt: string }) {
  const { timeZone } = useAccount().campus;
  const isSuperseded = thread.agreedPrice !== null && thread.agreedPrice.expiresAt > expiresAt;
  const hasExpired = new Date(expiresAt) <= getServerTime();
  return (
    <Text variant="small" color="muted">
      {isSuperseded || hasExpired
        ? 'This price no longer applies.'
        : `This price lasts until ${formatDateTime(new Date(expiresAt), timeZone)}. The item isn't reserved until it's paid for.`}
    </Text>
  );
}

function OfferActions({ offer, onCounter }: Omit<OfferCardProps, 'thread'>) {
  const { formatPrice } = useCampusFormat();
  const { mutate: answerOffer, isPending, variables: answer } = useAnswerOffer(offer.id);
  const buttonProps = { isCompact: true, disabled: !useIsOnline() || isPending };
  return (
    <>
      <Button
        {...buttonProps}
        label={`Accept ${formatPrice(offer.amountCents)}`}
        isLoading={isPending && answer === 'accepted'}
        onPress={() => answerOffer('accepted')}
      />
      <Row gap="sm">
        <Button {...buttonProps} grow variant="tinted" label="Counter" onPress={onCounter} />
        <Button
          {...buttonProps}
          grow
          variant="tinted"
          label="Decline"
          isLoading={isPending && answer === 'declined'}
          onPress={() => answerOffer('declined')}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ inactive: { textDecorationLine: 'line-through' } });
