import { createFieldError } from './errors';
import type { Settings } from './settings';

/** Prevents an open redirect: `returnUrl` must use APP_SCHEME or an origin in WEB_ORIGINS. */
export function assertReturnUrlAllowed(settings: Settings, returnUrl: string): void {
  const url = URL.parse(returnUrl);
  const isAllowed =
    url && (url.protocol === `${settings.appScheme}:` || settings.webOrigins.includes(url.origin));
  if (!isAllowed) throw createFieldError({ returnUrl: "This link doesn't lead back to Quadside." });
}
