import { MINUTE_MS } from '@quadside/core/common';
import forge from 'node-forge';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { inflateRawSync } from 'node:zlib';
import samlify from 'samlify';

const ENTITY_ID = 'https://idp.school.test/idp/shibboleth';
const SIGN_ON_URL = 'https://idp.school.test/idp/profile/SAML2/Redirect/SSO';
const {
  binding: BINDINGS,
  format: NAME_ID_FORMATS,
  statusCode: STATUS_CODES,
} = samlify.Constants.namespace;

export { NAME_ID_FORMATS };

function generateSigningKey() {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    privateKeyEncoding: { type: 'pkcs1', format: 'pem' },
    publicKeyEncoding: { type: 'spki', format: 'pem' },
  });
  const certificate = forge.pki.createCertificate();
  const subject = [{ name: 'commonName', value: 'idp.school.test' }];
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
  certificate.validity.notAfter.setFullYear(certificate.validity.notBefore.getFullYear() + 1);
  certificate.setSubject(subject);
  certificate.setIssuer(subject);
  certificate.sign(forge.pki.privateKeyFromPem(privateKey), forge.md.sha256.create());
  return { privateKey, signingCert: forge.pki.certificateToPem(certificate) };
}

function buildAttributeStatement(attributes: Record<string, string | string[]>) {
  const elements = Object.entries(attributes).map(([name, values]) => {
    const valueElements = [values]
      .flat()
      .map((value) => `<saml:AttributeValue>${value}</saml:AttributeValue>`);
    return `<saml:Attribute Name="${name}">${valueElements.join('')}</saml:Attribute>`;
  });
  return `<saml:AttributeStatement>${elements.join('')}</saml:AttributeStatement>`;
}

/** A samlify identity provider with a new key. It knows Quadside only from `metadata`. */
export function createSamlProvider(metadata: string) {
  const signingKey = generateSigningKey();
  const serviceProvider = samlify.ServiceProvider({ metadata });
  const services = [{ Binding: BINDINGS.redirect, Location: SIGN_ON_URL }];
  const identityProvider = samlify.IdentityProvider({
    ...signingKey,
    entityID: ENTITY_ID,
    singleSignOnService: services,
    singleLogoutService: services,
  });

  function buildTags(requestXml: string) {
    const consumerUrl = serviceProvider.entityMeta.getAssertionConsumerService('post');
    const issuedAt = new Date().toISOString();
    const expiresAt = new Date(Date.now() + 5 * MINUTE_MS).toISOString();
    return {
      ID: `_${randomUUID()}`,
      AssertionID: `_${randomUUID()}`,
      InResponseTo: requestXml.match(/ ID="([^"]+)"/)[1],
      Issuer: ENTITY_ID,
      Audience: serviceProvider.entityMeta.getEntityID(),
      Destination: consumerUrl,
      SubjectRecipient: consumerUrl,
      StatusCode: STATUS_CODES.success,
      IssueInstant: issuedAt,
      ConditionsNotBefore: issuedAt,
      ConditionsNotOnOrAfter: expiresAt,
      SubjectConfirmationDataNotOnOrAfter: expiresAt,
      NameIDFormat: NAME_ID_FORMATS.persistent,
      NameID: randomUUID(),
      AuthnStatement: '',
    };
  }

  /** Returns the form that answers `authorizationUrl`. `tags` override samlify's template values. */
  async function createResponseForm(authorizationUrl: string, attributes, tags = {}) {
    const { SAMLRequest, RelayState } = Object.fromEntries(new URL(authorizationUrl).searchParams);
    const values = {
      ...buildTags(String(inflateRawSync(Buffer.from(SAMLRequest, 'base64')))),
      ...tags,
    };
    const response = await identityProvider.createLoginResponse(
      serviceProvider,
      { extract: {} },
      'post',
      {},
      {
        customTagReplacement: (template) => ({
          id: values.ID,
          context: samlify.SamlLib.replaceTagsByValue(
            template.replace('{AttributeStatement}', buildAttributeStatement(attributes)),
            values,
          ),
        }),
      },
    );
    return { SAMLResponse: response.context, RelayState };
  }

  const ssoProvider = {
    protocol: 'saml',
    issuer: ENTITY_ID,
    signOnUrl: SIGN_ON_URL,
    certificates: [signingKey.signingCert],
  };
  return { ssoProvider, createResponseForm };
}
