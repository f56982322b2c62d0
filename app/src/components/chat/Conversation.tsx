import type { Message, Thread } from '@quadside/core/chat';
import type { Photo } from '@quadside/core/media';
import { useState } from 'react';
import { useMarkThreadRead } from '../../hooks/chat/useMarkThreadRead';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { useIsSocketConnected } from '../../hooks/useSocket';
import { PhotoViewer } from '../photos';
import { ConnectionBar } from '../ui';
import { type ChatSheetName, ChatSheets } from './ChatSheets';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { PinnedSubject } from './PinnedSubject';

interface ConversationProps {
  thread: Thread;
  messagesQuery: PagedQuery<Message>;
  onOpenMessageMenu(message: Message): void;
}

export function Conversation({ thread, messagesQuery, onOpenMessageMenu }: ConversationProps) {
  const isConnected = useIsSocketConnected();
  const [openSheet, setOpenSheet] = useState<ChatSheetName | null>(null);
  const [openPhoto, setOpenPhoto] = useState<Photo | null>(null);
  const messages = messagesQuery.data ?? [];
  const photos = messages.flatMap((message) => message.photo ?? []).reverse();
  useMarkThreadRead(thread, messages);

  return (
    <>
      <PinnedSubject thread={thread} onOpenSheet={setOpenSheet} />
      {!isConnected && <ConnectionBar label="Waiting for connection" />}
      <MessageList
        thread={thread}
        query={messagesQuery}
        onOpenSheet={setOpenSheet}
        onOpenPhoto={setOpenPhoto}
        onOpenMenu={onOpenMessageMenu}
      />
      <Composer thread={thread} onOpenSheet={setOpenSheet} />
      <ChatSheets thread={thread} openSheet={openSheet} onClose={() => setOpenSheet(null)} />
      {openPhoto && (
        <PhotoViewer
          photos={photos}
          initialIndex={photos.findIndex((photo) => photo.id === openPhoto.id)}
          onClose={() => setOpenPhoto(null)}
        />
      )}
    </>
  );
}
