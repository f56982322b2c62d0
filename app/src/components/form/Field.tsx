import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyles, fonts, spacing } from '../../theme';
import { Column, Text } from '../ui';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** Lays out a form control with its label, and its hint or error. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  useAnnouncement(error);
  const note = error ?? hint;
  return (
    <Column gap="sm">
      <Text variant="smallLabel">{label}</Text>
      {children}
      {note ? (
        <Text role={error ? 'alert' : undefined} variant="small" color={error ? 'danger' : 'muted'}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

/** The bordered box that text and date inputs share. */
export const useInputStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: 14,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
}));
