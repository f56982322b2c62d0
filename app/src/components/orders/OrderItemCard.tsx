import { formatDateRange } from '@quadside/core/common';
import { findRentalRange, type OrderRecord } from '@quadside/core/orders';
import { useState } from 'react';
import { PhotoStrip, Thumbnail } from '../photos';
import { ListRow, RowGroup, Sheet, Text } from '../ui';

/** The ordered item. Pressing it shows the listing as it was at checkout. */
export function OrderItemCard({
  order,
  note = order.meetSpot.label,
}: {
  order: OrderRecord;
  note?: string;
}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const range = findRentalRange(order);
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Thumbnail photo={order.photos[0]} />}
          title={order.title}
          subtitle={range ? `${formatDateRange(range)}\n${note}` : note}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <Sheet
        isOpen={isSheetOpen}
        title="As listed at checkout"
        onClose={() => setIsSheetOpen(false)}
      >
        <PhotoStrip photos={order.photos} size={96} />
        <Text variant="heading">{order.title}</Text>
        {order.description ? <Text>{order.description}</Text> : null}
        <ListRow icon="location-outline" title={order.meetSpot.label} subtitle="Meet-up area" />
      </Sheet>
    </>
  );
}
