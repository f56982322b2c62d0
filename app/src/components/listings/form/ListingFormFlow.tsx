import type { EditableListing, ListingType, OwnListing } from '@quadside/core/listings';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import type { FormStep } from '../../../hooks/listings/useFormSteps';
import { useFormStorage, useUnfinishedForm } from '../../../hooks/listings/useUnfinishedForm';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useConfirmAction, useToast } from '../../ui';
import { ListingEditor } from './ListingEditor';
import { toFormValues } from './listingForm';
import { PublishedView } from './PublishedView';

interface ListingFormFlowProps {
  type: ListingType;
  /** The saved listing to edit. */
  listing?: EditableListing;
  initialStep?: FormStep;
}

/** Returns the props of one run through the editor. A new `editorKey` resets the editor. */
function createEditorState(
  { type, listing, initialStep }: ListingFormFlowProps,
  meetSpot?: OwnListing['meetSpot'],
) {
  return {
    editorKey: randomUUID(),
    formKey: listing?.id ?? type,
    initialForm: {
      listingId: listing?.id ?? randomUUID(),
      values: toFormValues(listing ?? { type, meetSpot }),
    },
    initialStep,
    listing,
  };
}

/** Restores an unfinished form, runs the editor, and then offers to post another. */
export function ListingFormFlow(props: ListingFormFlowProps) {
  const navigation = useAppNavigation();
  const confirmAction = useConfirmAction();
  const toast = useToast();
  const [{ editorKey, ...editor }, setEditor] = useState(() => createEditorState(props));
  const [hasRestarted, setHasRestarted] = useState(false);
  const [published, setPublished] = useState<OwnListing | null>(null);
  const unfinishedForm = useUnfinishedForm(props.listing?.id ?? props.type);
  const formStorage = useFormStorage(editor.formKey);
  const restoredForm = hasRestarted ? null : unfinishedForm.data;

  function restartEditor(...args: Parameters<typeof createEditorState>) {
    setEditor(createEditorState(...args));
    setHasRestarted(true);
    setPublished(null);
  }

  function confirmStartOver() {
    return confirmAction({
      title: 'Start over?',
      message: "What you've entered here will be cleared.",
      confirmLabel: 'Clear the form',
      isDestructive: true,
      async onConfirm() {
        await formStorage.remove();
        restartEditor(props);
      },
    });
  }

  function handleSaved(saved: OwnListing) {
    const wasPublished = editor.listing !== undefined && editor.listing.status !== 'draft';
    if (saved.status === 'draft' || wasPublished) {
      toast.showSuccess(wasPublished ? 'Changes saved' : 'Draft saved in My listings');
      navigation.goBack();
    } else {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      setPublished(saved);
    }
  }

  if (unfinishedForm.isPending) return null;
  if (published) {
    const startNextListing = () => restartEditor({ type: published.type }, published.meetSpot);
    return <PublishedView listing={published} onPostAnother={startNextListing} />;
  }
  return (
    <ListingEditor
      key={editorKey}
      {...editor}
      initialForm={restoredForm ?? editor.initialForm}
      isRestored={Boolean(restoredForm)}
      onStartOver={confirmStartOver}
      onSaved={handleSaved}
    />
  );
}
