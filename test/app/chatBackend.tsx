import { ChatSubscriber } from '@quadside/app/src/components/chat/ChatSubscriber';
import { ChatScreen } from '@quadside/app/src/screens/chat/ChatScreen';
import { chatApi } from '@quadside/app/src/services/api/chatApi';
import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { buildAccount, buildMember } from './builders';
import { createTestSocket, renderScreen } from './renderScreen';

function buildThread(overrides = {}) {
  return {
    id: randomUUID(),
    subject: {
      type: 'sale',
      id: randomUUID(),
      title: 'Desk lamp',
      photo: null,
      priceCents: 4000,
      status: 'available',
    },
    otherMember: buildMember(),
    isOwner: false,
    readSequence: 0,
    otherReadSequence: 0,
    pendingOffer: null,
    agreedPrice: null,
    order: null,
    meetupPlan: {
      purpose: 'pickup',
      agreed: null,
      proposed: null,
      suggestedDate: null,
      suggestedSpots: ['Main library', 'Gym'],
      allowsCustomSpot: true,
    },
    ...overrides,
  };
}

/** Stubs the chat requests with one in-memory thread, which outlives a restart of the app. */
export function stubChatBackend(threadOverrides = {}) {
  const thread = buildThread(threadOverrides);
  const defaultAccount = buildAccount();
  const messages = [];

  /** Stores a message. It is from the other member unless `fields` says otherwise. */
  function addMessage(fields) {
    const message = {
      id: randomUUID(),
      threadId: thread.id,
      sequence: messages.length + 1,
      senderId: thread.otherMember.id,
      localId: null,
      kind: 'text',
      photo: null,
      listing: null,
      offer: null,
      meetup: null,
      sentAt: '2026-11-02T17:00:00.000Z',
      ...fields,
    };
    messages.push(message);
    return message;
  }

  /** Renders the chat screen and its subscriber with a new store, as a start of the app does. */
  async function startApp({ isConnected = true, account = defaultAccount } = {}) {
    async function acknowledgeEvent(name, { localId, content }) {
      if (name !== 'message.send') return { ok: true, data: {} };
      const duplicate = messages.find((message) => message.localId === localId);
      return {
        ok: true,
        data: duplicate ?? addMessage({ ...content, localId, senderId: account.id }),
      };
    }

    const socket = Object.assign(createTestSocket(), { connected: isConnected });
    socket.emitWithAck.mockImplementation(acknowledgeEvent);
    const reportStore = jest.fn();

    function ChatApp(props) {
      const store = useStore();
      useEffect(() => void reportStore(store), [store]);
      return (
        <>
          <ChatScreen {...props} />
          <ChatSubscriber />
        </>
      );
    }

    function connectSocket() {
      socket.connected = true;
      return act(async () => void socket.emit('connect'));
    }

    const app = await renderScreen(ChatApp, { params: { threadId: thread.id }, account, socket });
    await screen.findByLabelText('Message');
    return { ...app, store: reportStore.mock.lastCall[0], acknowledgeEvent, connectSocket };
  }

  jest.spyOn(chatApi, 'getThread').mockImplementation(async () => ({ ...thread }));
  jest
    .spyOn(chatApi, 'listMessages')
    .mockImplementation(async () => ({ items: [...messages].reverse(), nextCursor: null }));

  const listBodies = () => messages.map((message) => message.body);
  return { thread, addMessage, listBodies, startApp };
}
