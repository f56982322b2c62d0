import { TRUST_TIER_LABELS } from '@quadside/core/accounts';
import type { Message, Thread } from '@quadside/core/chat';
import { formatCount } from '@quadside/core/common';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChatSkeleton } from '../../components/chat/ChatSkeleton';
import { Conversation } from '../../components/chat/Conversation';
import { OutboxRow } from '../../components/chat/OutboxRow';
import { SafetyMenu } from '../../components/safety/SafetyMenu';
import { IconButton, QueryFallback, Screen, ScreenHeader, ScrollBody } from '../../components/ui';
import { useOutboxEntries } from '../../hooks/chat/useOutbox';
import { useMessages, useThread } from '../../hooks/chat/useThread';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/requestError';

function describeMember({ otherMember: member }: Thread): string {
  const parts = [
    `${TRUST_TIER_LABELS[member.trustTier]} member`,
    member.ratingCount > 0 && `★ ${member.ratingAvg.toFixed(1)}`,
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
  // The menu is about one message when `messageId` is set, and about the member otherwise.
  const [menu, setMenu] = useState<{ isOpen: boolean; messageId?: string }>({ isOpen: false });
  const openMenu = useCallback((message?: Message) => {
    setMenu({ isOpen: true, messageId: message?.id });
  }, []);

  const thread = threadQuery.data;
  if (!thread || hasErrorCode(threadQuery.error, 'not_found')) {
    return (
      <Screen title="Chat">
        <ScrollBody>
          <QueryFallback query={threadQuery} skeleton={<ChatSkeleton />} />
          {outboxEntries.map((entry) => (
            <OutboxRow key={entry.localId} entry={entry} />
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
          <IconButton icon="ellipsis-horizontal" label="Chat options" onPress={openMenu} />
        }
      />
      <Conversation thread={thread} messagesQuery={messagesQuery} onOpenMessageMenu={openMenu} />
      <SafetyMenu
        isOpen={menu.isOpen}
        target={
          menu.messageId ? { type: 'message', id: menu.messageId } : { type: 'user', id: member.id }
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
        onClose={() => setMenu({ ...menu, isOpen: false })}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
