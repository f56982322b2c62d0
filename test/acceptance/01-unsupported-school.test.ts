import { users } from '@quadside/server/accounts/tables';
import { pendingIdentities, signInAttempts } from '@quadside/server/signIn/tables';
import { afterAll, describe, expect, it } from 'vitest';
import { startOidcCampus } from '../support/oidcCampus';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const campus = await startOidcCampus(server);
afterAll(() => Promise.all([campus.stop(), server.stop()]));

await server.createCampus({ emailDomains: ['inactive.test'], active: false });

describe('Acceptance check 1: Unsupported school', () => {
  it.each([
    ['an unknown domain', 'elsewhere.test'],
    ['a subdomain of the campus domain', `alumni.${campus.domain}`],
    ['a domain that starts with the campus domain', `${campus.domain}.example.com`],
    ['a domain that ends with the campus domain', `not${campus.domain}`],
    ['the domain of an inactive campus', 'inactive.test'],
  ])('refuses %s and stores nothing', async (_description, domain) => {
    const result = await campus.signIn(campus.buildClaims({ email: `sam@${domain}` }));

    expect(result).toEqual({ refusal: 'unsupported_school' });
    for (const table of [users, pendingIdentities, signInAttempts])
      expect(await server.context.db.$count(table)).toBe(0);
  });
});
