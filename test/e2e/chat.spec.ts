import { addCalendarDays, getCalendarDate } from '@quadside/core/common';
import { publishListing } from '../support/listings';
import {
  chooseLibraryPhotos,
  fillField,
  findButton,
  findText,
  pickDateTime,
  pressButton,
} from './support/actions';
import { findMessage, openInboxThread, typeMessage } from './support/chat';
import { expect, test } from './support/fixtures';

const TITLE = 'Brass reading lamp';

test('chat: from the first question to a meet-up on the order', async ({ stack, openApp }) => {
  const sellerAccount = await stack.signInMember('theo');
  await publishListing(sellerAccount, { title: TITLE, category: 'furniture' });
  const [buyer, seller] = await Promise.all([
    openApp(await stack.signInMember('noor')),
    openApp(sellerAccount),
  ]);

  await test.step('a question raises the badge, and is marked as read when opened', async () => {
    await buyer.getByRole('button', { name: new RegExp(`^${TITLE}`) }).click();
    await pressButton(buyer, 'Message');
    await pressButton(buyer, 'Is this still available?');
    await expect(findMessage(buyer, /· Sent$/)).toBeVisible();
    await expect(seller.getByRole('tab', { name: /^Inbox, \d+ unread$/ })).toBeVisible();
    await openInboxThread(seller, `${TITLE}, 1 unread`);
    await expect(findMessage(buyer, /· Read$/)).toBeVisible();
  });

  await test.step('a photo arrives and opens in the viewer', async () => {
    await pressButton(seller, 'Add to chat');
    await chooseLibraryPhotos(seller, ['light-bulb']);
    await pressButton(buyer, 'Photo from Theo Lindqvist');
    await expect(buyer.getByRole('img', { name: 'Photo 1' }).last()).toHaveJSProperty(
      'naturalWidth',
      900,
    );
    await pressButton(buyer, 'Close');
  });

  await test.step('messages queue offline, then send in order while the thread catches up', async () => {
    await buyer.context().setOffline(true);
    await expect(findText(buyer, 'Waiting for connection')).toBeVisible();
    for (const text of ['ok', 'ok', '5pm']) await typeMessage(buyer, text);
    await expect(findMessage(buyer, 'Queued')).toHaveCount(3);
    await typeMessage(seller, 'The bulb is included');
    await expect(findMessage(seller, /· Sent$/)).toBeVisible();

    await buyer.context().setOffline(false);
    // The list is inverted, so the newest message comes first in the document.
    await expect(findMessage(seller, /^(ok|5pm)$/)).toHaveText(['5pm', 'ok', 'ok']);
    await expect(findMessage(buyer, 'The bulb is included')).toBeVisible();
    await expect(findMessage(buyer, /^(Queued|Sending)$/)).toHaveCount(0);
  });

  await test.step('a counter-offer is accepted', async () => {
    await pressButton(buyer, 'Make offer');
    await fillField(buyer, 'Your offer', '30');
    await pressButton(buyer, 'Send offer');
    await pressButton(seller, 'Counter');
    await fillField(seller, 'Your offer', '$36');
    await pressButton(seller, 'Send offer');
    await pressButton(buyer, 'Accept $36');
    await expect(findMessage(seller, 'Noor Haddad accepted the $36 offer')).toBeVisible();
  });

  await test.step('a meet-up is agreed after a second suggestion', async () => {
    const today = getCalendarDate(stack.clock.now(), 'America/Toronto');
    await pressButton(buyer, 'Meet up');
    await pickDateTime(buyer, 'Day', addCalendarDays(today, 3));
    await pressButton(buyer, 'Suggest meet-up');
    await pressButton(seller, 'Suggest another');
    await pickDateTime(seller, 'Time', '17:15');
    await fillField(seller, 'Spot', 'Music building lobby');
    await pressButton(seller, 'Suggest meet-up');
    await pressButton(buyer, 'Accept meet-up');
    await expect(findMessage(seller, 'Agreed')).toBeVisible();
  });

  await test.step('the buyer pays the agreed price, and both see the meet-up on the order', async () => {
    await pressButton(buyer, 'Buy for $36');
    await pressButton(buyer, 'Pay $37.80');
    await expect(findButton(seller, /Reserved/)).toBeVisible();
    await seller.getByRole('button', { name: 'View order' }).press('Enter');
    for (const page of [buyer, seller]) {
      await expect(findText(page, 'Pickup at Music building lobby')).toBeVisible();
      await expect(findText(page, /, 5:15 pm$/)).toBeVisible();
    }
  });
});
