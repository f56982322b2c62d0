import { z } from 'zod';

export const PICKUP_CODE_LENGTH = 6;
export const MAX_PICKUP_ATTEMPTS = 5;

const FORMAT_MESSAGE = `Enter the ${PICKUP_CODE_LENGTH} digits of the code.`;

/** Accepts the code as it is displayed or read aloud: "482 913", "482-913". */
export const pickupCodeSchema = z
  .string(FORMAT_MESSAGE)
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${PICKUP_CODE_LENGTH}}$`), FORMAT_MESSAGE);
