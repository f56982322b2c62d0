import type { z } from 'zod';
import { isDatabaseError } from '../platform/database';
import { ApiError, createFieldError, createUnauthenticatedError } from '../platform/errors';
import type { Logger } from '../platform/logger';

/** Parses `input` with `schema`. Throws a field error with the first message for each field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: () => "This value is missing or isn't valid." });
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const issue of result.error.issues) fields[issue.path.join('.') || 'root'] ??= issue.message;
  throw createFieldError(fields);
}

/** Maps any thrown value to the `ApiError` that the client receives, and logs unexpected ones. */
export function toApiError(error: unknown, logger: Pick<Logger, 'error'>): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseError(error, 'deletedAuthor')) return createUnauthenticatedError();

  // Fastify and its plugins set `statusCode` on the errors that a malformed request causes.
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status === 413) return new ApiError(status, 'too_large', "That's too large to send.");
  if (status < 500)
    return new ApiError(status, 'malformed_request', "We couldn't read that request.");

  logger.error({ err: error }, 'Unhandled error');
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Try again.');
}
