import type { ProfileSetup } from '@quadside/core/accounts';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { accountsApi } from '../../services/api/accountsApi';
import { accountQueryOptions, useAccount } from '../useAccount';
import { useInvalidate } from '../useInvalidate';

export function useSaveProfile() {
  const { hasProfile } = useAccount();
  const queryClient = useQueryClient();
  const invalidatePosts = useInvalidate('members', 'listings', 'housing', 'requests');
  return useMutation({
    mutationFn: ({ acceptsRules, ...profile }: ProfileSetup) =>
      hasProfile
        ? accountsApi.updateProfile({ body: profile })
        : accountsApi.setUpProfile({ body: { ...profile, acceptsRules } }),
    onSuccess(account) {
      queryClient.setQueryData(accountQueryOptions.queryKey, account);
      invalidatePosts();
    },
  });
}
