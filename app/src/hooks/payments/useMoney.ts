import type { MoneyLineKind } from '@quadside/core/payments';
import { useQuery } from '@tanstack/react-query';
import { paymentsApi } from '../../services/api/paymentsApi';
import { usePagedQuery } from '../usePagedQuery';

// Both queries are in the `orders` scope, because they change whenever an order does.
export function useMoneySummary() {
  return useQuery({
    queryKey: ['orders', 'moneySummary'],
    queryFn: () => paymentsApi.getMoneySummary(),
  });
}

export function useMoneyLines(kind: MoneyLineKind | undefined) {
  return usePagedQuery({
    queryKey: ['orders', 'moneyLines', { kind }],
    fetchPage: (cursor) => paymentsApi.listMoneyLines({ query: { kind, cursor } }),
  });
}
