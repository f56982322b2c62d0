import { zodResolver } from '@hookform/resolvers/zod';
import { formatPriceInput, optionalPriceTextSchema } from '@quadside/core/common';
import {
  REQUEST_DESCRIPTION_MAX_LENGTH,
  REQUEST_TITLE_MAX_LENGTH,
  type RequestInput,
  requestInputSchema,
} from '@quadside/core/requests';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import {
  applyServerErrors,
  DateField,
  FormTextField,
  PRICE_INPUT_PROPS,
  SubmitButton,
} from '../../components/form';
import { Banner, Card, Screen, ScrollBody, useToast } from '../../components/ui';
import { useSaveRequest } from '../../hooks/requests/useRequests';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormRecovery } from '../../hooks/useFormRecovery';
import type { ScreenProps } from '../../navigation/types';

const formSchema = requestInputSchema.extend({
  maxBudgetCents: optionalPriceTextSchema.pipe(requestInputSchema.shape.maxBudgetCents),
});

export function RequestFormScreen({ navigation, route }: ScreenProps<'RequestForm'>) {
  const { request } = route.params;
  // The id is generated once, so submitting again after a lost response creates no second request.
  const [requestId] = useState(() => request?.id ?? randomUUID());
  const saveRequest = useSaveRequest(requestId);
  const { getToday } = useCampusFormat();
  const { showSuccess } = useToast();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      title: request?.title ?? '',
      description: request?.description ?? '',
      maxBudgetCents: formatPriceInput(request?.maxBudgetCents),
      wantedBy: request?.wantedBy ?? null,
    },
  });
  const { control, handleSubmit, setError, formState } = form;
  const markSaved = useDiscardGuard(formState.isDirty);
  useFormRecovery(form);

  function submitForm(input: RequestInput) {
    saveRequest.mutate(input, {
      onSuccess() {
        markSaved();
        showSuccess(request ? 'Changes saved' : 'Your request is posted');
        if (request) navigation.goBack();
        else navigation.replace('RequestDetail', { requestId });
      },
      onError: (error) => applyServerErrors(error, setError),
    });
  }

  return (
    <Screen title={request ? 'Edit request' : 'Post a request'} offlineDetail="Reconnect to post">
      <ScrollBody
        footer={
          <SubmitButton
            error={saveRequest.error}
            label={request ? 'Save changes' : 'Post request'}
            isLoading={saveRequest.isPending}
            onPress={handleSubmit(submitForm)}
          />
        }
      >
        <Card>
          <FormTextField
            control={control}
            name="title"
            label="What are you looking for?"
            placeholder="Lab coat"
            maxLength={REQUEST_TITLE_MAX_LENGTH}
          />
          <FormTextField
            control={control}
            name="description"
            label="Details (optional)"
            placeholder="Size, edition, or whether borrowing works"
            multiline
            maxLength={REQUEST_DESCRIPTION_MAX_LENGTH}
          />
        </Card>
        <Card>
          <FormTextField
            control={control}
            name="maxBudgetCents"
            label="Maximum budget (optional)"
            {...PRICE_INPUT_PROPS}
          />
          <Controller
            control={control}
            name="wantedBy"
            render={({ field, fieldState }) => (
              <DateField
                label="Wanted by (optional)"
                placeholder="Any time"
                value={field.value}
                minDate={getToday()}
                error={fieldState.error?.message}
                onChange={field.onChange}
                onClear={() => field.onChange(null)}
              />
            )}
          />
        </Card>
        <Banner icon="notifications-outline" title="We'll tell you when a new listing matches." />
      </ScrollBody>
    </Screen>
  );
}
