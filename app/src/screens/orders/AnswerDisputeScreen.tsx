import { zodResolver } from '@hookform/resolvers/zod';
import { statementInputSchema } from '@quadside/core/orders';
import { useForm } from 'react-hook-form';
import { EvidencePhotoField, OrderForm, StatementField } from '../../components/orders/OrderForm';
import { useAnswerDispute } from '../../hooks/orders/useOrderSubmissions';
import type { ScreenProps } from '../../navigation/types';

export function AnswerDisputeScreen({ route }: ScreenProps<'AnswerDispute'>) {
  const mutation = useAnswerDispute(route.params.orderId);
  const form = useForm({
    resolver: zodResolver(statementInputSchema),
    defaultValues: { text: '', photoIds: [] },
  });

  return (
    <OrderForm
      title="Give your side"
      notice={{
        icon: 'shield-half-outline',
        title: 'You can answer once',
        message: 'Include everything that matters. A moderator reads both sides and decides.',
      }}
      submitLabel="Send your answer"
      form={form}
      mutation={mutation}
    >
      <StatementField placeholder="Tell it as you saw it." />
      <EvidencePhotoField label="Photos (optional)" />
    </OrderForm>
  );
}
