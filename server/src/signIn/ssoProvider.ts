import { z } from 'zod';

const oidcProviderSchema = z.object({
  protocol: z.literal('oidc'),
  issuer: z.url(),
  clientId: z.string().min(1),
  /** The environment variable that holds the client secret. The secret itself is never stored. */
  clientSecretVariable: z.string().min(1).optional(),
});

const samlProviderSchema = z.object({
  protocol: z.literal('saml'),
  /** The identity provider's entity ID. */
  issuer: z.string().min(1),
  signOnUrl: z.url(),
  /** PEM signing certificates. List two during a key rollover. */
  certificates: z.array(z.string().min(1)).min(1),
});

export const ssoProviderSchema = z.discriminatedUnion('protocol', [
  oidcProviderSchema,
  samlProviderSchema,
]);

export type OidcProvider = z.infer<typeof oidcProviderSchema>;
export type SamlProvider = z.infer<typeof samlProviderSchema>;
export type SsoProvider = z.infer<typeof ssoProviderSchema>;
