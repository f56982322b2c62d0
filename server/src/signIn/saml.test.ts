import { HOUR_MS } from '@quadside/core/common';
import { signInEndpoints } from '@quadside/core/signIn';
import { afterAll, expect, it } from 'vitest';
import { createSamlProvider, NAME_ID_FORMATS } from '../../../test/support/samlProvider';
import { createDevice, loadSignedInMember } from '../../../test/support/signIn';
import { startTestServer } from '../../../test/support/testServer';
import { SAML_ATTRIBUTES } from './identity';

const server = await startTestServer();
afterAll(server.stop);

const metadata = await (await server.visitor.send(signInEndpoints.getSamlMetadata)).text();
const consumerUrl = metadata.match(/AssertionConsumerService [^>]*Location="([^"]+)"/)[1];
const provider = createSamlProvider(metadata);
const nextKeyProvider = createSamlProvider(metadata);
const campus = await server.createCampus({
  emailDomains: ['school.test'],
  ssoProvider: provider.ssoProvider,
});

const STUDENT_ATTRIBUTES = {
  [SAML_ATTRIBUTES.mail]: 'Sam@school.test',
  [SAML_ATTRIBUTES.displayName]: 'Sam Okafor',
  [SAML_ATTRIBUTES.eduPersonScopedAffiliation]: ['member@school.test', 'student@school.test'],
};
const PROVIDER_ERROR = { refusal: 'provider_error' };

async function authorize({
  attributes = STUDENT_ATTRIBUTES,
  tags = {},
  signer = provider,
  campusId = campus.id,
} = {}) {
  const device = createDevice(server);
  const form = await signer.createResponseForm(
    await device.startSignIn(campusId),
    attributes,
    tags,
  );
  return { device, form };
}

function postForm(form) {
  return fetch(consumerUrl, {
    method: 'POST',
    body: new URLSearchParams(form),
    redirect: 'manual',
  });
}

async function submitResponse({ device, form }) {
  return device.openReturnLink((await postForm(form)).headers.get('location'));
}

async function signIn(options) {
  return submitResponse(await authorize(options));
}

async function signInMember(options = {}) {
  return loadSignedInMember(server, await signIn(options));
}

it('signs in with the attribute names of Shibboleth', async () => {
  expect(await signInMember()).toMatchObject({
    email: 'sam@school.test',
    displayName: 'Sam Okafor',
  });
});

it('signs in with the attribute names of Entra ID', async () => {
  const attributes = {
    'http://schemas.xmlsoap.org/ws/2005/05/identity/claims/emailaddress': 'ines@school.test',
    'http://schemas.microsoft.com/identity/claims/displayname': 'Inês Duarte',
  };
  expect(await signInMember({ attributes })).toMatchObject({
    email: 'ines@school.test',
    displayName: 'Inês Duarte',
  });
});

it('gives one account to an email NameID in mixed case and in lower case', async () => {
  const NameIDFormat = NAME_ID_FORMATS.emailAddress;
  const first = await signInMember({ tags: { NameIDFormat, NameID: 'Sam@School.test' } });
  const second = await signInMember({ tags: { NameIDFormat, NameID: 'sam@school.test' } });
  expect(second.id).toBe(first.id);
});

it('keys the account on pairwise-id when the NameID is transient', async () => {
  const options = {
    attributes: {
      ...STUDENT_ATTRIBUTES,
      'urn:oasis:names:tc:SAML:attribute:pairwise-id': 'K7Q2@school.test',
    },
    tags: { NameIDFormat: NAME_ID_FORMATS.transient },
  };
  expect((await signInMember(options)).id).toBe((await signInMember(options)).id);
});

it('asks for an address when the assertion has none', async () => {
  const attributes = { [SAML_ATTRIBUTES.eduPersonAffiliation]: 'student' };
  expect(await signIn({ attributes })).toMatchObject({ status: 'email_required', email: null });
});

it('refuses an affiliation without "student"', async () => {
  const attributes = {
    ...STUDENT_ATTRIBUTES,
    [SAML_ATTRIBUTES.eduPersonScopedAffiliation]: 'alum@school.test',
  };
  expect(await signIn({ attributes })).toEqual({ refusal: 'not_student' });
});

it.each([
  ['only a transient NameID', { NameIDFormat: NAME_ID_FORMATS.transient }],
  ['another issuer', { Issuer: 'https://idp.elsewhere.test' }],
  ['another audience', { Audience: 'https://library.school.test' }],
  ['an unknown InResponseTo', { InResponseTo: '_unsolicited' }],
  ['a past expiry', { ConditionsNotOnOrAfter: new Date(Date.now() - HOUR_MS).toISOString() }],
])('refuses an assertion with %s', async (_description, tags) => {
  expect(await signIn({ tags })).toEqual(PROVIDER_ERROR);
});

it('refuses an assertion signed with an unlisted key', async () => {
  expect(await signIn({ signer: nextKeyProvider })).toEqual(PROVIDER_ERROR);
});

it('accepts the second listed certificate during a key rollover', async () => {
  const certificates = [provider, nextKeyProvider].flatMap(
    ({ ssoProvider }) => ssoProvider.certificates,
  );
  const { id: campusId } = await server.createCampus({
    emailDomains: ['school.test'],
    ssoProvider: { ...provider.ssoProvider, certificates },
  });
  expect((await signIn({ signer: nextKeyProvider, campusId })).status).toBe('signed_in');
});

it('refuses an assertion that was edited after signing', async () => {
  const { device, form } = await authorize();
  const SAMLResponse = btoa(atob(form.SAMLResponse).replace('Sam@school.test', 'dean@school.test'));
  expect(await submitResponse({ device, form: { ...form, SAMLResponse } })).toEqual(PROVIDER_ERROR);
});

it('refuses a response that answers another attempt', async () => {
  const [first, second] = [await authorize(), await authorize()];
  const form = { ...first.form, SAMLResponse: second.form.SAMLResponse };
  expect(await submitResponse({ ...first, form })).toEqual(PROVIDER_ERROR);
});

it('redirects only one of two concurrent copies of a response', async () => {
  const { form } = await authorize();
  const responses = await Promise.all([postForm(form), postForm(form)]);
  expect(responses.map((response) => response.status).sort()).toEqual([303, 400]);
});

it('accepts the response to a request that an earlier server instance made', async () => {
  const authorization = await authorize();
  await server.restart();
  expect((await submitResponse(authorization)).status).toBe('signed_in');
});

it('refuses an assertion ID that an earlier server instance accepted', async () => {
  const tags = { AssertionID: '_repeated' };
  await signInMember({ tags });
  await server.restart();
  expect(await signIn({ tags })).toEqual(PROVIDER_ERROR);
});

it('shows an explanatory page for a sign-in that started at the provider', async () => {
  const { form } = await authorize();
  const response = await postForm({ SAMLResponse: form.SAMLResponse });
  expect(await response.text()).toContain('open Quadside and sign in again');
});
