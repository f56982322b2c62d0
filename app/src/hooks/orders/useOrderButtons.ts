import type { Order, OrderAction } from '@quadside/core/orders';
import { describeConfirmations } from '../../components/orders/wording/confirmations';
import { getClaimCents } from '../../components/orders/wording/orderFields';
import {
  type ButtonProps,
  type ConfirmOptions,
  useConfirmAction,
  useToast,
} from '../../components/ui';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ordersApi } from '../../services/api/ordersApi';
import { generatePickupCode } from '../../services/pickupCode';
import { useCampusFormat } from '../useCampusFormat';
import { useIsOnline } from '../useIsOnline';
import { useOrderMutation } from './useOrderMutation';

/** Returns the buttons of those `actions` that the order table allows the reader now. */
export type ListOrderButtons = (...actions: OrderAction[]) => ButtonProps[];

interface OrderRequest {
  label: string;
  confirmation?: ConfirmOptions;
  send(): Promise<Order>;
}

export function useOrderButtons(order: Order, onConfirmPickup: () => void): ListOrderButtons {
  const { navigate } = useAppNavigation();
  const confirmAction = useConfirmAction();
  const toast = useToast();
  const isOnline = useIsOnline();
  const confirmations = describeConfirmations(order, useCampusFormat());
  const mutation = useOrderMutation((request: OrderRequest) => request.send());
  const { id: orderId, depositCents } = order;
  const params = { id: orderId };
  const claimCents = getClaimCents(order);

  function buildRequestButton(request: OrderRequest): ButtonProps {
    const { label, confirmation } = request;
    const sendRequest = () => mutation.mutate(request, { onError: toast.showError });
    return {
      label,
      isLoading: mutation.isPending && mutation.variables.label === label,
      onPress: confirmation
        ? () => confirmAction({ ...confirmation, onConfirm: sendRequest })
        : sendRequest,
    };
  }

  const buttonByAction: Partial<Record<OrderAction, ButtonProps>> = {
    confirm_pickup: { label: 'Confirm pickup', onPress: onConfirmPickup },
    renew_code: buildRequestButton({
      label: 'New code',
      send: () => ordersApi.renewCode({ params, body: { code: generatePickupCode() } }),
    }),
    cancel: buildRequestButton({
      label: 'Cancel order',
      confirmation: confirmations.cancel,
      send: () => ordersApi.cancelOrder({ params }),
    }),
    mark_returned: buildRequestButton({
      label: 'Mark returned',
      confirmation: confirmations.mark_returned,
      send: () => ordersApi.markReturned({ params }),
    }),
    claim_return: buildRequestButton({
      label: 'I returned it',
      confirmation: confirmations.claim_return,
      send: () => ordersApi.claimReturn({ params }),
    }),
    release_deposit: buildRequestButton({
      label: depositCents > 0 ? 'Release deposit' : 'Complete rental',
      confirmation: confirmations.release_deposit,
      send: () => ordersApi.releaseDeposit({ params }),
    }),
    accept_claim: buildRequestButton({
      label: 'Accept claim',
      confirmation: confirmations.accept_claim,
      send: () => ordersApi.acceptClaim({ params, body: { claimCents } }),
    }),
    withdraw_dispute: buildRequestButton({
      label: claimCents > 0 ? 'Withdraw claim' : 'Withdraw dispute',
      confirmation: confirmations.withdraw_dispute,
      send: () => ordersApi.withdrawDispute({ params }),
    }),
    open_dispute: { label: 'Open dispute', onPress: () => navigate('OpenDispute', { orderId }) },
    answer_dispute: {
      label: 'Give your side',
      onPress: () => navigate('AnswerDispute', { orderId }),
    },
    report_damage: {
      label: 'Report damage',
      onPress: () => navigate('ReportDamage', { orderId, depositCents }),
    },
    add_pickup_photos: {
      label: 'Add pickup photos',
      onPress: () => navigate('ConditionPhotos', { orderId, stage: 'pickup' }),
    },
    add_return_photos: {
      label: 'Add return photos',
      onPress: () => navigate('ConditionPhotos', { orderId, stage: 'return' }),
    },
  };

  return (...actions) =>
    actions
      .filter((action) => order.actions.includes(action))
      .flatMap((action) => buttonByAction[action] ?? [])
      .map((button) => ({
        ...button,
        disabled: !isOnline || (mutation.isPending && !button.isLoading),
      }));
}
