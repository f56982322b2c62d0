import {
  chooseOption,
  fillField,
  findButton,
  findText,
  goBack,
  openFromMe,
  openTab,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { waitForStoredText } from './support/network';
import { addPhotos } from './support/photos';

test('a posted place appears on another live map, gets a message, and is taken', async ({
  stack,
  openApp,
}) => {
  const poster = await openApp(await stack.signInMember('buyer'));
  const viewer = await openApp(await stack.signInMember('jun'), { reducedMotion: 'no-preference' });
  const pin = findButton(viewer, 'Pin, $845 a month');

  await test.step('the viewer filters the map', async () => {
    await openTab(viewer, 'Housing');
    await expect(findButton(viewer, 'Pin, $725 a month')).toBeVisible();
    await pressButton(viewer, 'Filters');
    await viewer.getByRole('checkbox', { name: 'Lease takeover' }).click();
    await pressButton(viewer, 'Show places');
    await viewer.getByRole('checkbox', { name: 'Summer' }).first().click();
    await expect(findButton(viewer, 'Pin, $725 a month')).toBeHidden();
  });

  await test.step('the poster corrects the address and moves the pin', async () => {
    await openTab(poster, 'Housing');
    await pressButton(poster, 'Post');
    await fillField(poster, 'Address', '2-160 Stuert St');
    await pressButton(poster, '160 Stuart St, Unit 2');
    await poster
      .getByRole('group', { name: 'Map. Tap to move the pin' })
      .click({ position: { x: 190, y: 90 } });
    await chooseOption(poster, 'Lease takeover');
    await fillField(poster, 'Monthly rent', '845');
    await chooseOption(poster, 'Summer');
    await addPhotos(poster, ['house']);
    await fillField(poster, 'Description', 'Second floor, with a lake view.');
  });

  await test.step('the form survives a restart, and is published', async () => {
    await waitForStoredText(poster, 'lake view');
    await poster.reload();
    await openTab(poster, 'Housing');
    await pressButton(poster, 'Post');
    await expect(findButton(poster, 'Edit photo 1')).toBeVisible();
    await pressButton(poster, 'Publish');
    await expect(findText(poster, 'This is your post')).toBeVisible();
  });

  await test.step('Acceptance check 8: Housing is contact-only', async () => {
    await pin.click();
    await pressButton(viewer, 'View details');
    await expect(findText(viewer, 'Second floor, with a lake view.')).toBeVisible();
    const listButtonLabels = () =>
      viewer
        .getByRole('button')
        .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
    await expect.poll(listButtonLabels).toEqual(['Back', 'Open photo 1 of 1', 'Message']);
  });

  await test.step('the viewer messages the poster', async () => {
    await goBack(poster);
    await openTab(poster, 'Inbox');
    await pressButton(viewer, 'Message');
    await fillField(viewer, 'Message', 'Could I see it on Friday?');
    await pressButton(viewer, 'Send');
    await expect(findText(poster, 'Could I see it on Friday?')).toBeVisible();
    await goBack(viewer, 2);
  });

  await test.step('an edit changes the pin', async () => {
    await openFromMe(poster, 'My listings');
    await chooseOption(poster, 'Housing');
    await pressButton(poster, 'Edit 160 Stuart St, Unit 2');
    await fillField(poster, 'Monthly rent', '815');
    await pressButton(poster, 'Save changes');
    await expect(findButton(viewer, 'Pin, $815 a month')).toBeVisible();
  });

  await test.step('the taken place leaves the map', async () => {
    await pressButton(poster, 'Mark taken');
    await expect(findButton(viewer, 'Pin, $815 a month')).toBeHidden();
  });
});
