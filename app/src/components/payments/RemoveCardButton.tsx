import { formatCard, type SavedCard } from '@quadside/core/payments';
import { useRemoveCard } from '../../hooks/payments/useCards';
import { useIsOnline } from '../../hooks/useIsOnline';
import { IconButton } from '../ui';

export function RemoveCardButton({ card }: { card: SavedCard }) {
  const removeCard = useRemoveCard();
  const isOnline = useIsOnline();
  return (
    <IconButton
      variant="plain"
      icon="trash-outline"
      label={`Remove ${formatCard(card)}`}
      disabled={!isOnline}
      onPress={() => removeCard(card)}
    />
  );
}
