import { zodResolver } from '@hookform/resolvers/zod';
import { type Order, PICKUP_CODE_LENGTH, pickupCodeInputSchema } from '@quadside/core/orders';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { useConfirmPickup } from '../../hooks/orders/useOrderSubmissions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage, hasErrorCode } from '../../services/requestError';
import { fonts } from '../../theme';
import { Field, useInputStyles } from '../form';
import { Button, OfflineBar, Sheet, Text } from '../ui';
import { getPartner, joinSentences } from './wording/orderFields';

/** The buyer's code form. It is open while it is mounted. */
export function ConfirmPickupSheet({ order, onClose }: { order: Order; onClose(): void }) {
  const inputStyles = useInputStyles();
  const isOnline = useIsOnline();
  const confirmPickup = useConfirmPickup(order.id);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(pickupCodeInputSchema),
    defaultValues: { code: '' },
  });
  const { field, fieldState } = useController({ control, name: 'code' });
  const isSellerPaid = order.kind === 'sale' && order.totalCents > 0;

  const submitCode = handleSubmit(async ({ code }) => {
    try {
      await confirmPickup.mutateAsync(code);
      onClose();
    } catch (error) {
      void notificationAsync(NotificationFeedbackType.Error);
      // The order screen explains a locked code.
      if (hasErrorCode(error, 'code_locked')) onClose();
      else setError('code', { message: getErrorMessage(error) });
    }
  });

  return (
    <Sheet
      isOpen
      title="Confirm pickup"
      onClose={onClose}
      footer={
        <Button
          label="I have the item"
          isLoading={confirmPickup.isPending}
          disabled={!isOnline}
          onPress={submitCode}
        />
      }
    >
      <OfflineBar detail="Reconnect to confirm" />
      <Field label="Pickup code" error={fieldState.error?.message}>
        <View
          style={[inputStyles.box, fieldState.error ? inputStyles.invalid : inputStyles.focused]}
        >
          <TextInput
            aria-label="Pickup code"
            autoFocus
            autoComplete="off"
            inputMode="numeric"
            maxFontSizeMultiplier={1.2}
            value={field.value}
            onChangeText={field.onChange}
            style={[inputStyles.input, styles.code]}
          />
        </View>
      </Field>
      <Text color="muted">
        {joinSentences(
          `Check the item, then enter the ${PICKUP_CODE_LENGTH} digits that ${getPartner(order).displayName} shows you.`,
          isSellerPaid
            ? "This pays them, and you can't cancel afterwards."
            : "You can't cancel afterwards.",
        )}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.extraBold, fontSize: 34, letterSpacing: 8, textAlign: 'center' },
});
