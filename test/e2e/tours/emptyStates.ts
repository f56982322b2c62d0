import { insertCampus, insertMember } from '../../support/accounts';
import { goBack, openFromMe, openTab, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { inspectState } from '../support/inspectScreen';
import { blockApiRequests } from '../support/network';

const EMPTY_TABS = [
  { tab: 'Marketplace', name: 'search-empty', text: 'Nothing here yet — be the first to list' },
  { tab: 'Housing', name: 'housing-none', text: 'No housing yet' },
  { tab: 'Requests', name: 'requests-none', text: 'No open requests' },
  { tab: 'Inbox', name: 'inbox-empty', text: 'No chats yet' },
];

const EMPTY_LISTS = [
  { row: 'Orders', name: 'orders-empty', text: 'No orders yet' },
  { row: 'My listings', name: 'my-listings-empty', text: 'Nothing listed right now' },
  { row: 'Favourites', name: 'favourites-empty', text: 'No favourites yet' },
  { row: 'Saved searches', name: 'saved-searches-empty', text: 'No saved searches yet' },
  { row: 'Money', name: 'money-empty', text: 'No money has moved yet' },
];

test('empty states tour: the first member of a campus, and a failed request', async ({
  stack,
  openApp,
}) => {
  const campus = await insertCampus(stack.context);
  const page = await openApp(await insertMember(stack.context, campus.id));

  for (const { tab, name, text } of EMPTY_TABS) {
    await openTab(page, tab);
    await inspectState(page, name, text);
  }
  for (const { row, name, text } of EMPTY_LISTS) {
    await openFromMe(page, row);
    await inspectState(page, name, text);
    await goBack(page);
  }

  await blockApiRequests(page, stack);
  await pressButton(page, 'Cards');
  await inspectState(page, 'load-error', "This didn't load");
  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await inspectState(page, 'cards-empty', 'No saved cards');
});
