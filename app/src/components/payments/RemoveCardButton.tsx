import { formatCard, type SavedCard } from '@quadside/core/payments';
import { useRemoveCard } from '../../hooks/payments/useCards';
import { useIsOnline } from '../../hooks/useIsOnline';
import { IconButton } from '../ui';

interface RemoveCardButtonProps {
  card: SavedCard;
  variant?: 'plain' | 'onFill';
}

export function RemoveCardButton({ card, variant = 'plain' }: RemoveCardButtonProps) {
  const removeCard = useRemoveCard();
  const isOnline = useIsOnline();
  return (
    <IconButton
      variant={variant}
      icon="trash-outline"
      label={`Remove ${formatCard(card)}`}
      disabled={!isOnline}
      onPress={() => removeCard(card)}
    />
  );
}
