import { publishListing } from '../../support/listings';
import { decideCase, fileReport } from '../../support/safety';
import { chooseOption, fillField, findText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';
import { openCard, openFromMe } from '../support/safetyActions';

const LONG_TITLE =
  'Concert grand piano with bench, humidifier, castors and a quilted winter cover!!';

test('safety tour', async ({ stack, openApp }) => {
  const [buyer, liam, moderator] = await Promise.all(
    (['buyer', 'liam', 'moderator'] as const).map(stack.signInMember),
  );
  const listing = await publishListing(liam, { title: LONG_TITLE, unitPriceCents: 1_000_000 });
  await fileReport(buyer, 'listing', listing.id);

  let page = await openApp(buyer);
  async function inspectAt(text: string, name: string) {
    await findText(page, text).scrollIntoViewIfNeeded();
    await inspectScreen(page, name);
  }

  await test.step('review an order', async () => {
    await openFromMe(page, 'Blocked users');
    await inspectAt("You haven't blocked anyone", 'blocked-users-empty');
    await pressButton(page, 'Back');
    await pressButton(page, 'Orders');
    await openCard(page, 'Compact umbrella');
    await chooseOption(page, '4 stars');
    await fillField(page, 'Your review (optional)', 'Opens with one hand, as promised.');
    await inspectAt('Send review', 'review-form');
    await pressButton(page, 'Send review');
    await inspectAt('Sealed until Marcus Osei reviews you', 'review-sealed');
  });

  await test.step('report and block from a profile', async () => {
    await openCard(page, 'Marcus Osei');
    await inspectAt('steam tables included', 'member-profile');
    await openTab(page, 'Listings');
    await inspectAt('Traded with', 'member-profile-listings');
    await pressButton(page, 'Report or block');
    await inspectAt('Ask a moderator to take a look', 'safety-menu');
    await openCard(page, 'Report member');
    await chooseOption(page, 'Unsafe');
    await inspectAt('Send report', 'report-sheet');
    await pressButton(page, 'Close');
    await pressButton(page, 'Report or block');
    await openCard(page, 'Block Marcus Osei');
    await pressButton(page, 'Block');
    await pressButton(page, 'Blocked users');
    await inspectAt('Unblock', 'blocked-users');
  });

  await test.step('work through the console', async () => {
    page = await openApp(moderator);
    await openFromMe(page, 'Moderator console');
    await inspectAt('I know where you live', 'console-reports');
    await openCard(page, LONG_TITLE);
    await inspectAt('As reported', 'report-case');
    await pressButton(page, 'Suspend');
    await inspectAt('Suspend member', 'report-case-suspend');
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');

    await openTab(page, 'Payments');
    await inspectAt('No stuck payments', 'console-payments');
    await openTab(page, 'Log');
    await inspectAt('Post hidden', 'console-log');
    await openTab(page, 'Disputes');
    await inspectAt('Damage claim', 'console-disputes');
    await openCard(page, 'Fishing rod');
    await inspectAt('The tip of the rod', 'dispute-case');
    await inspectAt('At return', 'dispute-case-photos');
    await pressButton(page, 'Split');
    await inspectAt('Service fee kept', 'dispute-case-split');
  });

  await test.step('open the app while suspended', async () => {
    await decideCase(moderator, listing.id, 'suspend', 'Asking buyers to pay outside the app.');
    page = await openApp(liam);
    await expect(findText(page, 'Account suspended')).toBeVisible();
    await inspectAt('Asking buyers to pay outside the app.', 'suspended');
  });
});
