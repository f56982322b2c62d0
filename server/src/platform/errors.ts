import type { ApiErrorBody } from '@quadside/core/common';

/** An expected refusal. Its `message` and `fields` are shown to the user as written. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }

  toBody(): ApiErrorBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** Also used for a record that the user may not see, so the response does not confirm it exists. */
export function createNotFoundError(noun: string): ApiError {
  return new ApiError(404, 'not_found', `This ${noun} isn't available.`);
}

export function createUnauthenticatedError(): ApiError {
  return new ApiError(401, 'unauthenticated', 'Sign in to continue.');
}

export function createForbiddenError(code: string, message: string): ApiError {
  return new ApiError(403, code, message);
}

/** The request is valid, but the current state of the record does not allow it. */
export function createConflictError(code: string, message: string): ApiError {
  return new ApiError(409, code, message);
}

/** `fields` maps each dotted field path to its message. */
export function createFieldError(fields: Record<string, string>): ApiError {
  const [message = 'Check the form and try again.'] = Object.values(fields);
  return new ApiError(400, 'invalid_input', message, fields);
}

export function createRateLimitError(): ApiError {
  return new ApiError(429, 'rate_limited', "You're doing that too often. Try again in a minute.");
}

export function createSuspendedError(): ApiError {
  return createForbiddenError(
    'suspended',
    'Your account is suspended. You can still view your orders.',
  );
}

export function createServiceUnavailableError(): ApiError {
  return new ApiError(503, 'unavailable', 'Quadside is busy right now. Try again in a moment.');
}
