import {
  generateServiceProviderMetadata,
  type Profile,
  SAML,
  ValidateInResponseTo,
} from '@node-saml/node-saml';
import { buildEndpointPath, MINUTE_MS } from '@quadside/core/common';
import { signInEndpoints } from '@quadside/core/signIn';
import type { Context } from '../context';
import type { Settings } from '../platform/settings';
import { listClaimValues, parseIdentity, SAML_ATTRIBUTES } from './identity';
import { createSamlCache } from './samlCache';
import type { SsoClient } from './ssoClient';
import type { SamlProvider } from './ssoProvider';
import type { SignInAttempt } from './tables';

const NAME_ID_FORMATS = {
  persistent: 'urn:oasis:names:tc:SAML:2.0:nameid-format:persistent',
  transient: 'urn:oasis:names:tc:SAML:2.0:nameid-format:transient',
  emailAddress: 'urn:oasis:names:tc:SAML:1.1:nameid-format:emailAddress',
};
const SUBJECT_ATTRIBUTES = [
  'urn:oasis:names:tc:SAML:attribute:pairwise-id',
  'urn:oasis:names:tc:SAML:attribute:subject-id',
];
const CLOCK_SKEW_MS = 3 * MINUTE_MS;

function buildServiceProviderOptions({ publicUrl }: Settings) {
  return {
    issuer: publicUrl + buildEndpointPath(signInEndpoints.getSamlMetadata),
    callbackUrl: publicUrl + buildEndpointPath(signInEndpoints.receiveSamlResponse),
    wantAssertionsSigned: true,
  };
}

export function buildSamlMetadata(settings: Settings): string {
  return generateServiceProviderMetadata({
    ...buildServiceProviderOptions(settings),
    identifierFormat: NAME_ID_FORMATS.persistent,
    metadataContactPerson: [
      { '@contactType': 'technical', EmailAddress: [`mailto:${settings.contactEmail}`] },
    ],
    metadataAttributeConsumingServices: [
      {
        '@index': '0',
        ServiceName: [{ '@xml:lang': 'en', '#text': 'Quadside' }],
        RequestedAttribute: Object.entries(SAML_ATTRIBUTES).map(([friendlyName, name]) => ({
          '@Name': name,
          '@NameFormat': 'urn:oasis:names:tc:SAML:2.0:attrname-format:uri',
          '@FriendlyName': friendlyName,
        })),
      },
    ],
  });
}

/** An XML ID cannot start with a digit or a hyphen. */
function getRequestId(attempt: SignInAttempt): string {
  return `_${attempt.requestToken}`;
}

/** Returns an identifier that is the same at every sign-in of one user. */
function getStableSubject(profile: Profile): string {
  const { nameID, nameIDFormat } = profile;
  if (nameIDFormat === NAME_ID_FORMATS.emailAddress) return nameID.toLowerCase();
  if (nameID && nameIDFormat !== NAME_ID_FORMATS.transient) return nameID;

  const [subject] = listClaimValues(profile, SUBJECT_ATTRIBUTES);
  if (!subject)
    throw new Error('The assertion has no persistent NameID, pairwise-id or subject-id');
  return subject.toLowerCase();
}

export function createSamlClient(context: Context, provider: SamlProvider): SsoClient {
  const createServiceProvider = (attempt: SignInAttempt) =>
    new SAML({
      ...buildServiceProviderOptions(context.settings),
      entryPoint: provider.signOnUrl,
      idpIssuer: provider.issuer,
      idpCert: provider.certificates,
      // Entra ID signs the assertion and not the response around it.
      wantAuthnResponseSigned: false,
      // The school chooses the NameID format and the authentication method, such as MFA.
      identifierFormat: null,
      disableRequestedAuthnContext: true,
      forceAuthn: true,
      acceptedClockSkewMs: CLOCK_SKEW_MS,
      generateUniqueId: () => getRequestId(attempt),
      validateInResponseTo: ValidateInResponseTo.always,
      rejectReplayedAssertions: true,
      cacheProvider: createSamlCache(context),
    });

  return {
    buildAuthorizationUrl: (attempt) =>
      createServiceProvider(attempt).getAuthorizeUrlAsync(attempt.id, {}),

    async verifyResponse(attempt, response) {
      const { profile } = await createServiceProvider(attempt).validatePostResponseAsync(
        Object.fromEntries(response),
      );
      if (!profile || profile.inResponseTo !== getRequestId(attempt))
        throw new Error('InResponseTo does not match the attempt that RelayState names');
      return parseIdentity(provider.issuer, getStableSubject(profile), profile);
    },
  };
}
