import type { Thread } from '@quadside/core/chat';
import { MAX_PHOTO_COUNT } from '@quadside/core/media';
import { useQueueMessage } from '../../hooks/chat/useOutbox';
import { type PhotoSource, usePhotoPicker } from '../../hooks/photos/usePhotoPicker';
import { ActionSheet, type SheetAction } from '../ui';
import { type ChatSheetName, getSheetAvailability } from './ChatSheets';

const SHEET_ACTIONS: (Omit<SheetAction, 'onPress'> & { name: ChatSheetName })[] = [
  { name: 'offer', label: 'Make an offer', icon: 'pricetag-outline' },
  { name: 'meetup', label: 'Suggest a meet-up', icon: 'calendar-outline' },
  { name: 'listing', label: 'Attach a listing', icon: 'storefront-outline' },
];

interface AttachmentMenuProps {
  isOpen: boolean;
  thread: Thread;
  onOpenSheet(name: ChatSheetName): void;
  onClose(): void;
}

/** Everything besides text that can be added to the thread. */
export function AttachmentMenu({ isOpen, thread, onOpenSheet, onClose }: AttachmentMenuProps) {
  const queueMessage = useQueueMessage(thread.id);
  const pickPhotos = usePhotoPicker();
  const isAvailable = getSheetAvailability(thread);

  async function sendPhotos(source: PhotoSource) {
    for (const uri of await pickPhotos(source, MAX_PHOTO_COUNT))
      queueMessage({ kind: 'photo', uri });
  }

  const actions: SheetAction[] = [
    { label: 'Take a photo', icon: 'camera-outline', onPress: () => sendPhotos('camera') },
    { label: 'Choose from library', icon: 'images-outline', onPress: () => sendPhotos('library') },
    ...SHEET_ACTIONS.filter(({ name }) => isAvailable[name]).map((action) => ({
      ...action,
      onPress: () => onOpenSheet(action.name),
    })),
  ];
  return <ActionSheet isOpen={isOpen} title="Add to chat" actions={actions} onClose={onClose} />;
}
