import { PHOTO_LIMIT_MESSAGE } from '@quadside/core/media';
import { onlineManager } from '@tanstack/react-query';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { buildAccount, buildPhoto } from '../../../../test/app/builders';
import { pressElement, pressText, selectSheetAction } from '../../../../test/app/interactions';
import { renderScreen } from '../../../../test/app/renderScreen';
import { listingFormSchema, toFormValues } from '../../components/listings/form/listingForm';
import { listingsApi } from '../../services/api/listingsApi';
import { getStorageEntry } from '../../services/deviceStorage';
import { uploadPhoto } from '../../services/photoUpload';
import { createConnectionError, RequestError } from '../../services/requestError';
import { recordServerTime } from '../../services/serverClock';
import { ListingFormScreen } from './ListingFormScreen';

jest.mock('expo-image-picker');
jest.mock('../../services/photoUpload');

const ACCOUNT = buildAccount();
const LISTING = {
  id: '0b8f6c1e-6a55-4c53-9d4e-3f1f5a1c2b7d',
  type: 'sale',
  status: 'active',
  title: 'Desk lamp',
  category: 'furniture',
  condition: 'good',
  unitPriceCents: 1500,
  photos: [buildPhoto()],
  meetSpot: ACCOUNT.campus.meetSpots[0],
};

const saveListing = jest.spyOn(listingsApi, 'saveListing');

beforeEach(() => {
  saveListing.mockResolvedValue(LISTING);
  uploadPhoto.mockImplementation(async () => buildPhoto());
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
});

const typeText = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

async function renderForm(options = {}) {
  const result = await renderScreen(ListingFormScreen, {
    params: { type: 'sale' },
    account: ACCOUNT,
    ...options,
  });
  await screen.findByLabelText('Title');
  return result;
}

function storeCompleteForm() {
  return getStorageEntry('listingForm', ACCOUNT.id, 'sale').write({
    listingId: LISTING.id,
    values: toFormValues(LISTING),
  });
}

/** Renders a complete form, open at its last step. */
async function renderLastStep(options = {}) {
  await storeCompleteForm();
  const result = await renderForm(options);
  await pressText('Meet-up');
  await screen.findByText('Where will you meet?');
  return result;
}

async function pickPhotos(photoCount) {
  const assets = Array.from({ length: photoCount }, (_value, index) => ({
    uri: `file:///${index}.jpg`,
  }));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });
  await pressElement(screen.getByLabelText('Add photos'));
  await selectSheetAction('Choose from library');
}

describe('typed prices', () => {
  const parsePrice = (price) => listingFormSchema.safeParse({ ...toFormValues(LISTING), price });

  it.each([
    ['8.20', 820],
    ['19.99', 1999],
    ['$40', 4000],
    ['12,50', 1250],
    ['1,200', 120000],
    ['1 200,50', 120050],
  ])('parses %s to %d cents', (price, expectedCents) => {
    expect(parsePrice(price).data.unitPriceCents).toBe(expectedCents);
  });

  it.each([
    ['1,2,3', 'commas'],
    ['-5', 'negative'],
    ['10000.01', '$10,000'],
    ['1e3', 'digits only'],
    ['', 'Enter an amount'],
  ])('refuses %j at the price field', (price, expectedText) => {
    expect(parsePrice(price).error.issues[0]).toMatchObject({
      path: ['price'],
      message: expect.stringContaining(expectedText),
    });
  });
});

