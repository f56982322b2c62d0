import { formatCard, type SavedCard } from '@quadside/core/payments';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useConfirmAction, useToast } from '../../components/ui';
import { paymentsApi } from '../../services/api/paymentsApi';
import { openProcessorPage } from '../../services/processorPages';
import { useAccount } from '../useAccount';

const cardsQueryOptions = queryOptions({
  queryKey: ['payments', 'cards'],
  queryFn: () => paymentsApi.listCards(),
});

export function useCards(isEnabled = true) {
  const { paymentsAvailable } = useAccount();
  return useQuery({ ...cardsQueryOptions, enabled: isEnabled && paymentsAvailable });
}

/** Opens the processor's card form. Resolves to the new card, if one was added. */
export function useAddCard() {
  const queryClient = useQueryClient();
  const toast = useToast();
  return useMutation({
    async mutationFn() {
      const previousCards = queryClient.getQueryData(cardsQueryOptions.queryKey) ?? [];
      await openProcessorPage(paymentsApi.createCardSetupLink);
      const cards = await queryClient.fetchQuery({ ...cardsQueryOptions, staleTime: 0 });
      return cards.find((card) => !previousCards.some(({ id }) => id === card.id));
    },
    onError: toast.showError,
  });
}

/** Returns a function that asks first, then removes a card. */
export function useRemoveCard(): (card: SavedCard) => Promise<void> {
  const queryClient = useQueryClient();
  const confirmAction = useConfirmAction();
  const toast = useToast();
  const { mutate } = useMutation({
    mutationFn: (cardId: string) => paymentsApi.removeCard({ params: { cardId } }),
    onSuccess: () => queryClient.invalidateQueries(cardsQueryOptions),
    onError: toast.showError,
  });

  return (card) =>
    confirmAction({
      title: `Remove ${formatCard(card)}?`,
      message: 'Refunds for orders that you paid with it still go back to it.',
      confirmLabel: 'Remove card',
      cancelLabel: 'Keep card',
      isDestructive: true,
      onConfirm: () => mutate(card.id),
    });
}
