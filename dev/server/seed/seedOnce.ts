import { campuses } from '@quadside/server/campuses/tables';
import { type Context, runTransaction } from '@quadside/server/context';
import { sendEmailJob } from '@quadside/server/platform/mail';
import { sql } from 'drizzle-orm';
import type { LocalProcessor } from '../processor/startLocalProcessor';
import { seedCampuses } from './campuses';
import { seedChat } from './chat';
import { seedHousing } from './housing';
import { seedListings } from './listings';
import { seedMembers } from './members';
import { seedOrders } from './orders';
import { seedPaymentAccounts } from './paymentAccounts';
import { seedReports } from './reports';
import { seedRequests } from './requests';
import { seedReviews } from './reviews';
import { seedSearches } from './searches';
import { backdateContext } from './seed';

const MEMBER_AGE_HOURS = 120 * 24;

const SEED_STEPS = [
  seedPaymentAccounts,
  seedListings,
  seedOrders,
  seedReviews,
  seedSearches,
  seedHousing,
  seedRequests,
  seedChat,
  seedReports,
];

/** Seeds a database that has no campus. It is one transaction, so an interrupted run repeats. */
export async function seedOnce(rootContext: Context, processor: LocalProcessor): Promise<void> {
  if ((await rootContext.db.$count(campuses)) > 0) return;

  await runTransaction(rootContext, async (context) => {
    const { mainCampus: campus } = await seedCampuses(context);
    const members = await seedMembers(backdateContext(context, MEMBER_AGE_HOURS), campus.id);
    for (const runStep of SEED_STEPS) await runStep({ context, campus, members, processor });

    // The seeded history's emails are discarded, so the mail inbox starts empty.
    await context.db.execute(
      sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs where task_identifier = ${sendEmailJob.name}))`,
    );
  });
}
