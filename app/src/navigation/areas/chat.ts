import { ChatSubscriber } from '../../components/chat/ChatSubscriber';
import { ChatScreen } from '../../screens/chat/ChatScreen';
import { InboxScreen } from '../../screens/chat/InboxScreen';
import type { Area } from '../types';

export type ChatParams = {
  Chat: { threadId: string };
};

export const chatArea: Area = {
  tabs: { Inbox: InboxScreen },
  screens: { Chat: ChatScreen },
  Subscriber: ChatSubscriber,
};