describe('photos', () => {
  it('Acceptance check 3: Photo limit', async () => {
    await renderForm();
    await pickPhotos(9);
    await screen.findByLabelText('Edit photo 8');
    expect(screen.getByText(PHOTO_LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(uploadPhoto).toHaveBeenCalledTimes(8);
  });

  it('explains a denied permission and links to the settings', async () => {
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
    const { services } = await renderForm();
    await pickPhotos(1);
    expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
    await pressText('Open Settings');
    expect(services.openSettings).toHaveBeenCalled();
  });

  it('retries a failed upload once, then shows the error and keeps the form', async () => {
    uploadPhoto.mockRejectedValue(createConnectionError());
    await renderForm();
    await typeText('Title', 'Desk lamp');
    await pickPhotos(1);
    expect(await screen.findByText(/couldn't reach Quadside/)).toBeOnTheScreen();
    expect(uploadPhoto).toHaveBeenCalledTimes(2);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Desk lamp');
  });
});

describe('steps', () => {
  it('stays on an incomplete step and shows each error at its field', async () => {
    await renderForm();
    await pressText('Next');
    const alerts = await screen.findAllByRole('alert');
    expect(alerts.map((alert) => alert.props.children)).toEqual([
      'Add at least 1 photo.',
      'Enter a title.',
      'Choose a category.',
    ]);
  });

  it('clears an error when its field is corrected', async () => {
    await renderForm();
    await pressText('Next');
    await screen.findByText('Choose a category.');
    await pressText('Furniture');
    await waitFor(() => expect(screen.queryByText('Choose a category.')).toBeNull());
  });

  it('restores an unfinished form after a restart', async () => {
    await renderForm();
    await typeText('Title', 'Mini fridge');
    await screen.unmountAsync();
    await renderForm();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Mini fridge');
  });

  it("does not restore another member's form", async () => {
    await storeCompleteForm();
    await renderForm({ account: buildAccount() });
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  it('clears a restored form on "Start over"', async () => {
    await storeCompleteForm();
    await renderForm();
    await pressText('Start over');
    await pressText('Clear the form');
    await waitFor(() => expect(screen.getByLabelText('Title')).toHaveDisplayValue(''));
  });
});

describe('blocking dates of a published rental', () => {
  beforeEach(async () => {
    recordServerTime(Date.parse('2027-03-02T15:00:00Z'));
    const blockedDates = ['2027-03-20'];
    const bookedRanges = [{ startDate: '2027-03-05', endDate: '2027-03-07' }];
    jest.spyOn(listingsApi, 'getOwnListing').mockResolvedValue({
      ...LISTING,
      type: 'rental',
      publishedAt: '2027-02-20T15:00:00.000Z',
      blockedDates,
    });
    jest.spyOn(listingsApi, 'getAvailability').mockResolvedValue({ blockedDates, bookedRanges });
    await renderScreen(ListingFormScreen, { params: { listingId: LISTING.id, step: 'dates' } });
    await screen.findByLabelText('Friday 5 March 2027, booked');
  });

  it('disables a booked date', () => {
    expect(screen.getByLabelText('Sunday 7 March 2027, booked')).toBeDisabled();
  });

  it('saves the toggled dates', async () => {
    await pressText('20');
    await pressText('12');
    await pressText('Save changes');
    await screen.findByText('Changes saved');
    expect(saveListing.mock.lastCall[0].body.blockedDates).toEqual(['2027-03-12']);
  });
});

describe('saving', () => {
  it('saves an incomplete form as a draft', async () => {
    await renderForm();
    await typeText('Title', 'Mini fridge');
    await pressText('Save draft');
    await waitFor(() => expect(saveListing).toHaveBeenCalled());
    expect(saveListing.mock.lastCall[0].body).toMatchObject({
      isDraft: true,
      title: 'Mini fridge',
      unitPriceCents: null,
    });
  });

  it('publishes a point picked on the map under its typed name', async () => {
    await renderLastStep();
    const point = { lat: 44.231, lng: -76.486 };
    await pressElement(screen.getByLabelText('Map. Tap to move the pin'), point);
    await typeText('Name of the spot', 'Market Square');
    await pressText('Publish');
    await screen.findByText('Your listing is live');
    expect(saveListing.mock.lastCall[0].body.meetSpot).toEqual({
      ...point,
      label: 'Market Square',
    });
  });

  it('repeats the same request after a connection error', async () => {
    saveListing.mockRejectedValueOnce(createConnectionError());
    await renderLastStep();
    await pressText('Publish');
    await screen.findByText(/couldn't reach Quadside/);
    await pressText('Publish');
    await screen.findByText('Your listing is live');
    expect(saveListing.mock.calls[1]).toEqual(saveListing.mock.calls[0]);
  });

  it('opens the step of a field that the server refused', async () => {
    const message = 'One of the photos has expired.';
    saveListing.mockRejectedValueOnce(
      new RequestError(400, { code: 'invalid_input', message, fields: { photoIds: message } }),
    );
    await renderLastStep();
    await pressText('Publish');
    await screen.findByText('Step 1 of 3');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('opens payout setup before publishing a priced listing', async () => {
    const { navigationActions } = await renderLastStep({
      account: { ...ACCOUNT, payoutsEnabled: false },
    });
    await pressText('Set up payouts');
    await waitFor(() => expect(navigationActions).toMatchObject([{ name: 'PayoutSetup' }]));
    expect(saveListing).not.toHaveBeenCalled();
  });

  it('disables publishing offline and says why', async () => {
    onlineManager.setOnline(false);
    await renderLastStep();
    expect(screen.getByLabelText('Publish')).toBeDisabled();
    expect(screen.getByText('Offline · Reconnect to post')).toBeOnTheScreen();
  });

  it('opens an empty form after the last one was published', async () => {
    await renderLastStep();
    await pressText('Publish');
    await screen.findByText('Your listing is live');
    await screen.unmountAsync();
    await renderForm();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  it('keeps only the meet-up spot for "Post another"', async () => {
    await renderLastStep();
    await pressText('Publish');
    await pressText('Post another');
    await pressText('Save draft');
    await waitFor(() => expect(saveListing).toHaveBeenCalledTimes(2));
    const { params, body } = saveListing.mock.lastCall[0];
    expect(params.id).not.toBe(LISTING.id);
    expect(body).toMatchObject({ title: '', photoIds: [], meetSpot: LISTING.meetSpot });
  });
});
