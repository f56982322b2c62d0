import { useMutation } from '@tanstack/react-query';
import { useConfirmAction } from '../../components/ui';
import { useStoreDispatch } from '../../redux/hooks';
import { endSession } from '../../redux/sessionThunks';
import { accountsApi } from '../../services/api/accountsApi';

/** Returns a function that asks for confirmation, then signs out. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useStoreDispatch();
  const confirmAction = useConfirmAction();
  const signOut = useMutation({
    // The device discards the token without waiting for the server, so signing out works offline.
    mutationFn: () => Promise.all([accountsApi.signOut(), dispatch(endSession())]),
  });

  return () =>
    confirmAction({
      title: 'Sign out?',
      message: 'Unsent messages and unsaved drafts will be removed from this phone.',
      confirmLabel: 'Sign out',
      onConfirm: () => signOut.mutate(),
    });
}
