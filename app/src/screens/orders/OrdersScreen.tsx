import type { OrderListQuery } from '@quadside/core/orders';
import { useState } from 'react';
import { OrderSummaryCard } from '../../components/orders/OrderSummaryCard';
import { FilterChips, PagedList, Screen, StateMessage } from '../../components/ui';
import { useOrderList } from '../../hooks/orders/useOrder';
import { useAccount } from '../../hooks/useAccount';
import { useBrowseAction } from '../../navigation/useBrowseAction';

interface OrderFilter {
  label: string;
  query: OrderListQuery;
}

const NO_FILTER: OrderFilter = { label: 'All', query: {} };
const FILTERS: OrderFilter[] = [
  NO_FILTER,
  { label: 'In progress', query: { state: 'open' } },
  { label: 'Buying', query: { role: 'buyer' } },
  { label: 'Selling', query: { role: 'seller' } },
  { label: 'Finished', query: { state: 'closed' } },
];

export function OrdersScreen() {
  const { suspended } = useAccount();
  const [filter, setFilter] = useState(NO_FILTER);
  const orders = useOrderList(filter.query);

  const browseAction = useBrowseAction();
  const emptyState =
    filter === NO_FILTER ? (
      <StateMessage
        icon="receipt-outline"
        title="No orders yet"
        message="Whatever you buy, sell, rent or lend shows up here."
        action={suspended ? undefined : browseAction}
      />
    ) : (
      <StateMessage
        icon="funnel-outline"
        title="No orders here"
        message={`You have none under “${filter.label}”.`}
        action={{ label: 'Show all orders', onPress: () => setFilter(NO_FILTER) }}
      />
    );

  return (
    <Screen title="Orders">
      <PagedList
        query={orders}
        header={
          <FilterChips<OrderFilter>
            options={FILTERS}
            getLabel={(option) => option.label}
            value={filter}
            onChange={setFilter}
          />
        }
        renderItem={(order) => <OrderSummaryCard order={order} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
