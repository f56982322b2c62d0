import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';

const RECEIPT_KINDS = ['paid', 'completed', 'cancelled', 'refunded'] as const;
export type ReceiptKind = (typeof RECEIPT_KINDS)[number];

export const RECEIPT_KIND_LABELS: Record<ReceiptKind, string> = {
  paid: 'Payment receipt',
  completed: 'Final receipt',
  cancelled: 'Cancellation receipt',
  refunded: 'Refund receipt',
};

export const receiptSummarySchema = z.object({
  id: idSchema,
  kind: z.enum(RECEIPT_KINDS),
  createdAt: timestampSchema,
});

const receiptRowSchema = z.object({
  label: z.string(),
  value: z.string(),
  isTotal: z.boolean().optional(),
});

/** The same content as the emailed receipt, already formatted. */
export const receiptSchema = receiptSummarySchema.extend({
  orderNumber: z.string(),
  heading: z.string(),
  paragraphs: z.array(z.string()),
  tables: z.array(z.array(receiptRowSchema)),
  /** A standalone document for printing or saving as a PDF. */
  html: z.string(),
});

export type ReceiptRow = z.infer<typeof receiptRowSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
