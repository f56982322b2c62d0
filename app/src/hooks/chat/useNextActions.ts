import type { Thread } from '@quadside/core/chat';
import { type ChatSheetName, getSheetAvailability } from '../../components/chat/ChatSheets';
import type { ButtonProps } from '../../components/ui';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useStartCheckout } from '../orders/useStartCheckout';
import { useCampusFormat } from '../useCampusFormat';
import { useIsOnline } from '../useIsOnline';

/** Returns the buttons for the next step of the trade: a secondary one, then a primary one. */
export function useNextActions(
  thread: Thread,
  onOpenSheet: (name: ChatSheetName) => void,
): ButtonProps[] {
  const navigation = useAppNavigation();
  const { formatPrice } = useCampusFormat();
  const checkout = useStartCheckout();
  const disabled = !useIsOnline();
  const { subject, isOwner, order, agreedPrice, pendingOffer, meetupPlan } = thread;
  const isAvailable = getSheetAvailability(thread);

  function findPostAction(): ButtonProps | undefined {
    const listingId = subject.id;
    if (isOwner || subject.status !== 'available') return undefined;
    if (isAvailable.listing)
      return { label: 'Attach listing', onPress: () => onOpenSheet('listing') };
    if (subject.type === 'rental')
      return {
        label: 'Pick dates',
        onPress: () => navigation.navigate('ListingDetail', { listingId }),
      };
    if (subject.type !== 'sale') return undefined;

    const priceCents = agreedPrice?.amountCents ?? subject.priceCents;
    return {
      label: priceCents ? `Buy for ${formatPrice(priceCents)}` : 'Claim for free',
      disabled,
      isLoading: checkout.isPending,
      onPress: () => checkout.mutate({ listingId }),
    };
  }

  function findPrimaryAction(): ButtonProps | undefined {
    if (!order) return findPostAction();
    const viewOrder = {
      label: 'View order',
      onPress: () => navigation.navigate('Order', { orderId: order.id }),
    };
    return order.isOpen ? viewOrder : (findPostAction() ?? viewOrder);
  }

  function findSecondaryAction(): ButtonProps | undefined {
    // The card of an unanswered offer or meet-up carries its own buttons.
    if (isAvailable.offer && pendingOffer) return undefined;
    const appearance = { variant: 'tinted', disabled } as const;
    if (isAvailable.offer && !isOwner && !agreedPrice)
      return { ...appearance, label: 'Make offer', onPress: () => onOpenSheet('offer') };
    if (meetupPlan && !meetupPlan.agreed && !meetupPlan.proposed)
      return { ...appearance, label: 'Meet up', onPress: () => onOpenSheet('meetup') };
    return undefined;
  }

  return [findSecondaryAction(), findPrimaryAction()].filter((action) => action !== undefined);
}
