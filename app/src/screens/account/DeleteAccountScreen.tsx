import {
  Button,
  ErrorBanner,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  SectionTitle,
  useConfirm,
} from '../../components/ui';
import { useDeleteAccount } from '../../hooks/account/useDeleteAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { hasErrorCode } from '../../services/requestError';

export function DeleteAccountScreen() {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const deleteAccount = useDeleteAccount();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: "Your profile, posts and messages will be gone for good. This can't be undone.",
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate();
  }

  const footer = (
    <>
      <ErrorBanner error={deleteAccount.error} />
      {hasErrorCode(deleteAccount.error, 'unsettled_orders') ? (
        <Button
          label="View my orders"
          onPress={() => {
            deleteAccount.reset();
            navigation.navigate('Orders');
          }}
        />
      ) : (
        <Button
          variant="danger"
          label="Delete my account"
          disabled={!isOnline}
          isLoading={deleteAccount.isPending}
          onPress={confirmDeletion}
        />
      )}
    </>
  );

  return (
    <Screen title="Delete account" offlineDetail="Reconnect to delete your account">
      <ScrollBody footer={footer}>
        <SectionTitle title="What goes" />
        <RowGroup>
          <ListRow
            icon="person-outline"
            tone="accent"
            title="Your profile"
            subtitle="Name, email, photo, programme and saved cards"
          />
          <ListRow
            icon="pricetags-outline"
            tone="accent"
            title="Everything you posted"
            subtitle="Listings, housing, requests and their photos"
          />
          <ListRow
            icon="chatbubbles-outline"
            tone="accent"
            title="Your messages and activity"
            subtitle="What you wrote, favourites, searches and notifications"
          />
        </RowGroup>
        <SectionTitle title="What stays" />
        <RowGroup>
          <ListRow
            icon="receipt-outline"
            title="Past orders and receipts"
            subtitle="The students you traded with keep theirs"
          />
          <ListRow
            icon="star-outline"
            title="Reviews you wrote"
            subtitle="They stay up without your name or photo"
          />
          <ListRow
            icon="shield-outline"
            title="Reports, a suspension or money owed"
            subtitle="They still apply if you sign in again"
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
