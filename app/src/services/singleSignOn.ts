import type { CampusSummary } from '@quadside/core/campuses';
import { SIGN_IN_REFUSALS, signInRefusalSchema, type SignInResult } from '@quadside/core/signIn';
import * as Crypto from 'expo-crypto';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { signInApi } from './api/signInApi';
import { getStorageEntry } from './deviceStorage';
import { RequestError } from './requestError';

const RETURN_PATH = 'sign-in';
const REQUEST_TIMEOUT_MS = 12_000;

/** Stored on the device, because the system can end the app while the browser is in front. */
interface PendingSignIn {
  campus: CampusSummary;
  codeVerifier: string;
}

const pendingSignInEntry = getStorageEntry<PendingSignIn>('pendingSignIn');

/** Returns the S256 challenge of RFC 7636. */
async function computeCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: Crypto.CryptoEncoding.BASE64,
  });
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** Opens the sign-in page of `campus`. Resolves to the return link, or to undefined if dismissed. */
export async function openSignInSession(campus: CampusSummary): Promise<string | undefined> {
  const returnUrl = Linking.createURL(RETURN_PATH);
  const codeVerifier = Crypto.randomUUID() + Crypto.randomUUID();
  const { authorizationUrl } = await signInApi.startSignIn({
    body: {
      campusId: campus.id,
      returnUrl,
      codeChallenge: await computeCodeChallenge(codeVerifier),
    },
    timeout: REQUEST_TIMEOUT_MS,
  });
  await pendingSignInEntry.write({ campus, codeVerifier });
  const result = await WebBrowser.openAuthSessionAsync(authorizationUrl, returnUrl, {
    preferEphemeralSession: true,
  });
  return result.type === 'success' ? result.url : undefined;
}

/** Returns the campus of the pending sign-in if `url` is a return link. */
export async function findReturnLinkCampus(url: string): Promise<CampusSummary | undefined> {
  if (!url.startsWith(Linking.createURL(RETURN_PATH))) return undefined;
  return (await pendingSignInEntry.read())?.campus;
}

/** Exchanges the code of `returnLink`. Rejects with the link's refusal if it has no code. */
export async function exchangeReturnLink(returnLink: string): Promise<SignInResult> {
  const { code, error } = Linking.parse(returnLink).queryParams ?? {};
  const pending = await pendingSignInEntry.read();
  if (!pending || typeof code !== 'string') {
    const refusal = signInRefusalSchema.catch('sign_in_expired').parse(error);
    throw new RequestError(403, { code: refusal, message: SIGN_IN_REFUSALS[refusal].title });
  }
  const result = await signInApi.completeSignIn({
    body: { code, codeVerifier: pending.codeVerifier },
    timeout: REQUEST_TIMEOUT_MS,
  });
  await pendingSignInEntry.remove();
  return result;
}
