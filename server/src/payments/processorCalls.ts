import { PAYMENTS_OFF_MESSAGE } from '@quadside/core/payments';
import type { Context } from '../context';
import { ApiError, createConflictError } from '../platform/errors';
import type { Payments } from './payments';

export const PROCESSOR_TIMEOUT_MS = 10_000;

type ProcessorCall<Result> = (payments: Payments) => Promise<Result>;
type ProcessorOutcome<Result> = { isKnown: true; result: Result } | { isKnown: false };

export function assertPaymentsAvailable({ payments }: Context): void {
  if (!payments) throw createConflictError('payments_off', PAYMENTS_OFF_MESSAGE);
}

export function createProcessorUnavailableError(): ApiError {
  return new ApiError(
    503,
    'processor_unavailable',
    "We couldn't reach the payment processor. Try again in a moment.",
  );
}

/** Never rejects. After an error or a timeout, the processor may or may not have acted. */
export async function attemptProcessorCall<Result>(
  { payments, logger }: Context,
  call: ProcessorCall<Result>,
): Promise<ProcessorOutcome<Result>> {
  if (!payments) return { isKnown: false };
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`No reply within ${PROCESSOR_TIMEOUT_MS} ms`)),
      PROCESSOR_TIMEOUT_MS,
    );
  });
  try {
    return { isKnown: true, result: await Promise.race([call(payments), timeout]) };
  } catch (error) {
    logger.warn({ err: error }, 'Payment processor call failed');
    return { isKnown: false };
  } finally {
    clearTimeout(timer);
  }
}

/** For a call that moves no money. Throws an `ApiError` if the outcome is unknown. */
export async function callProcessor<Result>(
  context: Context,
  call: ProcessorCall<Result>,
): Promise<Result> {
  assertPaymentsAvailable(context);
  const outcome = await attemptProcessorCall(context, call);
  if (!outcome.isKnown) throw createProcessorUnavailableError();
  return outcome.result;
}
