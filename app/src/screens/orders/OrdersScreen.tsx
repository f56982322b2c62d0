import type { OrderListQuery } from '@quadside/core/orders';
import { useState } from 'react';
import { OrderSummaryCard } from '../../components/orders/OrderSummaryCard';
import { Chip, ChipRow, PagedList, Screen, StateMessage } from '../../components/ui';
import { useOrderList } from '../../hooks/orders/useOrder';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/types';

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

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>) {
  const { suspended } = useAccount();
  const [filter, setFilter] = useState(NO_FILTER);
  const orders = useOrderList(filter.query);

  const browseAction = {
    label: 'Browse Marketplace',
    onPress: () => navigation.popTo('Tabs', { screen: 'Marketplace' }),
  };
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
          <ChipRow>
            {FILTERS.map((option) => (
              <Chip
                key={option.label}
                label={option.label}
                isSelected={option === filter}
                onPress={() => setFilter(option)}
              />
            ))}
          </ChipRow>
        }
        renderItem={(order) => <OrderSummaryCard order={order} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
