import { useMutation } from '@tanstack/react-query';
import { useToast } from '../../components/ui';
import { useStoreDispatch } from '../../redux/hooks';
import { endSession } from '../../redux/sessionThunks';
import { accountsApi } from '../../services/api/accountsApi';

export function useDeleteAccount() {
  const dispatch = useStoreDispatch();
  const { showSuccess } = useToast();
  return useMutation({
    mutationFn: () => accountsApi.deleteAccount(),
    onSuccess() {
      showSuccess('Your account was deleted');
      void dispatch(endSession());
    },
  });
}
