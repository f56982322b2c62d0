import { defineEndpoint } from '../common';
import { accountSchema } from './member';

export const accountEndpoints = {
  getAccount: defineEndpoint({
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in account',
    access: 'session',
    response: accountSchema,
  }),
  signOut: defineEndpoint({
    method: 'DELETE',
    path: '/session',
    summary: 'Revoke the current session and close its sockets',
    access: 'session',
  }),
};
