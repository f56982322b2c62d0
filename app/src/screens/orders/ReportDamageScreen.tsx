import { zodResolver } from '@hookform/resolvers/zod';
import { priceTextSchema } from '@quadside/core/common';
import { createClaimCentsSchema, damageInputSchema } from '@quadside/core/orders';
import { useForm } from 'react-hook-form';
import { FormTextField, PRICE_INPUT_PROPS } from '../../components/form';
import { EvidencePhotoField, OrderForm, StatementField } from '../../components/orders/OrderForm';
import { useReportDamage } from '../../hooks/orders/useOrderSubmissions';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import type { ScreenProps } from '../../navigation/types';

export function ReportDamageScreen({ route }: ScreenProps<'ReportDamage'>) {
  const { orderId, depositCents } = route.params;
  const { formatPrice } = useCampusFormat();
  const mutation = useReportDamage(orderId);
  const claimTextSchema = priceTextSchema.pipe(createClaimCentsSchema(depositCents));
  const form = useForm({
    resolver: zodResolver(damageInputSchema.extend({ claimCents: claimTextSchema })),
    defaultValues: { claimCents: '', text: '', photoIds: [] },
  });

  return (
    <OrderForm
      title="Report damage"
      notice={{
        icon: 'lock-closed-outline',
        title: 'The deposit stays held until this is settled',
        message: 'The renter can accept your claim. If they disagree, a moderator decides.',
      }}
      submitLabel="Send claim"
      form={form}
      mutation={mutation}
    >
      <FormTextField
        control={form.control}
        name="claimCents"
        label="Amount to claim"
        hint={`Up to the ${formatPrice(depositCents)} deposit.`}
        {...PRICE_INPUT_PROPS}
      />
      <StatementField placeholder="What is damaged, and what will it cost to fix?" />
      <EvidencePhotoField label="Photos of the damage" />
    </OrderForm>
  );
}
