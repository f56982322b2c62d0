import { displayNameSchema } from '@quadside/core/accounts';
import { emailAddressSchema } from '@quadside/core/signIn';
import { hashToken } from '../platform/tokens';

export const SAML_ATTRIBUTES = {
  mail: 'urn:oid:0.9.2342.19200300.100.1.3',
  displayName: 'urn:oid:2.16.840.1.113730.3.1.241',
  eduPersonAffiliation: 'urn:oid:1.3.6.1.4.1.5923.1.1.1.1',
  eduPersonScopedAffiliation: 'urn:oid:1.3.6.1.4.1.5923.1.1.1.9',
};

// Each list has the names that OIDC, Shibboleth and Entra ID use for one fact.
const EMAIL_CLAIMS = [
  'email',
  SAML_ATTRIBUTES.mail,
  'http://schemas.xmlsoap.org/ws/2005/05/identity/claims/emailaddress',
];
const NAME_CLAIMS = [
  'name',
  SAML_ATTRIBUTES.displayName,
  'http://schemas.microsoft.com/identity/claims/displayname',
];
const AFFILIATION_CLAIMS = [
  'affiliation',
  'eduperson_affiliation',
  'eduperson_scoped_affiliation',
  'eduPersonAffiliation',
  'eduPersonScopedAffiliation',
  SAML_ATTRIBUTES.eduPersonAffiliation,
  SAML_ATTRIBUTES.eduPersonScopedAffiliation,
];

/** OIDC claims or SAML attributes. */
type Claims = Record<string, unknown>;

/** What an identity provider asserted about a user, in either protocol. */
export interface Identity {
  identityHash: string;
  /** Lower case. Null when the provider gave no valid address. */
  email: string | null;
  isEmailVerified: boolean;
  /** Prefills profile setup. Blank when the provider gave no valid display name. */
  suggestedName: string;
  /** Lower case and without scope. Empty when the provider stated none. */
  affiliations: string[];
}

export function hashIdentity(issuer: string, subject: string): string {
  return hashToken(JSON.stringify([issuer, subject]));
}

/** Returns the non-blank string values of the claims called `names`, in that order. */
export function listClaimValues(claims: Claims, names: string[]): string[] {
  return names
    .flatMap((name) => claims[name])
    .filter((value) => typeof value === 'string')
    .filter((value) => value.trim() !== '');
}

export function parseIdentity(issuer: string, subject: string, claims: Claims): Identity {
  const [email] = listClaimValues(claims, EMAIL_CLAIMS);
  const [name] = listClaimValues(claims, NAME_CLAIMS);
  return {
    identityHash: hashIdentity(issuer, subject),
    email: emailAddressSchema.safeParse(email).data ?? null,
    // The provider is the campus's own, so it vouches for the address unless it says otherwise.
    isEmailVerified: String(claims.email_verified ?? true) === 'true',
    suggestedName: displayNameSchema.safeParse(name).data ?? '',
    affiliations: listClaimValues(claims, AFFILIATION_CLAIMS)
      .flatMap((value) => value.split(/[;,]/))
      .map((value) => value.replace(/@.*/, '').trim().toLowerCase()),
  };
}
