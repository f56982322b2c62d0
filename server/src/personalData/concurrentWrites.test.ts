import { searchEndpoints } from '@quadside/core/search';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { deleteAccount } from '../../../test/support/accounts';
import { createListingThread, sendMessage } from '../../../test/support/chat';
import { publishListing } from '../../../test/support/listings';
import { holdLock, interleaveRequests } from '../../../test/support/locks';
import { setUpOrderTests } from '../../../test/support/orderTestServer';
import { saveRequest } from '../../../test/support/requests';
import { listTablesContaining } from '../../../test/support/tables';

const { server } = await setUpOrderTests();
const { context } = server;

const WRITES = {
  'a listing': ({ buyer }, title) => publishListing(buyer, { isDraft: true, title, photoIds: [] }),
  'a request': ({ buyer }, title) => saveRequest(buyer, { title }),
  'a message': ({ buyer, threadId }, text) => sendMessage(buyer, threadId, text),
  'a saved search': ({ buyer }, text) =>
    buyer.call(searchEndpoints.saveSearch, {
      body: { criteria: { type: 'sale', text }, hasAlert: false },
    }),
};

/** Starts `write` once the deletion has erased the member's records, but before it commits. */
async function writeDuringDeletion(member, write) {
  // Reviews are the last records that a deletion erases.
  const releaseLock = await holdLock(context, 'lock table reviews in share mode');
  const [deletion, result] = await interleaveRequests(context, releaseLock, [
    () => deleteAccount(member),
    write,
  ]);
  expect(deletion.status).toBe('fulfilled');
  return result;
}

describe('while the member is deleting their account', () => {
  it.each(Object.keys(WRITES))('%s leaves no text behind', async (name) => {
    const thread = await createListingThread(server);
    const marker = randomUUID();
    await writeDuringDeletion(thread.buyer, () => WRITES[name](thread, marker));
    expect(await listTablesContaining(context.db, marker)).toEqual([]);
  });

  it('an upload is refused as signed out', async () => {
    const member = await server.createMember();
    const { reason } = await writeDuringDeletion(member, () => member.uploadPhoto());
    expect(reason).toMatchObject({ status: 401, code: 'unauthenticated' });
  });
});
