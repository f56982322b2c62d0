import { formatCard, type SavedCard } from '@quadside/core/payments';
import { useState } from 'react';
import { Button, Column, ListRow, RadioRow, RowGroup, Sheet } from '../ui';
import { RemoveCardButton } from './RemoveCardButton';

interface CardPickerProps {
  cards: SavedCard[];
  selectedCard: SavedCard | undefined;
  disabled: boolean;
  onSelect(cardId: string): void;
  onAdd(): void;
}

/** Shows the card that will be charged, and opens a sheet to choose, add or remove one. */
export function CardPicker({ cards, selectedCard, disabled, onSelect, onAdd }: CardPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const handleRowPress = selectedCard ? () => setIsOpen(true) : onAdd;

  function selectCard(card: SavedCard) {
    onSelect(card.id);
    setIsOpen(false);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="card-outline"
          title={selectedCard ? formatCard(selectedCard) : 'No saved card yet'}
          subtitle={
            selectedCard ? 'Saved card' : "You add one on the payment processor's own page."
          }
          onPress={disabled ? undefined : handleRowPress}
        />
      </RowGroup>
      <Sheet
        isOpen={isOpen}
        title="Pay with"
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            variant="tinted"
            icon="add"
            label="Add a card"
            disabled={disabled}
            onPress={onAdd}
          />
        }
      >
        <Column gap="sm">
          {cards.map((card) => (
            <RadioRow
              key={card.id}
              label={formatCard(card)}
              isSelected={card === selectedCard}
              onPress={() => selectCard(card)}
              trailing={<RemoveCardButton card={card} />}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
