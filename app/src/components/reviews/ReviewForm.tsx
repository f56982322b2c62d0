import { zodResolver } from '@hookform/resolvers/zod';
import { REVIEW_TEXT_MAX_LENGTH, reviewInputSchema } from '@quadside/core/reviews';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useCreateReview } from '../../hooks/reviews/useOrderReviews';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { applyServerErrors, FormTextField, SubmitButton } from '../form';
import { StarInput } from './Stars';

/** Starts as five stars. Choosing one reveals the text field and the button. */
export function ReviewForm({ orderId }: { orderId: string }) {
  const createReview = useCreateReview(orderId);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(reviewInputSchema),
    defaultValues: { stars: 0, text: '' },
  });
  const { field: starsField } = useController({ control, name: 'stars' });
  const text = useWatch({ control, name: 'text' });
  useDiscardGuard(text.trim() !== '');

  const submitReview = handleSubmit((input) =>
    createReview.mutate(input, { onError: (error) => applyServerErrors(error, setError) }),
  );

  return (
    <>
      <StarInput value={starsField.value} onChange={starsField.onChange} />
      {starsField.value > 0 && (
        <>
          <FormTextField
            control={control}
            name="text"
            label="Your review (optional)"
            placeholder="On time? As described? Easy to deal with?"
            hint={`${text.length} of ${REVIEW_TEXT_MAX_LENGTH} characters. You can't edit it later.`}
            multiline
          />
          <SubmitButton
            error={createReview.error}
            label="Send review"
            offlineLabel="Reconnect to send"
            isLoading={createReview.isPending}
            onPress={submitReview}
          />
        </>
      )}
    </>
  );
}
