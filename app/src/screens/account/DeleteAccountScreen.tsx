import { DELETION_PRECONDITION, ERASED_ON_DELETION, KEPT_ON_DELETION } from '@quadside/core/legal';
import { ExportDataRow } from '../../components/account/ExportDataRow';
import { SubmitButton } from '../../components/form';
import {
  Banner,
  Button,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  SectionTitle,
  useConfirmAction,
} from '../../components/ui';
import { useDeleteAccount } from '../../hooks/account/useDeleteAccount';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { hasErrorCode } from '../../services/requestError';

export function DeleteAccountScreen() {
  const navigation = useAppNavigation();
  const confirmAction = useConfirmAction();

  const deleteAccount = useDeleteAccount();

  function confirmDeletion() {
    return confirmAction({
      title: 'Delete your account?',
      message: "Your profile, posts and messages will be gone for good. This can't be undone.",
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
      onConfirm: () => deleteAccount.mutate(),
    });
  }

  function openOrders() {
    deleteAccount.reset();
    navigation.navigate('Orders');
  }

  const footer = hasErrorCode(deleteAccount.error, 'unsettled_orders') ? (
    <>
      <Banner
        tone="danger"
        icon="time-outline"
        title="You still have an open order"
        message={DELETION_PRECONDITION}
      />
      <Button label="View my orders" onPress={openOrders} />
    </>
  ) : (
    <SubmitButton
      error={deleteAccount.error}
      variant="danger"
      label="Delete my account"
      isLoading={deleteAccount.isPending}
      onPress={confirmDeletion}
    />
  );

  return (
    <Screen title="Delete account" offlineDetail="Reconnect to delete your account">
      <ScrollBody footer={footer}>
        <SectionTitle title="What goes" />
        <RowGroup>
          <ListRow icon="person-outline" tone="accent" {...ERASED_ON_DELETION.profile} />
          <ListRow icon="pricetags-outline" tone="accent" {...ERASED_ON_DELETION.posts} />
          <ListRow icon="chatbubbles-outline" tone="accent" {...ERASED_ON_DELETION.activity} />
        </RowGroup>
        <SectionTitle title="What stays" />
        <RowGroup>
          <ListRow icon="receipt-outline" {...KEPT_ON_DELETION.orders} />
          <ListRow icon="star-outline" {...KEPT_ON_DELETION.reviews} />
          <ListRow icon="shield-outline" {...KEPT_ON_DELETION.record} />
        </RowGroup>
        <SectionTitle title="Before you go" />
        <RowGroup>
          <ExportDataRow />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
