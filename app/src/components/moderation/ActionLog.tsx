import { isUndoableAction, type ModerationAction } from '@quadside/core/moderation';
import { useModerationActions, useUndoAction } from '../../hooks/moderation/useActionLog';
import { useSheetSelection } from '../../hooks/useSheetSelection';
import { Button, Card, PagedList, StateMessage, useToast } from '../ui';
import { ActionSummary } from './ActionSummary';
import { DecisionSheet, type DecisionWording } from './DecisionSheet';

function getUndoWording({ type, subjectName }: ModerationAction): DecisionWording {
  const isHide = type === 'hide';
  const effect = isHide ? 'The post is visible again' : `${subjectName} gets their account back`;
  return {
    title: isHide ? 'Restore this post?' : 'Lift this suspension?',
    consequence: `${effect}, and the report stops counting against them. Orders that were cancelled stay cancelled.`,
    reasonHint: `${subjectName} will see this.`,
    confirmLabel: isHide ? 'Restore post' : 'Lift suspension',
  };
}

export function ActionLog() {
  const { showSuccess } = useToast();
  const actions = useModerationActions();
  const undoAction = useUndoAction();
  const sheet = useSheetSelection<ModerationAction | null>(null);
  const selectedAction = sheet.selection;

  function handleUndone() {
    sheet.close();
    showSuccess('Decision undone');
  }

  return (
    <>
      <PagedList
        query={actions}
        renderItem={(action) => (
          <Card>
            <ActionSummary action={action} />
            {isUndoableAction(action.type) && !action.isUndone && (
              <Button
                variant="tinted"
                isCompact
                icon="arrow-undo-outline"
                label={getUndoWording(action).confirmLabel}
                onPress={() => sheet.open(action)}
              />
            )}
          </Card>
        )}
        emptyState={
          <StateMessage
            icon="time-outline"
            title="No decisions yet"
            message="Every moderator action on this campus is logged here, with its reason."
          />
        }
      />
      {selectedAction && (
        <DecisionSheet
          key={selectedAction.id}
          isOpen={sheet.isOpen}
          wording={getUndoWording(selectedAction)}
          mutation={undoAction}
          onSubmit={(reason) =>
            undoAction.mutate({ actionId: selectedAction.id, reason }, { onSuccess: handleUndone })
          }
          onClose={sheet.close}
        />
      )}
    </>
  );
}
