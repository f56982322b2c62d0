import { getCalendarDate } from '@quadside/core/common';
import type { ItemRequest, RequestInput } from '@quadside/core/requests';
import { and, eq } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import { type Context, runTransaction } from '../context';
import { flagProhibitedPost } from '../moderation/reports/reports';
import { createConflictError, createFieldError } from '../platform/errors';
import { buildTextQuery, toTsquery } from '../search/textQuery';
import { extractItemPhrase } from './itemPhrase';
import { getOwnRequest } from './queries';
import { requests } from './tables';

function isEditableBy(user: SessionUser) {
  return and(eq(requests.ownerId, user.id), eq(requests.status, 'open'));
}

/** Creates the request `requestId`, or edits it if `user` already has it open. */
export async function saveRequest(
  context: Context,
  user: SessionUser,
  requestId: string,
  input: RequestInput,
): Promise<ItemRequest> {
  const createdAt = context.clock.now();
  if (input.wantedBy !== null && input.wantedBy < getCalendarDate(createdAt, user.timeZone)) {
    throw createFieldError({ wantedBy: 'Choose today or a later date.' });
  }

  const fields = {
    ...input,
    matchQuery: toTsquery(buildTextQuery(extractItemPhrase(input.title)).wholeWords),
  };
  return runTransaction(context, async (transaction) => {
    await transaction.db
      .insert(requests)
      .values({
        ...fields,
        id: requestId,
        ownerId: user.id,
        campusId: user.campusId,
        status: 'open',
        createdAt,
      })
      .onConflictDoUpdate({ target: requests.id, set: fields, setWhere: isEditableBy(user) });
    const request = await getOwnRequest(transaction, user, requestId);
    if (request.status !== 'open')
      throw createConflictError(
        'request_not_open',
        "This request isn't open, so it can't be edited.",
      );
    await flagProhibitedPost(transaction, { type: 'request', id: requestId });
    return request;
  });
}

export async function closeRequest(
  context: Context,
  user: SessionUser,
  requestId: string,
): Promise<ItemRequest> {
  await context.db
    .update(requests)
    .set({ status: 'closed' })
    .where(and(eq(requests.id, requestId), isEditableBy(user)));
  return getOwnRequest(context, user, requestId);
}
