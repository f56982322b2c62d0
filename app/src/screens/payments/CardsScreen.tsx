import type { SavedCard } from '@quadside/core/payments';
import { PaymentsOffMessage } from '../../components/payments/PaymentsOffMessage';
import { SavedCardTile } from '../../components/payments/SavedCardTile';
import {
  Banner,
  Button,
  QueryView,
  Screen,
  ScrollBody,
  SkeletonRows,
  StateMessage,
} from '../../components/ui';
import { useAddCard, useCards } from '../../hooks/payments/useCards';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';

export function CardsScreen() {
  const { paymentsAvailable } = useAccount();
  return (
    <Screen title="Cards" offlineDetail="Reconnect to change your cards">
      {paymentsAvailable ? <CardsBody /> : <PaymentsOffMessage />}
    </Screen>
  );
}

function CardsBody() {
  const cardsQuery = useCards();
  const cardSetup = useAddCard();
  const isOnline = useIsOnline();
  return (
    <ScrollBody
      onRefresh={cardsQuery.refetch}
      footer={
        <Button
          icon="add"
          label="Add a card"
          isLoading={cardSetup.isPending}
          disabled={!isOnline}
          onPress={() => cardSetup.mutate()}
        />
      }
    >
      <QueryView query={cardsQuery} skeleton={<SkeletonRows rowCount={2} />}>
        {(cards) => <CardList cards={cards} />}
      </QueryView>
      <Banner
        icon="lock-closed-outline"
        title="Quadside never sees your card number"
        message="You enter it on the payment processor's own page. We only get the brand and the last four digits."
      />
    </ScrollBody>
  );
}

function CardList({ cards }: { cards: SavedCard[] }) {
  if (cards.length === 0)
    return (
      <StateMessage
        icon="card-outline"
        title="No saved cards"
        message="Add one now, and checkout takes a single tap."
      />
    );
  return cards.map((card) => <SavedCardTile key={card.id} card={card} />);
}
