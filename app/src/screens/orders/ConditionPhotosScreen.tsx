import { zodResolver } from '@hookform/resolvers/zod';
import { conditionPhotosInputSchema } from '@quadside/core/orders';
import { useForm } from 'react-hook-form';
import { EvidencePhotoField, OrderForm } from '../../components/orders/OrderForm';
import { useAddConditionPhotos } from '../../hooks/orders/useOrderSubmissions';
import type { ScreenProps } from '../../navigation/types';

export function ConditionPhotosScreen({ route }: ScreenProps<'ConditionPhotos'>) {
  const { orderId, stage } = route.params;
  const mutation = useAddConditionPhotos(orderId);
  const form = useForm({
    resolver: zodResolver(conditionPhotosInputSchema),
    defaultValues: { stage, photoIds: [] },
  });

  return (
    <OrderForm
      title={`Condition at ${stage}`}
      notice={{
        icon: 'camera-outline',
        title: 'Show every side, and any marks',
        message: "We record the time when you save. After that, they can't be changed or added to.",
      }}
      submitLabel="Save photos"
      form={form}
      mutation={mutation}
    >
      <EvidencePhotoField label="Photos" />
    </OrderForm>
  );
}
