import { buildEndpointPath } from '@quadside/core/common';
import { signInEndpoints } from '@quadside/core/signIn';
import * as oidc from 'openid-client';
import type { Context } from '../context';
import { parseIdentity } from './identity';
import type { SsoClient } from './ssoClient';
import type { OidcProvider } from './ssoProvider';

const REQUEST_TIMEOUT_SECONDS = 8;

function readClientSecret({ clientSecretVariable }: OidcProvider): string | undefined {
  if (!clientSecretVariable) return undefined;
  const secret = process.env[clientSecretVariable];
  if (!secret) throw new Error(`Environment variable ${clientSecretVariable} is not set`);
  return secret;
}

export async function createOidcClient(
  { settings }: Context,
  provider: OidcProvider,
): Promise<SsoClient> {
  const redirectUri = settings.publicUrl + buildEndpointPath(signInEndpoints.receiveOidcResponse);
  const configuration = await oidc.discovery(
    new URL(provider.issuer),
    provider.clientId,
    readClientSecret(provider),
    undefined,
    {
      timeout: REQUEST_TIMEOUT_SECONDS,
      // A server that is itself published over HTTPS never talks to a provider over plain HTTP.
      execute: new URL(redirectUri).protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
    },
  );

  return {
    async buildAuthorizationUrl(attempt) {
      return oidc.buildAuthorizationUrl(configuration, {
        redirect_uri: redirectUri,
        scope: 'openid email profile',
        // Without it, the provider's cookie would sign the previous user of this device in again.
        prompt: 'login',
        state: attempt.id,
        nonce: attempt.id,
        code_challenge: await oidc.calculatePKCECodeChallenge(attempt.requestToken),
        code_challenge_method: 'S256',
      }).href;
    },

    async verifyResponse(attempt, response) {
      const tokens = await oidc.authorizationCodeGrant(
        configuration,
        new URL(`${redirectUri}?${response}`),
        {
          pkceCodeVerifier: attempt.requestToken,
          expectedState: attempt.id,
          expectedNonce: attempt.id,
        },
      );
      const claims = tokens.claims();
      if (!claims) throw new Error('The token response has no ID token');
      // Some providers release the email address and affiliation only through UserInfo.
      const userInfo = configuration.serverMetadata().userinfo_endpoint
        ? await oidc.fetchUserInfo(configuration, tokens.access_token, claims.sub)
        : {};
      return parseIdentity(claims.iss, claims.sub, { ...claims, ...userInfo });
    },
  };
}
