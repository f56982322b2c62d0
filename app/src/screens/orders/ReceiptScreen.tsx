import type { Receipt } from '@quadside/core/orders';
import { Fragment } from 'react';
import {
  Button,
  Card,
  Column,
  Divider,
  ErrorBanner,
  IconTile,
  QueryView,
  Screen,
  ScrollBody,
  Text,
  ValueRow,
} from '../../components/ui';
import { CardStackSkeleton } from '../../components/ui/CardStackSkeleton';
import { useReceipt, useShareReceipt } from '../../hooks/orders/useOrder';
import type { ScreenProps } from '../../navigation/types';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  const receiptQuery = useReceipt(route.params.orderId, route.params.receiptId);
  return (
    <Screen title="Receipt">
      <QueryView query={receiptQuery} skeleton={<CardStackSkeleton heights={[480]} />}>
        {(receipt) => <ReceiptBody receipt={receipt} />}
      </QueryView>
    </Screen>
  );
}

function ReceiptBody({ receipt }: { receipt: Receipt }) {
  const sharing = useShareReceipt(receipt);

  const footer = (
    <>
      <ErrorBanner error={sharing.error} />
      <Button
        icon="share-outline"
        label="Share as PDF"
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
    </>
  );

  return (
    <ScrollBody footer={footer}>
      <Card>
        <Column align="center" gap="sm">
          <IconTile name="receipt-outline" size={56} isRound />
          <Text role="heading" variant="title" align="center">
            {receipt.heading}
          </Text>
          {receipt.paragraphs.map((paragraph) => (
            <Text key={paragraph} variant="small" color="muted" align="center">
              {paragraph}
            </Text>
          ))}
        </Column>
        {receipt.tables.map((rows, tableIndex) => (
          <Fragment key={tableIndex}>
            <Divider />
            {rows.map((row, rowIndex) => (
              <ValueRow key={rowIndex} {...row} />
            ))}
          </Fragment>
        ))}
      </Card>
    </ScrollBody>
  );
}
