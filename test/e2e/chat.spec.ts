import { addCalendarDays } from '@quadside/core/common';
import { notificationEndpoints } from '@quadside/core/notifications';
import { sendMessage } from '../support/chat';
import { publishListing } from '../support/listings';
import {
  dismissBanner,
  fillField,
  findButton,
  findText,
  pickDateTime,
  pressButton,
} from './support/actions';
import { findMessage, openInboxThread, typeMessage } from './support/chat';
import { START_DATE } from './support/dates';
import { expect, test } from './support/fixtures';
import { openListing } from './support/listingForm';
import { waitForStoredText } from './support/network';
import { chooseLibraryPhotos } from './support/photos';

const TITLE = 'Brass reading lamp';

test('chat: from the first question to a meet-up on the order', async ({ stack, openApp }) => {
  const sellerAccount = await stack.signInMember('theo');
  const buyerAccount = await stack.signInMember('noor');
  await publishListing(sellerAccount, { title: TITLE, category: 'furniture' });
  const [buyer, seller] = await Promise.all([openApp(buyerAccount), openApp(sellerAccount)]);

  await test.step('a question raises the badge, and is marked as read when opened', async () => {
    await openListing(buyer, TITLE);
    await pressButton(buyer, 'Message');
    await pressButton(buyer, 'Is this still available?');
    await expect(findMessage(buyer, /· Sent$/)).toBeVisible();
    const activity = await sellerAccount.call(notificationEndpoints.countUnread);
    const name = `Inbox, ${activity.unreadCount + 1} unread`;
    await expect(seller.getByRole('tab', { name })).toBeVisible();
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

  await test.step('a message queues offline, then sends while the thread catches up', async () => {
    await buyer.context().setOffline(true);
    await expect(findText(buyer, 'Waiting for connection')).toBeVisible();
    await typeMessage(buyer, 'Looks good');
    await expect(findMessage(buyer, 'Queued')).toBeVisible();
    await typeMessage(seller, 'The bulb is included');
    await expect(findMessage(seller, /· Sent$/)).toBeVisible();

    await buyer.context().setOffline(false);
    await expect(findMessage(seller, 'Looks good')).toBeVisible();
    await expect(findMessage(buyer, 'The bulb is included')).toBeVisible();
    await expect(findMessage(buyer, /^(Queued|Sending)$/)).toHaveCount(0);
  });

  await test.step('the queue survives a lost acknowledgement and a restart', async () => {
    await buyer.context().setOffline(true);
    await expect(findText(buyer, 'Waiting for connection')).toBeVisible();
    for (const text of ['ok', 'ok', '5pm']) await typeMessage(buyer, text);
    await expect(findMessage(buyer, 'Queued')).toHaveCount(3);
    await waitForStoredText(buyer, '5pm');
    const [{ threadId, localId }] = await buyer.evaluate(
      (key) => JSON.parse(localStorage.getItem(key)).entries,
      `chatOutbox:${buyerAccount.id}`,
    );
    await buyer.goto('about:blank');

    // The server stores the first entry without acknowledging it to the app.
    await sendMessage(buyerAccount, threadId, 'ok', localId);
    for (const text of ['Great', 'When?']) await sendMessage(sellerAccount, threadId, text);
    await buyer.context().setOffline(false);
    await buyer.goto(process.env.PREVIEW_URL);
    await openInboxThread(buyer, `Theo Lindqvist, ${TITLE}`);
    // The list is inverted, so the newest message comes first in the document.
    const expectedTexts = ['5pm', 'ok', 'When?', 'Great', 'ok'];
    for (const page of [buyer, seller])
      await expect(findMessage(page, /^(ok|5pm|Great|When\?|Queued|Sending)$/)).toHaveText(
        expectedTexts,
      );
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
    await pressButton(buyer, 'Meet up');
    await pickDateTime(buyer, 'Day', addCalendarDays(START_DATE, 3));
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
    await dismissBanner(seller);
    await pressButton(seller, 'View order');
    for (const page of [buyer, seller]) {
      await expect(findText(page, 'Pickup at Music building lobby')).toBeVisible();
      await expect(findText(page, /, 5:15\spm$/)).toBeVisible();
    }
  });
});
