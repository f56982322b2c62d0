import { formatCount } from '@quadside/core/common';
import { importAddresses } from '../geocoding/addressImport';
import { deleteAccountJob } from '../personalData/jobs';
import type { Database } from '../platform/database';
import { enqueueJob } from '../platform/jobs';
import {
  activateCampus,
  deactivateCampus,
  getCampusBySlug,
  getUserIdByEmail,
  listAllCampuses,
  saveCampus,
  setUserRole,
} from './administration';
import { readCampusDirectory } from './campusDirectory';

interface CommandContext {
  db: Database;
  print(line: string): void;
}

interface Command {
  name: string;
  parameters: string[];
  summary: string;
  run(context: CommandContext, ...values: string[]): Promise<void>;
}

export const CAMPUS_COMMANDS: Command[] = [
  {
    name: 'list',
    parameters: [],
    summary: 'List the campuses',
    async run({ db, print }) {
      const rows = await listAllCampuses(db);
      if (rows.length === 0) print('No campuses.');
      for (const { slug, name, active } of rows)
        print([slug, active ? 'active' : 'inactive', name].join('\t'));
    },
  },
  {
    name: 'add',
    parameters: ['DIRECTORY'],
    summary: 'Add or update a campus from its data directory',
    async run({ db, print }, directory) {
      const data = await readCampusDirectory(directory);
      const { slug, active, meetSpots } = await saveCampus(db, data);
      const contents = `${formatCount(data.streets.length, 'street')} and ${formatCount(meetSpots.length, 'meet-up spot')}`;
      print(`Saved campus "${slug}" with ${contents}. It is ${active ? 'active' : 'inactive'}.`);
    },
  },
  {
    name: 'activate',
    parameters: ['CAMPUS'],
    summary: 'Open a campus for sign-in',
    async run({ db, print }, slug) {
      await activateCampus(db, await getCampusBySlug(db, slug));
      print(`Campus "${slug}" is active.`);
    },
  },
  {
    name: 'deactivate',
    parameters: ['CAMPUS'],
    summary: 'Close a campus for sign-in. Sessions and orders continue',
    async run({ db, print }, slug) {
      await deactivateCampus(db, await getCampusBySlug(db, slug));
      print(`Campus "${slug}" is inactive.`);
    },
  },
  {
    name: 'grant-moderator',
    parameters: ['CAMPUS', 'EMAIL'],
    summary: 'Give an account the moderator role',
    async run({ db, print }, slug, email) {
      await setUserRole(db, await getUserIdByEmail(db, slug, email), 'moderator');
      print(`${email} is a moderator.`);
    },
  },
  {
    name: 'remove-moderator',
    parameters: ['CAMPUS', 'EMAIL'],
    summary: 'Remove the moderator role from an account',
    async run({ db, print }, slug, email) {
      await setUserRole(db, await getUserIdByEmail(db, slug, email), 'member');
      print(`${email} is not a moderator.`);
    },
  },
  {
    name: 'delete-account',
    parameters: ['CAMPUS', 'EMAIL'],
    summary: "Delete an account at its owner's request",
    async run({ db, print }, slug, email) {
      await enqueueJob(db, deleteAccountJob, { userId: await getUserIdByEmail(db, slug, email) });
      print(
        `Queued. The running server deletes the account of ${email} and emails a confirmation.`,
      );
      print('While an order is unsettled, it logs the refusal and retries.');
    },
  },
  {
    name: 'import-addresses',
    parameters: ['CAMPUS', 'FILE'],
    summary: "Replace a campus's exact address points",
    async run({ db, print }, slug, path) {
      const campus = await getCampusBySlug(db, slug);
      const { rowCount, pointCount, skippedRows } = await importAddresses(
        db,
        campus,
        path,
        (readCount) => print(`Read ${readCount} rows`),
      );
      print(
        `Imported ${formatCount(pointCount, 'address point')} from ${formatCount(rowCount, 'row')}.`,
      );
      for (const line of skippedRows.formatLines()) print(line);
    },
  },
];
