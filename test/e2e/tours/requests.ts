import { publishListing } from '../../support/listings';
import { saveRequest } from '../../support/requests';
import {
  chooseOption,
  fillField,
  findText,
  goBack,
  openTab,
  pressButton,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { inspectScreen, inspectState } from '../support/inspectScreen';
import { uploadIconPhoto } from '../support/photos';

const LONGEST_TITLE =
  'Upright piano in good tune, with a bench, that two people can carry up ten steps';

test('requests tour', async ({ stack, openApp }) => {
  const theo = await stack.signInMember('theo');
  await publishListing(theo, {
    title: 'Mini fridge with freezer',
    photoIds: await uploadIconPhoto(theo, 'ice'),
  });
  await saveRequest(theo, {
    title: LONGEST_TITLE,
    maxBudgetCents: 1_000_000,
  });
  await stack.runSweeps();
  const page = await openApp(await stack.signInMember('buyer'));

  await openTab(page, 'Requests');
  await inspectState(page, 'requests', 'Up to $10,000');

  await findText(page, 'Stethoscope').click();
  await expect(page.getByRole('heading', { name: 'Stethoscope' })).toBeVisible();
  await inspectScreen(page, 'request-detail');
  await goBack(page);

  await chooseOption(page, 'My requests');
  await pressButton(page, /^Mini fridge/);
  await inspectState(page, 'request-detail-own', 'Listings that match');
  await goBack(page);

  await page.getByRole('searchbox').fill('harpsichord');
  await inspectState(page, 'requests-empty', 'No requests match');

  await pressButton(page, 'Post a request');
  await fillField(page, 'Maximum budget (optional)', '1,2,3');
  await pressButton(page, 'Post request');
  await inspectState(page, 'request-form-errors', "Say what you're looking for.");
});
