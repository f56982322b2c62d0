import { publishHousing } from '../../support/housing';
import {
  chooseOption,
  fillField,
  findButton,
  findText,
  goBack,
  openFromMe,
  openTab,
  pressButton,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { inspectScreen, inspectState } from '../support/inspectScreen';
import { uploadIconPhoto } from '../support/photos';

test('housing tour', async ({ stack, openApp }) => {
  const member = await stack.signInMember('seller');
  await publishHousing(member, {
    kind: 'lease_takeover',
    address: 'Unit 1204B, 244 1/2 Sir John A. Macdonald Blvd',
    rentCents: 1_000_000,
    bedrooms: 12,
    endDate: '2027-09-30',
    photoIds: await uploadIconPhoto(member, 'houses'),
  });
  const page = await openApp(member);

  await openTab(page, 'Housing');
  await expect(findButton(page, 'Pin, $990 a month')).toBeVisible();
  await inspectScreen(page, 'housing-map');

  await pressButton(page, /in this area/);
  await expect(findButton(page, /in this area/)).toHaveAttribute('aria-expanded', 'true');
  await inspectScreen(page, 'housing-list');
  await pressButton(page, /in this area/);

  await pressButton(page, 'Pin, $990 a month');
  await expect(findButton(page, 'View details')).toBeVisible();
  await inspectScreen(page, 'housing-preview');

  await pressButton(page, 'View details');
  await expect(findButton(page, 'Message')).toBeVisible();
  await inspectScreen(page, 'housing-detail');
  await inspectState(page, 'housing-detail-map', 'The pin is approximate.');
  await goBack(page);

  await pressButton(page, 'Filters');
  await fillField(page, 'Highest rent', '100');
  await inspectScreen(page, 'housing-filters');
  await pressButton(page, 'Show places');
  await inspectState(page, 'housing-empty', 'Nothing matches');
  await pressButton(page, 'Clear filters');

  await expect(findButton(page, 'Pin, $990 a month')).toBeVisible();
  await expect(findText(page, '165 King St W')).toBeVisible();
  await page.context().setOffline(true);
  await expect(findText(page, 'Reconnect to list every place here')).toBeVisible();
  await inspectState(page, 'housing-offline', '165 King St W');
  await page.context().setOffline(false);

  await pressButton(page, 'Post');
  await fillField(page, 'Address', '165 King St');
  await expect(findButton(page, '165 King St E')).toBeVisible();
  await inspectScreen(page, 'housing-form-suggestions');
  await pressButton(page, '165 King St E');
  await inspectScreen(page, 'housing-form-pin');
  await pressButton(page, 'Publish');
  await inspectState(page, 'housing-form-errors', 'Add at least 1 photo.');
  await goBack(page);
  await pressButton(page, 'Discard');

  await openFromMe(page, 'My listings');
  await chooseOption(page, 'Housing');
  await inspectState(page, 'housing-own', '$10,000');
});
