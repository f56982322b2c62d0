import { z } from 'zod';
import { memberSummarySchema } from '../accounts';
import {
  calendarDateSchema,
  createCentsSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../common';
import { MAX_PRICE_CENTS } from '../listings';

export const REQUEST_TITLE_MAX_LENGTH = 80;
export const REQUEST_DESCRIPTION_MAX_LENGTH = 2000;

export const REQUEST_STATUSES = ['open', 'closed', 'hidden', 'deleted'] as const;

export const requestInputSchema = z.object({
  title: createTextSchema({
    maxLength: REQUEST_TITLE_MAX_LENGTH,
    requiredMessage: "Say what you're looking for.",
  }),
  description: createTextSchema({ maxLength: REQUEST_DESCRIPTION_MAX_LENGTH, multiline: true }),
  maxBudgetCents: createCentsSchema(MAX_PRICE_CENTS).nullable(),
  wantedBy: calendarDateSchema.nullable(),
});

/** A member's post asking for an item that they cannot find. */
export const itemRequestSchema = z.object({
  id: idSchema,
  status: z.enum(REQUEST_STATUSES),
  title: z.string(),
  description: z.string(),
  maxBudgetCents: z.int().nullable(),
  wantedBy: calendarDateSchema.nullable(),
  createdAt: timestampSchema,
  owner: memberSummarySchema,
});

export type RequestInput = z.infer<typeof requestInputSchema>;
export type ItemRequest = z.infer<typeof itemRequestSchema>;
