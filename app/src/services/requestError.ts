import type { ApiErrorBody } from '@quadside/core/common';

/** A failed request. Its `message` and `fields` are written for users. */
export class RequestError extends Error {
  /** Undefined when no response arrived, so the outcome of the request is unknown. */
  readonly status: number | undefined;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number | undefined, { code, message, fields = {} }: ApiErrorBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

export function createConnectionError(): RequestError {
  const message = "We couldn't reach Quadside. Check your connection and try again.";
  return new RequestError(undefined, { code: 'connection_failed', message });
}

/** Returns true if repeating the same request may succeed. */
export function isRetryableError(error: unknown): boolean {
  if (!(error instanceof RequestError)) return false;
  return error.status === undefined || error.status === 429 || error.status >= 500;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof RequestError && error.code === code;
}

/** Returns the text to show for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return error instanceof RequestError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
