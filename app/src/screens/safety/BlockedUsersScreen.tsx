import type { BlockedMember } from '@quadside/core/moderation';
import { Avatar } from '../../components/members';
import { ReportSheet } from '../../components/safety/ReportSheet';
import {
  Button,
  IconButton,
  ListRow,
  PagedList,
  Row,
  RowGroup,
  Screen,
  StateMessage,
  useConfirm,
  useToast,
} from '../../components/ui';
import { useBlockedMembers, useUnblockMember } from '../../hooks/safety/useBlocks';
import { useSheetSelection } from '../../hooks/safety/useSheetSelection';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';

export function BlockedUsersScreen({ navigation }: ScreenProps<'BlockedUsers'>) {
  const blockedMembers = useBlockedMembers();
  const reportSheet = useSheetSelection<BlockedMember | null>(null);
  const reportedMember = reportSheet.selection;

  return (
    <Screen title="Blocked users" offlineDetail="Reconnect to unblock">
      <PagedList
        query={blockedMembers}
        renderItem={(member) => (
          <BlockedMemberCard member={member} onReport={() => reportSheet.open(member)} />
        )}
        emptyState={
          <StateMessage
            icon="ban-outline"
            title="You haven't blocked anyone"
            message="Block someone from their post, profile or chat, and you won't see each other here."
            action={{
              label: 'Read the community rules',
              variant: 'tinted',
              onPress: () => navigation.navigate('CommunityRules'),
            }}
          />
        }
      />
      {reportedMember && (
        <ReportSheet
          key={reportedMember.id}
          isOpen={reportSheet.isOpen}
          target={{ type: 'user', id: reportedMember.id }}
          memberName={reportedMember.displayName}
          onClose={reportSheet.close}
        />
      )}
    </Screen>
  );
}

function BlockedMemberCard({ member, onReport }: { member: BlockedMember; onReport(): void }) {
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { showSuccess, showError } = useToast();
  const { formatDay } = useCampusFormat();
  const unblockMember = useUnblockMember();
  const { id, displayName, blockedAt } = member;

  async function confirmUnblock() {
    const isConfirmed = await confirm({
      title: `Unblock ${displayName}?`,
      message: "You'll see each other's posts again, and can message and trade.",
      confirmLabel: 'Unblock',
    });
    if (!isConfirmed) return;
    unblockMember.mutate(id, {
      onSuccess: () => showSuccess(`${displayName} is unblocked`),
      onError: showError,
    });
  }

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar member={member} />}
        title={displayName}
        subtitle={formatDay(blockedAt)}
        trailing={
          <Row>
            <IconButton
              variant="plain"
              icon="flag-outline"
              label={`Report ${displayName}`}
              onPress={onReport}
            />
            <Button
              variant="tinted"
              isCompact
              label="Unblock"
              accessibilityLabel={`Unblock ${displayName}`}
              disabled={!isOnline || unblockMember.isPending}
              onPress={confirmUnblock}
            />
          </Row>
        }
      />
    </RowGroup>
  );
}
