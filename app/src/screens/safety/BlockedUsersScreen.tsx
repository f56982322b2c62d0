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
  useConfirmAction,
  useToast,
} from '../../components/ui';
import { useBlockedMembers, useUnblockMember } from '../../hooks/safety/useBlocks';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSheetSelection } from '../../hooks/useSheetSelection';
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
  const confirmAction = useConfirmAction();
  const isOnline = useIsOnline();
  const { showSuccess } = useToast();
  const { formatInlineDay } = useCampusFormat();
  const unblockMember = useUnblockMember();
  const { id, displayName, blockedAt } = member;

  function confirmUnblock() {
    return confirmAction({
      title: `Unblock ${displayName}?`,
      message: "You'll see each other's posts again, and can message and trade.",
      confirmLabel: 'Unblock',
      onConfirm: () =>
        unblockMember.mutate(id, { onSuccess: () => showSuccess(`${displayName} is unblocked`) }),
    });
  }

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar member={member} />}
        title={displayName}
        subtitle={`Blocked ${formatInlineDay(blockedAt)}`}
        wrapsTrailing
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
