import { zodResolver } from '@hookform/resolvers/zod';
import {
  REPORT_REASON_LABELS,
  REPORT_REASONS,
  REPORT_TARGET_NOUNS,
  REPORTED_MESSAGE_COUNT,
  reportInputSchema,
  type ReportReason,
  type ReportTarget,
  SAFETY_REASONS,
} from '@quadside/core/moderation';
import { useForm, useWatch } from 'react-hook-form';
import { useCreateReport } from '../../hooks/safety/useCreateReport';
import { applyServerErrors, FormChoiceField, FormTextField, SubmitButton } from '../form';
import { Banner, Sheet, useToast } from '../ui';

const REASON_HINTS: Record<ReportReason, string> = {
  scam: 'A fake post, or asking to be paid outside the app.',
  prohibited_item: 'Weapons, alcohol, drugs, exam answers, fakes or stolen goods.',
  harassment: 'Threats, hate, or contact that you asked them to stop.',
  unsafe: 'A dangerous item, place or meet-up.',
  other: 'Anything else that breaks the community rules.',
};

interface ReportSheetProps {
  isOpen: boolean;
  target: ReportTarget;
  memberName: string;
  onClose(): void;
}

/** The report form. It keeps its draft while closed, so key it by `target.id`. */
export function ReportSheet({ isOpen, target, memberName, onClose }: ReportSheetProps) {
  const { showToast } = useToast();
  const createReport = useCreateReport();
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(reportInputSchema),
    defaultValues: { target, note: '' },
  });
  const reason = useWatch({ control, name: 'reason' });
  const noun = REPORT_TARGET_NOUNS[target.type];
  const evidenceNote =
    target.type === 'user'
      ? `A moderator will see their last ${REPORTED_MESSAGE_COUNT} messages to you.`
      : `A moderator will see a copy of the ${noun}.`;

  const submitReport = handleSubmit((input) =>
    createReport.mutate(input, {
      onSuccess() {
        onClose();
        reset();
        showToast({
          icon: 'shield-checkmark-outline',
          tone: 'good',
          title: 'Report sent',
          message: "We'll tell you what a moderator decides.",
        });
      },
      onError: (error) => applyServerErrors(error, setError),
    }),
  );

  return (
    <Sheet
      isOpen={isOpen}
      title={`Report this ${noun}`}
      onClose={onClose}
      footer={
        <SubmitButton
          error={createReport.error}
          label="Send report"
          offlineLabel="Reconnect to send"
          isLoading={createReport.isPending}
          onPress={submitReport}
        />
      }
    >
      <FormChoiceField
        control={control}
        name="reason"
        label="What's wrong?"
        hint={reason && REASON_HINTS[reason]}
        options={REPORT_REASONS}
        labels={REPORT_REASON_LABELS}
      />
      {SAFETY_REASONS.includes(reason) && (
        <Banner
          tone="warning"
          icon="call-outline"
          title="In danger right now? Call 911 or campus security first."
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label="What happened?"
        placeholder="Details help a moderator decide faster"
        hint={`We never tell ${memberName} who sent a report. ${evidenceNote}`}
        multiline
      />
    </Sheet>
  );
}
