import { randomBytes } from 'node:crypto';
import { startIdentityProvider } from '../../dev/server/identityProvider/startIdentityProvider';
import { getFreePort } from './ports';
import { createDevice } from './signIn';
import type { TestServer } from './testServer';

const generateName = () => randomBytes(4).toString('hex');

/** Acts as the browser: logs in as `subject` and follows redirects until one leaves the provider. */
async function logInAtProvider(authorizationUrl: string, subject: string) {
  const cookieByName = new Map<string, string>();
  let url = new URL(authorizationUrl);
  const providerOrigin = url.origin;
  while (url.origin === providerOrigin) {
    const isLoginPage = url.pathname.startsWith('/interaction/');
    const response = await fetch(url, {
      redirect: 'manual',
      headers: { cookie: [...cookieByName.values()].join('; ') },
      ...(isLoginPage && { method: 'POST', body: new URLSearchParams({ subject }) }),
    });
    if (response.status !== 303)
      throw new Error(`Expected status 303 from ${url}, received ${response.status}`);
    for (const cookie of response.headers.getSetCookie())
      cookieByName.set(cookie.split('=')[0], cookie.split(';')[0]);
    url = new URL(response.headers.get('location'), url);
  }
  return url;
}

/** Requests the server's redirect URI, and returns the link that it redirects to. */
export async function fetchReturnLink(callbackUrl: URL) {
  return (await fetch(callbackUrl, { redirect: 'manual' })).headers.get('location');
}

/** Starts the development OIDC provider and creates a campus that uses it. */
export async function startOidcCampus(server: TestServer, clientSecretVariable?: string) {
  const logins = {};
  const port = await getFreePort();
  const provider = await startIdentityProvider({
    address: { host: '127.0.0.1', port, url: `http://127.0.0.1:${port}` },
    apiUrl: server.apiUrl,
    logins,
    clientSecret: clientSecretVariable && process.env[clientSecretVariable],
  });
  const domain = `${generateName()}.test`;
  const ssoProvider = { ...provider.ssoProvider, clientSecretVariable };
  const campus = await server.createCampus({ emailDomains: [domain], ssoProvider });

  /** Returns the claims of a new student. An `undefined` override omits its claim. */
  function buildClaims(overrides = {}) {
    const sub = generateName();
    return {
      sub,
      name: 'Sam Okafor',
      email: `${sub}@${domain}`,
      email_verified: true,
      ...overrides,
    };
  }

  /** Starts a sign-in on a new device and logs in with `claims`. The server is not called back. */
  async function authorize(claims = buildClaims(), campusId = campus.id) {
    logins[claims.sub] = { claims };
    const device = createDevice(server);
    return {
      device,
      callbackUrl: await logInAtProvider(await device.startSignIn(campusId), claims.sub),
    };
  }

  async function signIn(claims = buildClaims(), campusId = campus.id) {
    const { device, callbackUrl } = await authorize(claims, campusId);
    return device.openReturnLink(await fetchReturnLink(callbackUrl));
  }

  return {
    id: campus.id,
    domain,
    ssoProvider,
    buildClaims,
    authorize,
    signIn,
    stop: provider.stop,
  };
}
