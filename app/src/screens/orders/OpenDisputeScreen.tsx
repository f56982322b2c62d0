import { zodResolver } from '@hookform/resolvers/zod';
import {
  DISPUTE_REASON_LABELS,
  disputeInputSchema,
  MEMBER_DISPUTE_REASONS,
  type Order,
} from '@quadside/core/orders';
import { useForm } from 'react-hook-form';
import { FormChoiceField } from '../../components/form';
import { EvidencePhotoField, OrderForm, StatementField } from '../../components/orders/OrderForm';
import { useOrder } from '../../hooks/orders/useOrder';
import { useOpenDispute } from '../../hooks/orders/useOrderSubmissions';
import type { ScreenProps } from '../../navigation/types';

function listRelevantReasons(order: Order | undefined) {
  return MEMBER_DISPUTE_REASONS.filter((reason) => {
    if (reason === 'not_as_described') return order?.role === 'buyer';
    if (reason === 'not_returned')
      return order?.role === 'seller' && order.kind === 'rental' && order.pickedUpAt !== null;
    return true;
  });
}

export function OpenDisputeScreen({ route }: ScreenProps<'OpenDispute'>) {
  const { orderId } = route.params;
  const order = useOrder(orderId).data;
  const mutation = useOpenDispute(orderId);
  const form = useForm({
    resolver: zodResolver(disputeInputSchema),
    // A field without a default would make the untouched form dirty.
    defaultValues: { reason: undefined, text: '', photoIds: [] },
  });

  return (
    <OrderForm
      title="Open a dispute"
      notice={{
        icon: 'shield-half-outline',
        title: 'A moderator reads both sides and decides',
        message:
          "Until then, the order is paused and can't be cancelled. You can withdraw if you sort it out yourselves.",
      }}
      submitLabel="Send to a moderator"
      form={form}
      mutation={mutation}
    >
      <FormChoiceField
        control={form.control}
        name="reason"
        label="Reason"
        isStacked
        options={listRelevantReasons(order)}
        labels={DISPUTE_REASON_LABELS}
      />
      <StatementField placeholder="What went wrong, and what would put it right?" />
      <EvidencePhotoField label="Photos (optional)" />
    </OrderForm>
  );
}
