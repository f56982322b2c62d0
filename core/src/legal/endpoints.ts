import { z } from 'zod';
import { defineEndpoint } from '../common';

export const legalEndpoints = {
  getContact: defineEndpoint({
    method: 'GET',
    path: '/contact',
    summary: "Read the operator's contact address",
    access: 'public',
    response: z.object({ email: z.string() }),
  }),
  getPrivacyPage: defineEndpoint({
    method: 'GET',
    path: '/pages/privacy',
    summary: 'Show the privacy notice',
    access: 'public',
  }),
  getRulesPage: defineEndpoint({
    method: 'GET',
    path: '/pages/community-rules',
    summary: 'Show the community rules',
    access: 'public',
  }),
  getAccountDeletionPage: defineEndpoint({
    method: 'GET',
    path: '/pages/delete-account',
    summary: 'Show how to delete an account, and what that erases',
    access: 'public',
  }),
};
