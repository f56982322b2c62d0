import type { OrderListQuery, Receipt } from '@quadside/core/orders';
import { useMutation, useQuery } from '@tanstack/react-query';
import { ordersApi } from '../../services/api/ordersApi';
import { useAppServices } from '../../services/appServices';
import { usePagedQuery } from '../usePagedQuery';

export const getOrderKey = (orderId: string) => ['orders', 'detail', orderId] as const;

export function useOrder(orderId: string) {
  return useQuery({
    queryKey: getOrderKey(orderId),
    queryFn: () => ordersApi.getOrder({ params: { id: orderId } }),
    // The allowed actions also change with the date, which sends no event.
    staleTime: 0,
  });
}

export function useOrderList(filter: Omit<OrderListQuery, 'cursor'>) {
  return usePagedQuery({
    queryKey: ['orders', 'list', filter],
    fetchPage: (cursor) => ordersApi.listOrders({ query: { ...filter, cursor } }),
  });
}

export function useReceipt(orderId: string, receiptId: string) {
  return useQuery({
    queryKey: ['orders', 'receipt', receiptId],
    queryFn: () => ordersApi.getReceipt({ params: { id: orderId, receiptId } }),
  });
}

export function useShareReceipt(receipt: Receipt) {
  const { sharePdf } = useAppServices();
  return useMutation({ mutationFn: () => sharePdf(receipt.html) });
}
