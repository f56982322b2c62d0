import { z } from 'zod';
import { memberSummarySchema } from '../accounts';
import {
  createPageSchema,
  defineEndpoint,
  idParamsSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common';
import { reportInputSchema } from './report';

const blockedMemberSchema = memberSummarySchema
  .pick({ id: true, displayName: true, photo: true })
  .extend({ blockedAt: timestampSchema });

const suspensionSchema = z.object({ reason: z.string(), suspendedAt: timestampSchema });

export type BlockedMember = z.infer<typeof blockedMemberSchema>;
export type Suspension = z.infer<typeof suspensionSchema>;

export const safetyEndpoints = {
  createReport: defineEndpoint({
    method: 'POST',
    path: '/reports',
    summary: 'Report a member, listing, housing post, request or message',
    requestsPerMinute: 20,
    body: reportInputSchema,
  }),
  listBlockedMembers: defineEndpoint({
    method: 'GET',
    path: '/blocks',
    summary: 'List the members that the caller has blocked, newest first',
    query: pageQuerySchema,
    response: createPageSchema(blockedMemberSchema),
  }),
  blockMember: defineEndpoint({
    method: 'PUT',
    path: '/blocks/:id',
    summary: 'Block a member',
    params: idParamsSchema,
  }),
  unblockMember: defineEndpoint({
    method: 'DELETE',
    path: '/blocks/:id',
    summary: "Remove the caller's block of a member",
    params: idParamsSchema,
  }),
  getSuspension: defineEndpoint({
    method: 'GET',
    path: '/me/suspension',
    summary: "Read the reason for the caller's suspension",
    access: 'session',
    response: z.object({ suspension: suspensionSchema.nullable() }),
  }),
};
