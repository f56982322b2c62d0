import { TRUST_TIER_LABELS } from '@quadside/core/accounts';
import type { Message, Thread } from '@quadside/core/chat';
import { formatCount } from '@quadside/core/common';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChatSkeleton } from '../../components/chat/ChatSkeleton';
import { Conversation } from '../../components/chat/Conversation';
import { OutboxRow } from '../../components/chat/OutboxRow';
import { formatRating } from '../../components/members';
import { SafetyMenu } from '../../components/safety/SafetyMenu';
import { IconButton, QueryFallback, Screen, ScreenHeader, ScrollBody } from '../../components/ui';
import { useOutboxEntries } from '../../hooks/chat/useOutbox';
import { useMessages, useThread } from '../../hooks/chat/useThread';
import { useSheetSelection } from '../../hooks/useSheetSelection';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/requestError';

function describeMember({ otherMember: member }: Thread): string {
  const parts = [
    `${TRUST_TIER_LABELS[member.trustTier]} member`,
    formatRating(member),
    member.completedTrades > 0 && formatCount(member.completedTrades, 'trade'),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>) {
  const { threadId } = route.params;
  const insets = useSafeAreaInsets();
  const threadQuery = useThread(threadId);
  const messagesQuery = useMessages(threadId);
  const outboxEntries = useOutboxEntries(threadId);
  // The menu reports the selected message, or the member when the selection is null.
  const menu = useSheetSelection<Message | null>(null);

  const thread = threadQuery.data;
  const isUnavailable = hasErrorCode(threadQuery.error, 'not_found');
  if (!thread || isUnavailable) {
    return (
      <Screen title="Chat">
        <ScrollBody>
          <QueryFallback query={threadQuery} skeleton={<ChatSkeleton />} />
          {outboxEntries.map((entry) => (
            <OutboxRow key={entry.localId} entry={entry} isThreadUnavailable={isUnavailable} />
          ))}
        </ScrollBody>
      </Screen>
    );
  }

  const member = thread.otherMember;
  return (
    // The keyboard covers the home bar, so the composer's bottom inset slides beneath it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <ScreenHeader
        title={member.displayName}
        subtitle={describeMember(thread)}
        headerAction={
          <IconButton
            icon="ellipsis-horizontal"
            label="Chat options"
            onPress={() => menu.open(null)}
          />
        }
      />
      <Conversation thread={thread} messagesQuery={messagesQuery} onOpenMessageMenu={menu.open} />
      <SafetyMenu
        isOpen={menu.isOpen}
        target={
          menu.selection
            ? { type: 'message', id: menu.selection.id }
            : { type: 'user', id: member.id }
        }
        member={member}
        extraActions={[
          {
            label: 'View profile',
            icon: 'person-outline',
            onPress: () => navigation.navigate('MemberProfile', { memberId: member.id }),
          },
        ]}
        onBlocked={navigation.popToTop}
        onClose={menu.close}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
