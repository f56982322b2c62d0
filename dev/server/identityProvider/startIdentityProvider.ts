import { buildEndpointPath } from '@quadside/core/common';
import { signInEndpoints } from '@quadside/core/signIn';
import { generateToken } from '@quadside/server/platform/tokens';
import type { OidcProvider } from '@quadside/server/signIn/ssoProvider';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import Provider, { type Configuration } from 'oidc-provider';
import type { ServiceAddress } from '../serviceAddress';
import { renderLoginPage, renderNoticePage } from './loginPage';
import { createMemoryAdapter } from './memoryAdapter';
import type { TestLogin } from './testLogins';

const CLIENT_ID = 'quadside';
const LIFETIME_SECONDS = 3600;

interface IdentityProviderOptions {
  address: ServiceAddress;
  /** The PUBLIC_URL of the server that signs users in through this provider. */
  apiUrl: string;
  /** Keyed by subject. */
  logins: Record<string, TestLogin>;
  /** When omitted, the client is public and authenticates with PKCE alone. */
  clientSecret?: string;
}

function buildConfiguration({
  apiUrl,
  logins,
  clientSecret,
}: IdentityProviderOptions): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    adapter: createMemoryAdapter,
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    clients: [
      {
        client_id: CLIENT_ID,
        client_secret: clientSecret,
        token_endpoint_auth_method: clientSecret ? 'client_secret_post' : 'none',
        redirect_uris: [apiUrl + buildEndpointPath(signInEndpoints.receiveOidcResponse)],
      },
    ],
    claims: { email: ['email', 'email_verified'], profile: ['name', 'eduperson_affiliation'] },
    findAccount: (_context, subject) =>
      logins[subject] && {
        accountId: subject,
        claims: () => ({ ...logins[subject]?.claims, sub: subject }),
      },
    // No route has the session cookie's path, so the provider never remembers the previous login.
    cookies: { keys: [generateToken()], long: { path: '/unused', sameSite: 'lax' } },
    features: { devInteractions: { enabled: false } },
    renderError(context, { error, error_description: description }) {
      context.body = renderNoticePage('Sign-in failed', description ?? error);
    },
    ttl: {
      AccessToken: LIFETIME_SECONDS,
      Grant: LIFETIME_SECONDS,
      IdToken: LIFETIME_SECONDS,
      Interaction: LIFETIME_SECONDS,
      Session: LIFETIME_SECONDS,
    },
  };
}

/** Starts an OpenID Connect provider whose login page is a list of `logins`, without passwords. */
export async function startIdentityProvider(options: IdentityProviderOptions) {
  const { address, logins } = options;
  const provider = new Provider(address.url, buildConfiguration(options));

  provider.use(async (context, next) => {
    if (context.path === '/') {
      context.body = renderNoticePage(
        'Start in the app',
        'Choose a campus in Quadside. It opens the list of test logins here.',
      );
    } else if (!context.path.startsWith('/interaction/')) {
      await next();
    } else if (context.method === 'GET') {
      context.body = renderLoginPage(logins);
    } else {
      const accountId = new URLSearchParams(await text(context.req)).get('subject') ?? '';
      const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
      grant.addOIDCScope('openid email profile');
      const result = { login: { accountId }, consent: { grantId: await grant.save() } };
      context.status = 303;
      context.redirect(await provider.interactionResult(context.req, context.res, result));
    }
  });

  const server = createServer(provider.callback());
  await once(server.listen(address.port, address.host), 'listening');

  async function stop(): Promise<void> {
    server.close().closeAllConnections();
    await once(server, 'close');
  }

  const ssoProvider: OidcProvider = { protocol: 'oidc', issuer: address.url, clientId: CLIENT_ID };
  return { ssoProvider, stop };
}
