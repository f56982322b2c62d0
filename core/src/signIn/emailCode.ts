import { z } from 'zod';
import { createTextSchema } from '../common';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;

export const emailAddressSchema = createTextSchema({
  maxLength: 254,
  requiredMessage: 'Enter your student email address.',
})
  .toLowerCase()
  .pipe(z.email("That doesn't look like an email address."));

/** Accepts the spaces and hyphens that a typed or pasted code can contain. */
export const emailCodeSchema = createTextSchema({ maxLength: 32 })
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`),
    `Enter the ${EMAIL_CODE_LENGTH} digits from the email.`,
  );
