import {
  type CaseDecision,
  isPostType,
  REPORT_TARGET_NOUNS,
  type ReportCase,
} from '@quadside/core/moderation';
import { useDecisionCallbacks } from '../../hooks/moderation/useDecisionCallbacks';
import { useDecideReportCase } from '../../hooks/moderation/useReportCases';
import { useSheetSelection } from '../../hooks/useSheetSelection';
import { Banner, Button, Row } from '../ui';
import { DecisionSheet, type DecisionWording } from './DecisionSheet';

type CaseAction = CaseDecision['action'];

function getWording(action: CaseAction, { targetType, history }: ReportCase): DecisionWording {
  const name = history.member.displayName;
  const noun = REPORT_TARGET_NOUNS[targetType];
  const reasonHint = `${name} will see this. Leave out anything that points to who reported it.`;
  switch (action) {
    case 'hide':
      return {
        title: `Hide this ${noun}?`,
        consequence: `It disappears for everyone and counts as one upheld report against ${name}.${targetType === 'listing' ? " Orders that haven't been picked up are refunded." : ''}`,
        reasonHint,
        confirmLabel: `Hide ${noun}`,
      };
    case 'suspend':
      return {
        title: `Suspend ${name}?`,
        consequence:
          "It takes effect now. Their posts are hidden, orders that haven't been picked up are refunded, and rentals under way come to the dispute queue.",
        reasonHint,
        confirmLabel: 'Suspend member',
        isDestructive: true,
      };
    case 'dismiss_reports':
      return {
        title: 'Dismiss this case?',
        consequence: `Nothing changes for ${name}, and they aren't told about it.`,
        reasonHint: 'Whoever reported it will see this.',
        confirmLabel: 'Dismiss case',
      };
  }
}

/** The Dismiss, Hide and Suspend buttons of a report case, with their confirmation sheet. */
export function CaseActions({ reportCase }: { reportCase: ReportCase }) {
  const decideCase = useDecideReportCase(reportCase.id);
  const sheet = useSheetSelection<CaseAction>('dismiss_reports');
  const callbacks = useDecisionCallbacks(sheet.close);

  if (reportCase.reports.some((report) => report.source === 'self'))
    return <Banner title="You reported this, so another moderator has to decide it." />;

  return (
    <>
      <Row wrap gap="sm">
        <Button
          grow
          variant="tinted"
          label="Dismiss"
          onPress={() => sheet.open('dismiss_reports')}
        />
        {isPostType(reportCase.targetType) && (
          <Button grow label="Hide" onPress={() => sheet.open('hide')} />
        )}
        <Button grow variant="danger" label="Suspend" onPress={() => sheet.open('suspend')} />
      </Row>
      <DecisionSheet
        isOpen={sheet.isOpen}
        wording={getWording(sheet.selection, reportCase)}
        mutation={decideCase}
        onSubmit={(reason) => decideCase.mutate({ action: sheet.selection, reason }, callbacks)}
        onClose={sheet.close}
      />
    </>
  );
}
