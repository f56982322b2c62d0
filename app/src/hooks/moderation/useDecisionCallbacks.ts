import { useToast } from '../../components/ui';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { hasErrorCode } from '../../services/requestError';

/** Returns mutation callbacks that go back to the queue once a case is decided, by anyone. */
export function useDecisionCallbacks(closeSheet: () => void) {
  const navigation = useAppNavigation();
  const { showSuccess, showError } = useToast();

  function returnToQueue() {
    closeSheet();
    navigation.goBack();
  }

  return {
    onSuccess() {
      showSuccess('Decision saved');
      returnToQueue();
    },
    onError(error: unknown) {
      if (!hasErrorCode(error, 'already_decided')) return;
      showError(error);
      returnToQueue();
    },
  };
}
