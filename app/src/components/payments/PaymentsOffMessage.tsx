import { PAYMENTS_OFF_MESSAGE } from '@quadside/core/payments';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ScrollBody, StateMessage } from '../ui';

/** The body of a screen that needs a payment processor, when the server has none. */
export function PaymentsOffMessage() {
  const navigation = useAppNavigation();
  return (
    <ScrollBody>
      <StateMessage
        icon="card-outline"
        tone="muted"
        title="Payments are turned off"
        message={PAYMENTS_OFF_MESSAGE}
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </ScrollBody>
  );
}
