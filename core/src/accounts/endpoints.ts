import { z } from 'zod';
import { defineEndpoint, timestampSchema } from '../common';
import { accountSchema } from './member';
import { profileSchema, profileSetupSchema } from './profile';

const dataExportSchema = z.object({
  exportedAt: timestampSchema,
  /** The stored records, grouped by kind. */
  records: z.record(z.string(), z.array(z.record(z.string(), z.unknown()))),
});

export type DataExport = z.infer<typeof dataExportSchema>;

export const accountEndpoints = {
  getAccount: defineEndpoint({
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in account',
    access: 'session',
    response: accountSchema,
  }),
  setUpProfile: defineEndpoint({
    method: 'POST',
    path: '/me/profile',
    summary: 'Save the first profile and accept the community rules',
    access: 'session',
    body: profileSetupSchema,
    response: accountSchema,
  }),
  updateProfile: defineEndpoint({
    method: 'PUT',
    path: '/me/profile',
    summary: 'Replace the display name, programme and photo',
    body: profileSchema,
    response: accountSchema,
  }),
  exportData: defineEndpoint({
    method: 'GET',
    path: '/me/export',
    summary: 'Read everything that is stored about the signed-in user',
    access: 'session',
    requestsPerMinute: 6,
    response: dataExportSchema,
  }),
  deleteAccount: defineEndpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account. It is refused while an order is unsettled',
    access: 'session',
  }),
  signOut: defineEndpoint({
    method: 'DELETE',
    path: '/session',
    summary: 'Revoke the current session and close its sockets',
    access: 'session',
  }),
};
