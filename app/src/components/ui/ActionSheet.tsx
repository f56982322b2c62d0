import { useEffect, useRef } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): unknown;
}

interface ActionSheetProps {
  isOpen: boolean;
  title: string;
  actions: SheetAction[];
  onClose(): void;
}

/** A menu that closes, then runs the selected action. It must stay mounted while it closes. */
export function ActionSheet({ isOpen, title, actions, onClose }: ActionSheetProps) {
  const pendingAction = useRef<SheetAction | null>(null);

  // iOS would otherwise keep the keyboard of the screen below over the menu.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  function selectAction(action: SheetAction) {
    onClose();
    // iOS cannot present a picker or another modal until this one has been dismissed.
    if (Platform.OS === 'ios') pendingAction.current = action;
    else action.onPress();
  }

  function runPendingAction() {
    pendingAction.current?.onPress();
    pendingAction.current = null;
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose} onDismiss={runPendingAction}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'brand'}
            hasChevron={false}
            onPress={() => selectAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
