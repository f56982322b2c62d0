import { publishListing } from '../../support/listings';
import { dismissBanner, openTab, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { inspectScreen, inspectState } from '../support/inspectScreen';
import { expectTransientText } from '../support/transientText';

test('notifications tour', async ({ stack, openApp }) => {
  const page = await openApp(await stack.signInMember('noor'));
  await openTab(page, 'Inbox');

  await expectTransientText(page, 'A listing matches your request', async () => {
    await publishListing(await stack.signInMember('jun'), { title: 'Dual-head stethoscope' });
    await stack.runSweeps();
  });
  await inspectScreen(page, 'notification-banner');

  await dismissBanner(page);
  await pressButton(page, /^Activity/);
  await inspectState(page, 'activity', 'Dual-head stethoscope');

  await pressButton(page, 'Notification settings');
  await page.getByRole('switch', { name: 'Email: Messages' }).uncheck();
  await inspectScreen(page, 'notification-settings');
});
