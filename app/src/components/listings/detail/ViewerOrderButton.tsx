import type { ListingDetail } from '@quadside/core/listings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Button, type ButtonProps } from '../../ui';

interface ViewerOrderButtonProps extends Pick<ButtonProps, 'variant' | 'isCompact' | 'grow'> {
  order: NonNullable<ListingDetail['viewerOrder']>;
}

export function ViewerOrderButton({ order, ...buttonProps }: ViewerOrderButtonProps) {
  const navigation = useAppNavigation();
  const isUnpaid = order.status === 'pending_payment';
  return (
    <Button
      {...buttonProps}
      label={isUnpaid ? 'Finish checkout' : 'View order'}
      onPress={() => navigation.navigate(isUnpaid ? 'Checkout' : 'Order', { orderId: order.id })}
    />
  );
}
