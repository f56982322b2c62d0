import type { Order } from '@quadside/core/orders';
import { useState } from 'react';
import type { usePayOrder } from '../../hooks/orders/useCheckout';
import { useAddCard, useCards } from '../../hooks/payments/useCards';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../services/requestError';
import { CardPicker } from '../payments/CardPicker';
import { Banner, Button, Card, QueryView, ScrollBody, SkeletonRows } from '../ui';
import { CheckoutTerms } from './CheckoutTerms';
import { OrderItemCard } from './OrderItemCard';
import { PriceBreakdown } from './PriceBreakdown';
import { formatMinutesLeft } from './wording/timeLeft';

interface CheckoutFormProps {
  order: Order;
  payment: ReturnType<typeof usePayOrder>;
  holdRemainingMs: number;
}

/** Checkout while the hold lasts. */
export function CheckoutForm({ order, payment, holdRemainingMs }: CheckoutFormProps) {
  const { formatMoney } = useCampusFormat();
  const isOnline = useIsOnline();
  const isFree = order.totalCents === 0;
  const cards = useCards(!isFree);
  const cardSetup = useAddCard();
  const [selectedCardId, setSelectedCardId] = useState<string>();

  const card = cards.data?.find(({ id }) => id === selectedCardId) ?? cards.data?.[0];
  const isPaying = payment.isPending || order.isPaymentProcessing;
  const failureMessage = payment.error ? getErrorMessage(payment.error) : order.declineMessage;
  const hasChangedCard = payment.isIdle && selectedCardId !== undefined;
  const heldSubject = order.kind === 'sale' ? 'This item is' : 'These dates are';

  function selectCard(cardId: string | undefined) {
    if (cardId === undefined) return;
    setSelectedCardId(cardId);
    payment.reset();
  }

  function addCard() {
    cardSetup.mutate(undefined, { onSuccess: (newCard) => selectCard(newCard?.id) });
  }

  const footer = (
    <>
      {order.isPaymentProcessing && (
        <Banner
          icon="hourglass-outline"
          title="Your bank is confirming the payment"
          message="It's safe to close the app. We'll tell you how it ends."
        />
      )}
      {!isPaying && !hasChangedCard && failureMessage !== null && (
        <Banner tone="danger" icon="alert-circle-outline" title={failureMessage} />
      )}
      {!isFree && cards.data?.length === 0 ? (
        <Button
          label="Add a card to pay"
          isLoading={cardSetup.isPending}
          disabled={!isOnline}
          onPress={addCard}
        />
      ) : (
        <Button
          label={
            isFree
              ? 'Reserve for free'
              : `${isPaying ? 'Paying' : 'Pay'} ${formatMoney(order.totalCents)}`
          }
          isLoading={isPaying}
          disabled={!isOnline || (!isFree && !card)}
          onPress={() => payment.mutate(isFree ? undefined : card?.id)}
        />
      )}
    </>
  );

  return (
    <ScrollBody footer={footer}>
      <Banner
        tone="warning"
        icon="time-outline"
        title={`${heldSubject} held for you ${isPaying ? 'while you pay' : `for ${formatMinutesLeft(holdRemainingMs)}`}`}
      />
      <OrderItemCard order={order} />
      <Card>
        <PriceBreakdown order={order} />
      </Card>
      {!isFree && (
        <QueryView query={cards} skeleton={<SkeletonRows rowCount={1} />}>
          {(savedCards) => (
            <CardPicker
              cards={savedCards}
              selectedCard={card}
              disabled={isPaying || cardSetup.isPending || !isOnline}
              onSelect={selectCard}
              onAdd={addCard}
            />
          )}
        </QueryView>
      )}
      <CheckoutTerms order={order} />
    </ScrollBody>
  );
}
