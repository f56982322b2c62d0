import type { Identity } from './identity';
import type { SignInAttempt } from './tables';

/** The two steps of a sign-in that depend on the campus's protocol. */
export interface SsoClient {
  buildAuthorizationUrl(attempt: SignInAttempt): Promise<string>;
  /** Throws unless `response` is the provider's authentic and successful answer to `attempt`. */
  verifyResponse(attempt: SignInAttempt, response: URLSearchParams): Promise<Identity>;
}
