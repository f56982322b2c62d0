import { publishHousing } from '../../support/housing';
import {
  chooseOption,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';

test('housing tour', async ({ stack, openApp }) => {
  const member = await stack.signInMember('seller');
  await publishHousing(member, {
    kind: 'lease_takeover',
    address: 'Unit 1204B, 244 1/2 Sir John A. Macdonald Blvd',
    rentCents: 1_000_000,
    bedrooms: 12,
    endDate: '2098-09-30',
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
  await findText(page, 'The pin is approximate.').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'housing-detail-map');
  await pressButton(page, 'Back');

  await pressButton(page, 'Filters');
  await fillField(page, 'Highest rent', '100');
  await inspectScreen(page, 'housing-filters');
  await pressButton(page, 'Show places');
  await expect(findText(page, 'Nothing matches')).toBeVisible();
  await inspectScreen(page, 'housing-empty');
  await pressButton(page, 'Clear filters');

  await expect(findButton(page, 'Pin, $990 a month')).toBeVisible();
  await expect(findText(page, '165 King St W')).toBeVisible();
  await page.context().setOffline(true);
  await expect(findText(page, 'Reconnect to list every place here')).toBeVisible();
  await expect(findText(page, '165 King St W')).toBeVisible();
  await inspectScreen(page, 'housing-offline');
  await page.context().setOffline(false);

  await pressButton(page, 'Post');
  await fillField(page, 'Address', '165 King St');
  await expect(findButton(page, '165 King St E')).toBeVisible();
  await inspectScreen(page, 'housing-form-suggestions');
  await pressButton(page, '165 King St E');
  await inspectScreen(page, 'housing-form-pin');
  await pressButton(page, 'Publish');
  await findText(page, 'Add at least 1 photo.').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'housing-form-errors');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await openTab(page, 'Me');
  await pressButton(page, 'My listings');
  await chooseOption(page, 'Housing');
  await expect(findText(page, '$10,000')).toBeVisible();
  await inspectScreen(page, 'housing-own');
});
