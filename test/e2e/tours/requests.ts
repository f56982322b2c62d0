import { publishListing } from '../../support/listings';
import { saveRequest } from '../../support/requests';
import { chooseOption, fillField, findText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';

const LONGEST_TITLE =
  'Upright piano in good tune, with a bench, that two people can carry up ten steps';

test('requests tour', async ({ stack, openApp }) => {
  const theo = await stack.signInMember('theo');
  await publishListing(theo, { title: 'Mini fridge with freezer' });
  await saveRequest(theo, {
    title: LONGEST_TITLE,
    maxBudgetCents: 1_000_000,
  });
  const page = await openApp(await stack.signInMember('buyer'));

  await openTab(page, 'Requests');
  await expect(findText(page, 'Up to $10,000')).toBeVisible();
  await inspectScreen(page, 'requests');

  await findText(page, 'Stethoscope').click();
  await expect(page.getByRole('heading', { name: 'Stethoscope' })).toBeVisible();
  await inspectScreen(page, 'request-detail');
  await pressButton(page, 'Back');

  await chooseOption(page, 'My requests');
  await pressButton(page, /^Mini fridge/);
  await expect(findText(page, 'Listings that match')).toBeVisible();
  await inspectScreen(page, 'request-detail-own');
  await pressButton(page, 'Back');

  await page.getByRole('searchbox').fill('harpsichord');
  await expect(findText(page, 'No requests match')).toBeVisible();
  await inspectScreen(page, 'requests-empty');

  await pressButton(page, 'Post a request');
  await fillField(page, 'Maximum budget (optional)', '1,2,3');
  await pressButton(page, 'Post request');
  await expect(findText(page, "Say what you're looking for.")).toBeVisible();
  await inspectScreen(page, 'request-form-errors');
});
