import type { OwnListing } from '@quadside/core/listings';
import { type SheetAction, useConfirmAction, useToast } from '../../components/ui';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDeleteListing, useUnpublishListing } from './useOwnListings';

/** Returns a function that lists what an owner can do. `onRemoved` follows an unpublish or delete. */
export function useOwnerActions(onRemoved?: () => void) {
  const navigation = useAppNavigation();
  const confirmAction = useConfirmAction();
  const toast = useToast();
  const unpublishListing = useUnpublishListing();
  const deleteListing = useDeleteListing();

  function reportRemoval(request: Promise<unknown>, successMessage: string) {
    return request.then(() => {
      toast.showSuccess(successMessage);
      onRemoved?.();
    }, toast.showError);
  }

  function confirmDelete(listingId: string) {
    return confirmAction({
      title: 'Delete this listing?',
      message: "This can't be undone. Past orders and receipts are kept.",
      confirmLabel: 'Delete listing',
      isDestructive: true,
      onConfirm: () => reportRemoval(deleteListing.mutateAsync(listingId), 'Listing deleted'),
    });
  }

  return function listOwnerActions({ id, type, status }: OwnListing): SheetAction[] {
    const edit: SheetAction = {
      label: 'Edit',
      icon: 'create-outline',
      onPress: () => navigation.navigate('ListingForm', { listingId: id }),
    };
    const unpublish: SheetAction = {
      label: 'Unpublish',
      description:
        type === 'rental' ? 'Move it to your drafts. Bookings go ahead.' : 'Move it to your drafts',
      icon: 'eye-off-outline',
      onPress: () => reportRemoval(unpublishListing.mutateAsync(id), 'Moved to your drafts'),
    };
    const remove: SheetAction = {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => confirmDelete(id),
    };
    if (status === 'active') return [edit, unpublish, remove];
    return status === 'sold' || status === 'hidden' ? [remove] : [edit, remove];
  };
}
