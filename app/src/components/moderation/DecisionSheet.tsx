import { zodResolver } from '@hookform/resolvers/zod';
import { decisionReasonSchema } from '@quadside/core/moderation';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField, SubmitButton } from '../form';
import { Sheet, Text } from '../ui';

export interface DecisionWording {
  title: string;
  consequence: string;
  /** Says who reads the reason. */
  reasonHint: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

interface DecisionSheetProps {
  isOpen: boolean;
  wording: DecisionWording;
  mutation: { error: unknown; isPending: boolean; reset(): void };
  onSubmit(reason: string): unknown;
  onClose(): void;
  /** Shown above the reason field. */
  children?: ReactNode;
}

/** Confirms a moderator's action and asks for its reason, which it keeps while closed. */
export function DecisionSheet({
  isOpen,
  wording,
  mutation,
  onSubmit,
  onClose,
  children,
}: DecisionSheetProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(decisionReasonSchema),
    defaultValues: { reason: '' },
  });

  function handleClose() {
    if (mutation.error) mutation.reset();
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={wording.title}
      onClose={handleClose}
      footer={
        <SubmitButton
          error={mutation.error}
          variant={wording.isDestructive ? 'danger' : 'primary'}
          label={wording.confirmLabel}
          offlineLabel="Reconnect to decide"
          isLoading={mutation.isPending}
          onPress={handleSubmit(({ reason }) => onSubmit(reason))}
        />
      }
    >
      <Text color="muted">{wording.consequence}</Text>
      {children}
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="What you found, in a sentence or two"
        hint={wording.reasonHint}
        multiline
      />
    </Sheet>
  );
}
