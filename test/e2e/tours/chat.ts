import { DAY_MS } from '@quadside/core/common';
import { insertBlock } from '../../support/accounts';
import {
  answerMeetup,
  answerOffer,
  makeOffer,
  openThread,
  proposeMeetup,
  sendMessage,
} from '../../support/chat';
import { publishListing } from '../../support/listings';
import { saveRequest } from '../../support/requests';
import {
  dismissBanner,
  fillField,
  findButton,
  findText,
  goBack,
  openTab,
  pressButton,
} from '../support/actions';
import { findMessage, openInboxThread, typeMessage } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { inspectScreen, inspectState } from '../support/inspectScreen';
import { chooseLibraryPhotos, uploadIconPhoto } from '../support/photos';

const LONG_TITLE =
  'Concert grand piano with adjustable bench, humidity control and a moving blanket';

test('chat tour', async ({ stack, openApp }) => {
  const buyer = await stack.signInMember('buyer');
  const seller = await stack.signInMember('theo');
  const listing = await publishListing(seller, {
    title: LONG_TITLE,
    unitPriceCents: 1_000_000,
    photoIds: await uploadIconPhoto(seller, 'musical-keyboard'),
  });
  await saveRequest(seller, { title: 'Lab coat, any size', maxBudgetCents: 2000 });
  const page = await openApp(buyer);

  await openTab(page, 'Inbox');
  await inspectState(page, 'inbox', 'Countered with $105');
  await page.getByRole('searchbox').fill('unicycle');
  await inspectState(page, 'inbox-no-match', 'No chats match');
  await pressButton(page, 'Show all chats');

  await openInboxThread(page, 'Countered with $105');
  await expect(findButton(page, 'Accept $105')).toBeVisible();
  await inspectScreen(page, 'chat-offer');
  await pressButton(page, 'Counter');
  await fillField(page, 'Your offer', '100');
  await inspectScreen(page, 'chat-offer-sheet');
  await pressButton(page, 'Close');
  await goBack(page);

  await openInboxThread(page, 'Marcus Osei, Organic Chemistry');
  await expect(findButton(page, 'Accept meet-up')).toBeVisible();
  await inspectScreen(page, 'chat-meetup');
  await pressButton(page, 'View order');
  await inspectState(page, 'order-meetup', /^Pickup at /);
  await pressButton(page, 'Suggest another');
  await inspectScreen(page, 'meetup-sheet');
  await pressButton(page, 'Close');
  await goBack(page, 2);

  await openTab(page, 'Requests');
  await pressButton(page, 'I have this: Lab coat, any size');
  await inspectState(page, 'chat-empty', 'Say hello to Theo Lindqvist');
  await pressButton(page, 'Attach listing');
  await expect(findButton(page, /^Attach Lab coat/)).toBeVisible();
  await inspectScreen(page, 'chat-attach-listing');
  await pressButton(page, /^Attach Lab coat/);
  await pressButton(page, 'Add to chat');
  await inspectScreen(page, 'chat-add-menu');
  await chooseLibraryPhotos(page, ['lab-coat']);
  await expect(findButton(page, 'Your photo')).toBeVisible();
  await fillField(
    page,
    'Message',
    'It has one small ink mark on the pocket. I can bring it to the library tomorrow.',
  );
  await inspectScreen(page, 'chat-request');
  await goBack(page);

  const { id: threadId } = await openThread(buyer, { listingId: listing.id });
  for (let index = 1; index <= 22; index++) await sendMessage(buyer, threadId, `Question ${index}`);
  const meetup = await proposeMeetup(seller, threadId, {
    startsAt: new Date(stack.clock.now().getTime() + 3 * DAY_MS).toISOString(),
    spot: 'The loading dock behind the music building, beside the freight elevator',
  });
  await answerMeetup(buyer, meetup.id);
  await answerOffer(buyer, (await makeOffer(seller, threadId, 999_950)).id);
  await openInboxThread(page, `Theo Lindqvist, ${LONG_TITLE}`);
  await expect(findButton(page, 'Buy for $9,999.50')).toBeVisible();
  await dismissBanner(page);
  await inspectScreen(page, 'chat-agreed');

  // Each scroll to the end loads and renders more of the history.
  await expect(async () => {
    await page.getByTestId('message-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(findMessage(page, 'Question 1')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await inspectScreen(page, 'chat-history');

  await page.context().setOffline(true);
  await expect(findText(page, 'Waiting for connection')).toBeVisible();
  await typeMessage(page, 'Running ten minutes late, sorry!');
  await expect(findMessage(page, 'Queued')).toBeInViewport();
  await inspectScreen(page, 'chat-offline');

  await insertBlock(stack.context, seller, buyer);
  await page.context().setOffline(false);
  await expect(findText(page, /^Not sent\./)).toBeVisible();
  await expect(findButton(page, 'Send')).toBeHidden();
  await inspectScreen(page, 'chat-unavailable');
});
