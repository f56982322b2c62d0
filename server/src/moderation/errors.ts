import { type ApiError, createConflictError, createForbiddenError } from '../platform/errors';

export function createOwnCaseError(): ApiError {
  return createForbiddenError(
    'own_case',
    "You're involved in this case, so another moderator has to decide it.",
  );
}

export function createAlreadyDecidedError(): ApiError {
  return createConflictError('already_decided', 'This has already been decided.');
}
