import { formatCard, type SavedCard } from '@quadside/core/payments';
import { useState } from 'react';
import { createStyles, radius, spacing } from '../../theme';
import { Button, Column, Icon, ListRow, Row, RowGroup, Sheet, Text, Touchable } from '../ui';
import { RemoveCardButton } from './RemoveCardButton';

interface CardPickerProps {
  cards: SavedCard[];
  selectedCard: SavedCard | undefined;
  disabled: boolean;
  onChoose(cardId: string): void;
  onAdd(): void;
}

/** Shows the card that will be charged, and opens a sheet to choose, add or remove one. */
export function CardPicker({ cards, selectedCard, disabled, onChoose, onAdd }: CardPickerProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const handleRowPress = selectedCard ? () => setIsOpen(true) : onAdd;

  function chooseCard(card: SavedCard) {
    onChoose(card.id);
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
          {cards.map((card) => {
            const isSelected = card === selectedCard;
            return (
              <Row key={card.id} style={[styles.option, isSelected && styles.selectedOption]}>
                <Touchable
                  role="radio"
                  aria-checked={isSelected}
                  onPress={() => chooseCard(card)}
                  style={styles.radio}
                >
                  <Icon
                    name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                    size={22}
                    color={isSelected ? 'brand' : 'muted'}
                  />
                  <Text variant="label">{formatCard(card)}</Text>
                </Touchable>
                <RemoveCardButton card={card} />
              </Row>
            );
          })}
        </Column>
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    paddingRight: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.line,
    borderRadius: radius.control,
  },
  selectedOption: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  radio: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
}));
