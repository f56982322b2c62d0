import { requestEndpoints } from '@quadside/core/requests';
import { randomUUID } from 'node:crypto';

/** Posts a request as `member`, or edits the request `id`. */
export function saveRequest(member, overrides = {}, id = randomUUID()) {
  const body = {
    title: 'Mini fridge',
    description: '',
    maxBudgetCents: null,
    wantedBy: null,
    ...overrides,
  };
  return member.call(requestEndpoints.saveRequest, { params: { id }, body });
}
