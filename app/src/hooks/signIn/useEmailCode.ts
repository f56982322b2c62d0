import { useMutation } from '@tanstack/react-query';
import { useStoreDispatch } from '../../redux/hooks';
import { startSession } from '../../redux/sessionThunks';
import { signInApi } from '../../services/api/signInApi';

export function useSendEmailCode(ticket: string) {
  return useMutation({
    mutationFn: (email: string) => signInApi.sendEmailCode({ body: { ticket, email } }),
  });
}

export function useConfirmEmailCode(ticket: string) {
  const dispatch = useStoreDispatch();
  return useMutation({
    mutationFn: (code: string) => signInApi.confirmEmailCode({ body: { ticket, code } }),
    onSuccess: ({ token }) => dispatch(startSession(token)),
  });
}
