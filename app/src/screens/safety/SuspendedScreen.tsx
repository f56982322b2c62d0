import { AccountActions } from '../../components/account/AccountActions';
import { MenuRow } from '../../components/account/MenuSection';
import { OrderSubscriber } from '../../components/orders/OrderSubscriber';
import {
  Card,
  Column,
  IconTile,
  QueryView,
  Row,
  RowGroup,
  ScrollBody,
  SkeletonRows,
  TabScreen,
  Text,
} from '../../components/ui';
import { useSuspension } from '../../hooks/safety/useSuspension';
import { useAccount } from '../../hooks/useAccount';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { useInvalidate } from '../../hooks/useInvalidate';
import type { ScreenProps } from '../../navigation/types';

export function SuspendedScreen({ navigation }: ScreenProps<'Suspended'>) {
  const account = useAccount();
  const refreshAccount = useInvalidate('account', 'moderation');

  return (
    <TabScreen
      overline={account.email}
      title="Account suspended"
      headerContent={
        <Text color="onFillMuted">
          You can’t browse, post, message or trade. Your posts are hidden, and orders that weren’t
          picked up are refunded.
        </Text>
      }
    >
      {/* This screen is the root of its stack, so the orders above it stay live. */}
      <OrderSubscriber />
      <ScrollBody onRefresh={refreshAccount}>
        <SuspensionReason />
        <RowGroup>
          <MenuRow
            icon="receipt-outline"
            title="Orders"
            subtitle="See your orders and receipts"
            onPress={() => navigation.navigate('Orders')}
          />
          <MenuRow
            icon="book-outline"
            title="Community rules"
            onPress={() => navigation.navigate('CommunityRules')}
          />
          <MenuRow
            icon="mail-outline"
            title="Contact us"
            subtitle="If you think this is a mistake"
            onPress={() => navigation.navigate('Contact')}
          />
        </RowGroup>
        <AccountActions />
      </ScrollBody>
    </TabScreen>
  );
}

function SuspensionReason() {
  const { formatTimestamp } = useCampusFormat();
  return (
    <QueryView query={useSuspension()} skeleton={<SkeletonRows rowCount={1} />}>
      {({ suspension }) =>
        suspension && (
          <Card>
            <Row gap="md">
              <IconTile name="ban-outline" tone="danger" />
              <Column grow>
                <Text variant="label">The moderator’s reason</Text>
                <Text variant="small" color="muted">
                  {formatTimestamp(suspension.suspendedAt)}
                </Text>
              </Column>
            </Row>
            <Text selectable>{suspension.reason}</Text>
          </Card>
        )
      }
    </QueryView>
  );
}
