import { RESPONSE_WINDOW_HOURS, SERVICE_FEE_PERCENT } from '@quadside/core/orders';
import { SubmitButton } from '../../components/form';
import { PaymentsOffMessage } from '../../components/payments/PaymentsOffMessage';
import {
  Banner,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  StateMessage,
  useToast,
} from '../../components/ui';
import { usePayoutSetup } from '../../hooks/payments/usePayoutSetup';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function PayoutSetupScreen() {
  const { paymentsAvailable } = useAccount();
  return (
    <Screen title="Payout setup" offlineDetail="Reconnect to set up payouts">
      {paymentsAvailable ? <PayoutSetupBody /> : <PaymentsOffMessage />}
    </Screen>
  );
}

function PayoutSetupBody() {
  const navigation = useAppNavigation();
  const toast = useToast();
  const { payoutsEnabled } = useAccount();
  const setup = usePayoutSetup();

  function handleSetupResult(isEnabled: boolean) {
    if (!isEnabled) return;
    toast.showSuccess('Payouts are set up');
    navigation.goBack();
  }

  const footer = (
    <>
      {setup.isSuccess && !setup.data && !payoutsEnabled && (
        <Banner
          tone="warning"
          title="Setup isn't finished yet"
          message="Open it again to carry on."
        />
      )}
      <SubmitButton
        error={setup.error}
        variant={payoutsEnabled ? 'secondary' : 'primary'}
        label={payoutsEnabled ? 'Update bank details' : 'Set up payouts'}
        isLoading={setup.isPending}
        onPress={() => setup.mutate(undefined, { onSuccess: handleSetupResult })}
      />
    </>
  );

  return (
    <ScrollBody footer={footer}>
      {payoutsEnabled ? (
        <StateMessage
          icon="checkmark-circle-outline"
          tone="good"
          title="You're ready to get paid"
          message="What you earn goes to your bank account by itself."
        />
      ) : (
        <StateMessage
          icon="wallet-outline"
          title="Tell us where your money goes"
          message="You do this once, before you publish anything with a price."
        />
      )}
      <RowGroup>
        <ListRow
          icon="pricetag-outline"
          title="You keep your whole price"
          subtitle={`The buyer pays the ${SERVICE_FEE_PERCENT}% service fee.`}
        />
        <ListRow
          icon="flash-outline"
          title="Paid at pickup"
          subtitle={`Rentals pay ${RESPONSE_WINDOW_HOURS} hours after return, or when you release the deposit.`}
        />
        <ListRow
          icon="lock-closed-outline"
          title="Your bank details stay private"
          subtitle="You enter them on the payment processor's own page."
        />
      </RowGroup>
    </ScrollBody>
  );
}
