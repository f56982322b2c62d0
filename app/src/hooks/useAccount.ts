import type { Account } from '@quadside/core/accounts';
import { queryOptions } from '@tanstack/react-query';
import { createContext } from 'react';
import { accountsApi } from '../services/api/accountsApi';
import { useRequiredContext } from './useRequiredContext';

export const accountQueryOptions = queryOptions({
  queryKey: ['account'],
  queryFn: () => accountsApi.getAccount(),
});

export const AccountContext = createContext<Account | null>(null);

/** Returns the signed-in account. Signed-in screens render only after it has loaded. */
export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
