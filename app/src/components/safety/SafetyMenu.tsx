import type { MemberSummary } from '@quadside/core/accounts';
import { REPORT_TARGET_NOUNS, type ReportTarget } from '@quadside/core/moderation';
import { useState } from 'react';
import { useBlockMember } from '../../hooks/safety/useBlocks';
import { ActionSheet, type SheetAction, useConfirmAction, useToast } from '../ui';
import { ReportSheet } from './ReportSheet';

export interface SafetyMenuProps {
  isOpen: boolean;
  onClose(): void;
  target: ReportTarget;
  /** The reported member, or the author of `target`. */
  member: Pick<MemberSummary, 'id' | 'displayName'>;
  /** Called after the block is saved, usually to leave the screen. */
  onBlocked?(): void;
  /** Listed above Report and Block. */
  extraActions?: SheetAction[];
}

/** The Report and Block menu. It owns the report sheet, so it must stay mounted after it closes. */
export function SafetyMenu({
  isOpen,
  onClose,
  target,
  member,
  onBlocked,
  extraActions = [],
}: SafetyMenuProps) {
  const confirmAction = useConfirmAction();
  const { showSuccess } = useToast();
  const blockMember = useBlockMember();
  const [isReportOpen, setIsReportOpen] = useState(false);

  function handleBlocked() {
    showSuccess(`${member.displayName} is blocked`);
    onBlocked?.();
  }

  function confirmBlock() {
    return confirmAction({
      title: `Block ${member.displayName}?`,
      message:
        "You won't see each other's posts or messages, and we won't tell them. Open orders carry on. You can unblock them under Me.",
      confirmLabel: 'Block',
      isDestructive: true,
      onConfirm: () => blockMember.mutate(member.id, { onSuccess: handleBlocked }),
    });
  }

  const actions: SheetAction[] = [
    ...extraActions,
    {
      label: `Report ${REPORT_TARGET_NOUNS[target.type]}`,
      description: 'Ask a moderator to take a look',
      icon: 'flag-outline',
      onPress: () => setIsReportOpen(true),
    },
    {
      label: `Block ${member.displayName}`,
      description: "Hide each other's posts and messages",
      icon: 'ban-outline',
      isDestructive: true,
      onPress: confirmBlock,
    },
  ];

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        title={extraActions.length > 0 ? 'Options' : 'Report or block'}
        actions={actions}
        onClose={onClose}
      />
      <ReportSheet
        key={target.id}
        isOpen={isReportOpen}
        target={target}
        memberName={member.displayName}
        onClose={() => setIsReportOpen(false)}
      />
    </>
  );
}
