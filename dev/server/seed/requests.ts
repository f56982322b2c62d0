import { addCalendarDays, getCalendarDate } from '@quadside/core/common';
import { saveRequest } from '@quadside/server/requests/editing';
import { randomUUID } from 'node:crypto';
import type { MemberKey } from './members';
import { backdateContext, getSessionUser, type Seed } from './seed';

interface SeedRequest {
  owner: MemberKey;
  title: string;
  description: string;
  maxBudgetCents?: number;
  wantedInDays?: number;
}

const HOURS_BETWEEN_REQUESTS = 7;

const SEED_REQUESTS: SeedRequest[] = [
  {
    owner: 'noor',
    title: 'Stethoscope',
    description:
      'Clinical placement starts soon. Any colour, as long as the tubing is in good shape.',
    maxBudgetCents: 6000,
    wantedInDays: 3,
  },
  {
    owner: 'theo',
    title: 'Keyboard stand to borrow for a recital',
    description: 'One evening only. I can pick it up and bring it back the next morning.',
    maxBudgetCents: 1500,
    wantedInDays: 9,
  },
  {
    owner: 'buyer',
    title: 'Mini fridge',
    description: 'It has to fit under a residence desk.',
    maxBudgetCents: 9000,
    wantedInDays: 14,
  },
  {
    owner: 'wei',
    title: 'Textbook for ECON 222',
    description: 'The last two editions both work. Highlighting is fine.',
    maxBudgetCents: 5500,
    wantedInDays: 6,
  },
  {
    owner: 'sofia',
    title: 'Moving boxes',
    description: 'About ten, any size. I can collect anywhere near campus.',
  },
  {
    owner: 'jun',
    title: 'Raspberry Pi 4 or 5',
    description: 'For a capstone project. A power supply would be a bonus.',
    maxBudgetCents: 7000,
  },
  {
    owner: 'liam',
    title: 'Curling shoes, size 10',
    description: 'I joined an intramural team and keep falling over.',
    maxBudgetCents: 4500,
    wantedInDays: 20,
  },
  {
    owner: 'amelie',
    title: '35 mm film, expired is fine',
    description: 'Colour or black and white, for a class project.',
    maxBudgetCents: 2000,
  },
];

export async function seedRequests(seed: Seed): Promise<void> {
  const today = getCalendarDate(seed.context.clock.now(), seed.campus.timeZone);
  for (const [
    index,
    { owner, maxBudgetCents = null, wantedInDays, ...text },
  ] of SEED_REQUESTS.entries()) {
    const context = backdateContext(seed.context, 1 + index * HOURS_BETWEEN_REQUESTS);
    const wantedBy = wantedInDays ? addCalendarDays(today, wantedInDays) : null;
    await saveRequest(context, getSessionUser(seed, owner), randomUUID(), {
      ...text,
      maxBudgetCents,
      wantedBy,
    });
  }
}
