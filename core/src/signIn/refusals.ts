import { z } from 'zod';

/** The `error` parameter of a return link, and the `code` of the equivalent API error. */
export const signInRefusalSchema = z.enum([
  'unsupported_school',
  'other_campus',
  'not_student',
  'provider_error',
  'sign_in_expired',
]);

export type SignInRefusal = z.infer<typeof signInRefusalSchema>;

export const SIGN_IN_REFUSALS: Record<SignInRefusal, { title: string; advice: string }> = {
  unsupported_school: {
    title: "Your school isn't supported yet",
    advice: 'Quadside needs a student email address from one of the listed campuses.',
  },
  other_campus: {
    title: 'That address belongs to another campus',
    advice: 'Go back and choose your own campus.',
  },
  not_student: {
    title: 'Quadside is for current students',
    advice:
      "Your school doesn't list this account as a student's. If that's wrong, ask its IT office.",
  },
  provider_error: {
    title: "Your school's sign-in didn't go through",
    advice: 'Try again in a moment.',
  },
  sign_in_expired: {
    title: 'This sign-in has expired',
    advice: 'Start again with your school account.',
  },
};
