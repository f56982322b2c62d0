import { publishListing } from '../../support/listings';
import { findText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';

test('notifications tour', async ({ stack, openApp }) => {
  const page = await openApp(await stack.signInMember('buyer'));
  await openTab(page, 'Inbox');

  await publishListing(await stack.signInMember('jun'), { title: 'Mini fridge with freezer' });
  await stack.advanceClock(0);
  await expect(findText(page, 'A listing matches your request')).toBeVisible();
  await inspectScreen(page, 'notification-banner');

  await pressButton(page, /^Activity/);
  await expect(findText(page, 'Mini fridge with freezer')).toBeVisible();
  await inspectScreen(page, 'activity');

  await pressButton(page, 'Notification settings');
  await page.getByRole('switch', { name: 'Email: Messages' }).uncheck();
  await inspectScreen(page, 'notification-settings');
});
