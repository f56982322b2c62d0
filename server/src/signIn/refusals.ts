import { SIGN_IN_REFUSALS, type SignInRefusal } from '@quadside/core/signIn';
import { ApiError } from '../platform/errors';
import { html } from '../platform/html';
import type { PageContent } from '../platform/htmlPage';

export function createRefusalError(refusal: SignInRefusal): ApiError {
  const { title, advice } = SIGN_IN_REFUSALS[refusal];
  return new ApiError(refusal === 'provider_error' ? 502 : 403, refusal, `${title}. ${advice}`);
}

/** Shown when a provider's response matches no attempt, so there is no return link to follow. */
export const EXPIRED_ATTEMPT_PAGE: PageContent = {
  title: SIGN_IN_REFUSALS.sign_in_expired.title,
  body: html`<p>Close this page, open Quadside and sign in again.</p>`,
};
