import type { Account } from '@quadside/core/accounts';
import { queryOptions } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { accountsApi } from '../services/accountsApi';

export const accountQueryOptions = queryOptions({
  queryKey: ['account'],
  queryFn: () => accountsApi.getAccount(),
});

export const AccountContext = createContext<Account | null>(null);

/** Returns the signed-in account. Signed-in screens render only after it has loaded. */
export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount() was called outside AccountContext');
  return account;
}
