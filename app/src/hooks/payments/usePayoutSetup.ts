import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { paymentsApi } from '../../services/api/paymentsApi';
import { openProcessorPage } from '../../services/processorPages';
import { accountQueryOptions, useAccount } from '../useAccount';

/** Opens the processor's onboarding. Resolves to whether payouts are enabled afterwards. */
export function usePayoutSetup() {
  const queryClient = useQueryClient();
  const account = useAccount();

  async function syncPayoutStatus(): Promise<boolean> {
    const { payoutsEnabled } = await paymentsApi.syncPayoutAccount();
    queryClient.setQueryData(
      accountQueryOptions.queryKey,
      (cachedAccount) => cachedAccount && { ...cachedAccount, payoutsEnabled },
    );
    return payoutsEnabled;
  }

  // The processor may have approved the account since the user last left its pages.
  useQuery({
    queryKey: ['payments', 'payoutStatus'],
    queryFn: syncPayoutStatus,
    enabled: account.paymentsAvailable && !account.payoutsEnabled,
  });

  return useMutation({
    async mutationFn() {
      await openProcessorPage(paymentsApi.createPayoutSetupLink);
      return syncPayoutStatus();
    },
  });
}
