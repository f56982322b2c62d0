import { z } from 'zod';
import { createTextSchema, defineEndpoint, idSchema } from '../common';
import { emailAddressSchema, emailCodeSchema } from './emailCode';

/** 256 bits as base64url. */
const tokenSchema = z.string().regex(/^[\w-]{43}$/);

// A missing or malformed id gets the same page as an expired one, because a browser is the caller.
const attemptIdSchema = idSchema.optional().catch(undefined);

const signedInSchema = z.object({ status: z.literal('signed_in'), token: z.string() });

const emailRequiredSchema = z.object({
  status: z.literal('email_required'),
  /** Identifies this sign-in to the emailed-code endpoints. */
  ticket: z.string(),
  /** The address that a code was sent to. Null when the user has to enter one. */
  email: z.string().nullable(),
});

const signInResultSchema = z.discriminatedUnion('status', [signedInSchema, emailRequiredSchema]);

export type SignInResult = z.infer<typeof signInResultSchema>;

export const signInEndpoints = {
  startSignIn: defineEndpoint({
    method: 'POST',
    path: '/sign-in',
    summary: "Start a sign-in, and get the URL of the campus's identity provider",
    access: 'public',
    requestsPerMinute: 600,
    body: z.object({
      campusId: idSchema,
      returnUrl: createTextSchema({ maxLength: 500 }),
      /** The S256 PKCE challenge (RFC 7636) that binds the return code to this device. */
      codeChallenge: tokenSchema,
    }),
    response: z.object({ authorizationUrl: z.url() }),
  }),
  receiveOidcResponse: defineEndpoint({
    method: 'GET',
    path: '/sign-in/oidc/callback',
    summary: 'The OpenID Connect redirect URI. It redirects to the return link',
    access: 'public',
    query: z.object({ state: attemptIdSchema }),
  }),
  receiveSamlResponse: defineEndpoint({
    method: 'POST',
    path: '/sign-in/saml/callback',
    summary: 'The SAML assertion consumer service. It redirects to the return link',
    access: 'public',
    body: z.object({ SAMLResponse: z.string().max(200_000), RelayState: attemptIdSchema }),
  }),
  getSamlMetadata: defineEndpoint({
    method: 'GET',
    path: '/sign-in/saml/metadata',
    summary: 'Download the SAML service provider metadata. Its URL is also the entity ID',
    access: 'public',
  }),
  completeSignIn: defineEndpoint({
    method: 'POST',
    path: '/sign-in/complete',
    summary: 'Exchange the one-time code of a return link',
    access: 'public',
    body: z.object({ code: tokenSchema, codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/) }),
    response: signInResultSchema,
  }),
  sendEmailCode: defineEndpoint({
    method: 'POST',
    path: '/sign-in/email-code',
    summary: 'Email a code that confirms a student address, and invalidate earlier codes',
    access: 'public',
    requestsPerMinute: 600,
    body: z.object({ ticket: tokenSchema, email: emailAddressSchema }),
  }),
  confirmEmailCode: defineEndpoint({
    method: 'POST',
    path: '/sign-in/email-code/confirm',
    summary: 'Exchange an emailed code for a session',
    access: 'public',
    requestsPerMinute: 600,
    body: z.object({ ticket: tokenSchema, code: emailCodeSchema }),
    response: z.object({ token: z.string() }),
  }),
};
