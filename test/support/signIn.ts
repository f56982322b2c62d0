import { accountEndpoints } from '@quadside/core/accounts';
import { signInEndpoints } from '@quadside/core/signIn';
import { generateToken, hashToken } from '@quadside/server/platform/tokens';
import { createApiClient } from './apiClient';
import type { TestServer } from './testServer';

/** Acts as the app on one device, which holds its own PKCE verifier. */
export function createDevice({ visitor }: TestServer) {
  const codeVerifier = generateToken();
  return {
    async startSignIn(campusId: string, returnUrl = 'quadside://sign-in') {
      const body = { campusId, returnUrl, codeChallenge: hashToken(codeVerifier) };
      return (await visitor.call(signInEndpoints.startSignIn, { body })).authorizationUrl;
    },

    /** Returns the `SignInResult`, or `{ refusal }` if `returnLink` carries one. */
    async openReturnLink(returnLink: string) {
      const { code, error } = Object.fromEntries(new URL(returnLink).searchParams);
      if (error) return { refusal: error };
      return visitor.call(signInEndpoints.completeSignIn, { body: { code, codeVerifier } });
    },
  };
}

/** Returns the account of a successful sign-in, merged with an API client for its session. */
export async function loadSignedInMember({ apiUrl }: TestServer, { token }: { token: string }) {
  const client = createApiClient(apiUrl, token);
  return { ...(await client.call(accountEndpoints.getAccount)), ...client };
}
