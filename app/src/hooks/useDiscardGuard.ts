import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmAction } from '../components/ui';

/**
 * Asks before the user leaves a screen that has unsaved changes. Call the returned function after
 * a successful save and before navigating, to leave without the question.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmAction = useConfirmAction();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isSaved.current) return leaveScreen();
    void confirmAction({
      title: 'Discard your changes?',
      message: "What you've entered here hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
      onConfirm: leaveScreen,
    });
  });

  return function markSaved() {
    isSaved.current = true;
  };
}
