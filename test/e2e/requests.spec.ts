import { addCalendarDays } from '@quadside/core/common';
import { publishListing } from '../support/listings';
import {
  fillField,
  findButton,
  findText,
  goBack,
  openTab,
  pickDateTime,
  pressButton,
} from './support/actions';
import { openInboxThread } from './support/chat';
import { START_DATE } from './support/dates';
import { expect, test } from './support/fixtures';

const REQUEST_TITLE = 'Looking for a pasta machine';
const LISTING_TITLE = 'Hand-crank pasta machine';

test('requests: a request is answered with a listing, then closed', async ({ stack, openApp }) => {
  const ownerAccount = await stack.signInMember('wei');
  const responderAccount = await stack.signInMember('amelie');
  const [owner, responder] = await Promise.all([openApp(ownerAccount), openApp(responderAccount)]);

  await test.step('the owner posts a request', async () => {
    await openTab(owner, 'Requests');
    await pressButton(owner, 'Post');
    await fillField(owner, 'What are you looking for?', REQUEST_TITLE);
    await fillField(owner, 'Maximum budget (optional)', '$30');
    await pickDateTime(owner, 'Wanted by (optional)', addCalendarDays(START_DATE, 10));
    await pressButton(owner, 'Post request');
    await expect(findText(owner, 'No listing matches yet')).toBeVisible();
  });

  await test.step('the owner raises the budget', async () => {
    await pressButton(owner, 'Edit');
    await fillField(owner, 'Maximum budget (optional)', '42,50');
    await pressButton(owner, 'Save changes');
    await expect(findText(owner, 'Up to $42.50')).toBeVisible();
    await goBack(owner);
  });

  await test.step('the next request starts from an empty form', async () => {
    await pressButton(owner, 'Post');
    await expect(owner.getByRole('textbox', { name: 'What are you looking for?' })).toHaveValue('');
    await goBack(owner);
  });

  await test.step('the owner is told of a matching listing', async () => {
    await publishListing(responderAccount, { title: LISTING_TITLE, category: 'kitchen' });
    await stack.runSweeps();
    const emails = await stack.listEmailsTo(ownerAccount.email);
    expect(emails.map((email) => email.subject)).toContain('A listing matches your request');
  });

  await test.step('the responder finds the request and attaches the listing', async () => {
    await openTab(responder, 'Requests');
    await expect(findText(responder, 'Moving boxes')).toBeVisible();
    await responder.getByRole('searchbox', { name: 'Search requests' }).fill('past');
    await expect(findText(responder, 'Moving boxes')).toBeHidden();
    await pressButton(responder, `I have this: ${REQUEST_TITLE}`);
    await pressButton(responder, 'Add to chat');
    await pressButton(responder, 'Attach a listing');
    await responder.getByRole('dialog').getByRole('button', { name: LISTING_TITLE }).click();
  });

  await test.step('the owner can buy the attached listing', async () => {
    await openInboxThread(owner, `${REQUEST_TITLE}, 1 unread`);
    await pressButton(owner, /^View listing/);
    await expect(findButton(owner, /^Buy/)).toBeEnabled();
    await goBack(owner, 2);
  });

  await test.step('the owner closes the request', async () => {
    await openTab(owner, 'Requests');
    await pressButton(owner, new RegExp(`^${REQUEST_TITLE}`));
    await pressButton(owner, 'Close request');
    await owner.getByRole('dialog').getByRole('button', { name: 'Close request' }).click();
    await expect(findText(owner, 'Closed')).toBeVisible();
    await goBack(owner);
    await expect(findButton(owner, new RegExp(`^${REQUEST_TITLE}`))).toBeHidden();
  });
});
