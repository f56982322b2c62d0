import { zodResolver } from '@hookform/resolvers/zod';
import { decisionReasonSchema } from '@quadside/core/moderation';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useIsOnline } from '../../hooks/useIsOnline';
import { FormTextField } from '../form';
import { Button, ErrorBanner, Sheet, Text } from '../ui';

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
  const isOnline = useIsOnline();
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
        <>
          <ErrorBanner error={mutation.error} />
          <Button
            variant={wording.isDestructive ? 'danger' : 'primary'}
            label={isOnline ? wording.confirmLabel : 'Reconnect to decide'}
            disabled={!isOnline}
            isLoading={mutation.isPending}
            onPress={handleSubmit(({ reason }) => onSubmit(reason))}
          />
        </>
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
