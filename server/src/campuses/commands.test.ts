import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { accountEndpoints } from '@quadside/core/accounts';
import { campusEndpoints } from '@quadside/core/campuses';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { publishHousing } from '../../../test/support/housing';
import { startTestServer, type TestServer } from '../../../test/support/testServer';
import { getCampusBySlug } from './administration';
import { CAMPUS_COMMANDS } from './commands';

const SSO_PROVIDER = { protocol: 'oidc', issuer: 'https://sso.harbour.test', clientId: 'quadside' };
const STREET = { name: 'Wharf Rd', points: { 1: [44.63, -63.59], 101: [44.64, -63.59] } };

let server: TestServer;
let directory: string;
let slug: string;

async function runCommand(name, ...values) {
  const lines = [];
  const command = CAMPUS_COMMANDS.find((candidate) => candidate.name === name);
  await command.run({ db: server.context.db, print: (line) => lines.push(line) }, ...values);
  return lines;
}

async function addCampus(overrides = {}, streets = [STREET]) {
  const campus = {
    name: 'Harbour University',
    city: 'Halifax, Nova Scotia',
    emailDomains: [`${slug}.test`],
    center: { lat: 44.636, lng: -63.591 },
    radiusKm: 4,
    currency: 'CAD',
    timeZone: 'America/Halifax',
    meetSpots: [{ label: 'Library', lat: 44.637, lng: -63.591 }],
    ...overrides,
  };
  await writeFile(join(directory, 'campus.json'), JSON.stringify(campus));
  await writeFile(join(directory, 'streets.json'), JSON.stringify(streets));
  await runCommand('add', directory);
  return getCampusBySlug(server.context.db, slug);
}

const listPublicIds = async () =>
  (await server.visitor.call(campusEndpoints.listCampuses)).map(({ id }) => id);

function runCli(...values) {
  const env = {
    ...process.env,
    DATABASE_URL: server.context.settings.databaseUrl,
    INIT_CWD: process.cwd(),
  };
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/src/campusCli.ts', ...values],
    { env },
  );
}

beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'harbour-'));
  slug = basename(directory).toLowerCase();
});
afterEach(() => rm(directory, { recursive: true }));
afterAll(() => server.stop());

it('adds the bundled campus from the command line', async () => {
  const { stdout } = await runCli('add', 'server/campuses/queens/');
  expect(stdout).toMatch(
    /Saved campus "queens" with \d+ streets and 12 meet-up spots. It is inactive/,
  );
});

it('does not list a campus before it is activated', async () => {
  const campus = await addCampus({ ssoProvider: SSO_PROVIDER });
  expect(await listPublicIds()).not.toContain(campus.id);
});

it('lists an activated campus, also after an update', async () => {
  const campus = await addCampus({ ssoProvider: SSO_PROVIDER });
  await runCommand('activate', slug);
  await addCampus({ ssoProvider: SSO_PROVIDER, name: 'Harbour College' });
  expect(await listPublicIds()).toContain(campus.id);
});

describe('a deactivated campus', () => {
  let campus, member;

  beforeEach(async () => {
    campus = await addCampus({ ssoProvider: SSO_PROVIDER });
    await runCommand('activate', slug);
    member = await server.createMember({ campusId: campus.id });
    await runCommand('deactivate', slug);
  });

  it('is not listed', async () => {
    expect(await listPublicIds()).not.toContain(campus.id);
  });

  it('keeps its existing sessions', async () => {
    expect((await member.call(accountEndpoints.getAccount)).id).toBe(member.id);
  });
});

it('refuses to activate a campus without a sign-on provider', async () => {
  await addCampus();
  await expect(runCommand('activate', slug)).rejects.toThrow('has no sign-on provider');
});

it('refuses to remove the sign-on provider of an active campus', async () => {
  await addCampus({ ssoProvider: SSO_PROVIDER });
  await runCommand('activate', slug);
  await expect(addCampus()).rejects.toThrow('must have an ssoProvider');
});

it('geocodes housing from the latest street table of the campus', async () => {
  await addCampus();
  const campus = await addCampus({}, [{ ...STREET, name: 'Pier Lane' }]);
  const member = await server.createMember({ campusId: campus.id });
  expect(await publishHousing(member, { address: '51 pier ln' })).toMatchObject({
    address: '51 Pier Lane',
    lat: 44.635,
  });
});

it("refuses another campus's email domain, in any letter case", async () => {
  const emailDomains = [server.campus.emailDomains[0].toUpperCase()];
  await expect(addCampus({ emailDomains })).rejects.toThrow('already belongs to campus');
});

it('refuses to change the currency of a campus that has members', async () => {
  await server.createMember({ campusId: (await addCampus()).id });
  await expect(addCampus({ currency: 'USD' })).rejects.toThrow('must stay CAD');
});

it.each([
  [{ timeZone: 'Halifax' }, 'timeZone'],
  [{ currency: 'dollars' }, 'currency'],
  [{ emailDomains: ['@harbour.test'] }, 'emailDomains'],
  [{ center: { lat: 44.636, lng: 63.591 } }, '"Library" is more than radiusKm'],
  [{ ssoProvidor: SSO_PROVIDER }, 'ssoProvidor'],
])('names the invalid field in %j', async (overrides, message) => {
  await expect(addCampus(overrides)).rejects.toThrow(message);
});

it('refuses a street that is listed twice', async () => {
  await expect(addCampus({}, [STREET, { ...STREET, name: 'WHARF ROAD' }])).rejects.toThrow('twice');
});

it.each([
  ['grant-moderator', 'member', 'moderator'],
  ['remove-moderator', 'moderator', 'member'],
])('%s changes a %s to a %s', async (command, role, expectedRole) => {
  const member = await server.createMember({ role });
  await runCommand(command, server.campus.slug, member.email.toUpperCase());
  expect((await member.call(accountEndpoints.getAccount)).role).toBe(expectedRole);
});

it("refuses to grant the role to another campus's member", async () => {
  await addCampus();
  const { email } = await server.createMember();
  await expect(runCommand('grant-moderator', slug, email)).rejects.toThrow('has no account');
});

it('refuses an email address that two accounts share', async () => {
  const { email } = await server.createMember();
  await server.createMember({ email });
  await expect(runCommand('delete-account', server.campus.slug, email)).rejects.toThrow(
    'more than one account',
  );
});

it('deletes an account through the job queue', async () => {
  const member = await server.createMember();
  await runCommand('delete-account', server.campus.slug, member.email);
  await server.drainJobs();
  await expect(member.call(accountEndpoints.getAccount)).rejects.toMatchObject({ status: 401 });
});

it('names the known campuses when the slug is unknown', async () => {
  await expect(runCommand('activate', 'nowhere')).rejects.toThrow(server.campus.slug);
});

it('prints the result of an address import', async () => {
  await addCampus();
  const path = join(directory, 'addresses.csv');
  await writeFile(path, 'LON,LAT,NUMBER,STREET\n-63.59,44.63,1,WHARF RD\n,,2,WHARF RD');
  expect(await runCommand('import-addresses', slug, path)).toEqual([
    'Imported 1 address point from 2 rows.',
    'Skipped 1 row: no coordinates (line 3)',
  ]);
});

it('names an address file that does not exist', async () => {
  await expect(runCommand('import-addresses', server.campus.slug, 'missing.csv')).rejects.toThrow(
    'Cannot read missing.csv',
  );
});
