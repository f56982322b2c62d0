import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { buildAccount, buildMember, buildPhoto } from '../../../../test/app/builders';
import { pressElement } from '../../../../test/app/interactions';
import { renderScreen } from '../../../../test/app/renderScreen';
import { listingsApi } from '../../services/api/listingsApi';
import { searchApi } from '../../services/api/searchApi';
import { RequestError } from '../../services/requestError';
import { recordServerTime } from '../../services/serverClock';
import { ListingDetailScreen } from './ListingDetailScreen';

const SALE = {
  id: 'listing-1',
  type: 'sale',
  status: 'active',
  title: 'Film camera',
  description: 'Works well.',
  category: 'electronics',
  condition: 'good',
  unitPriceCents: 4000,
  depositCents: null,
  photos: [buildPhoto()],
  meetSpot: { label: 'Main library', lat: 44.2284, lng: -76.4962 },
  publishedAt: '2027-02-20T15:00:00.000Z',
  owner: buildMember(),
  isHeldByOther: false,
  isOverdue: false,
  agreedPriceCents: null,
  viewerOrder: null,
};
const RENTAL = {
  ...SALE,
  type: 'rental',
  unitPriceCents: 1000,
  depositCents: 5000,
  minDays: 2,
  maxDays: 5,
};
const CARD = { ...SALE, coverPhoto: SALE.photos[0] };
const BOOKED_RANGE = { startDate: '2027-03-05', endDate: '2027-03-07' };
const AVAILABILITY = { blockedDates: ['2027-03-20'], bookedRanges: [BOOKED_RANGE], bookings: [] };

const getListing = jest.spyOn(listingsApi, 'getListing');
const getAvailability = jest.spyOn(listingsApi, 'getAvailability');
jest.spyOn(searchApi, 'listFavouriteIds').mockResolvedValue([]);

beforeEach(() => {
  recordServerTime(Date.parse('2027-03-02T15:00:00Z'));
  getAvailability.mockResolvedValue(AVAILABILITY);
});

async function renderListing(listing, account = buildAccount()) {
  getListing.mockResolvedValue(listing);
  const result = await renderScreen(ListingDetailScreen, {
    params: { listingId: listing.id },
    account,
  });
  await screen.findByText('About this item');
  return result;
}

const findMarchDay = (day) => screen.findByLabelText(new RegExp(`day ${day} March 2027`));

async function pressMarchDays(...days) {
  for (const day of days) await pressElement(await findMarchDay(day));
}

describe('opened from a card', () => {
  const params = { listingId: CARD.id, card: CARD };

  it('shows the title and price while the listing loads', async () => {
    getListing.mockReturnValue(new Promise(() => {}));
    await renderScreen(ListingDetailScreen, { params });
    expect(await screen.findByText('Film camera')).toBeOnTheScreen();
    expect(screen.getByText('$42 with fee')).toBeOnTheScreen();
  });

  it('drops the card when the listing is not found', async () => {
    getListing.mockRejectedValue(
      new RequestError(404, { code: 'not_found', message: "This listing isn't available." }),
    );
    await renderScreen(ListingDetailScreen, { params });
    await screen.findByText("This listing isn't available.");
    expect(screen.queryByText('Film camera')).toBeNull();
  });
});

describe('a sale', () => {
  it.each([
    ['Sold', { status: 'sold' }, {}],
    ['Reserved', { status: 'reserved' }, {}],
    ['Someone is checking out', { isHeldByOther: true }, {}],
    ['Paying in the app is turned off', {}, { paymentsAvailable: false }],
  ])('shows "%s" and disables Buy', async (expectedTitle, listingChanges, accountChanges) => {
    await renderListing({ ...SALE, ...listingChanges }, buildAccount(accountChanges));
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByLabelText('Buy')).toBeDisabled();
  });

  it('lets a free item be claimed while payments are off', async () => {
    await renderListing({ ...SALE, unitPriceCents: 0 }, buildAccount({ paymentsAvailable: false }));
    expect(screen.getByLabelText('Claim for free')).toBeEnabled();
  });

  it('disables Buy offline', async () => {
    await renderListing(SALE);
    await act(async () => onlineManager.setOnline(false));
    expect(screen.getByLabelText('Buy')).toBeDisabled();
  });

  it('shows the price of an accepted offer, with its fee', async () => {
    await renderListing({ ...SALE, agreedPriceCents: 3000 });
    expect(screen.getByText('$31.50 with fee')).toBeOnTheScreen();
    expect(screen.getByText('Your agreed price, was $40')).toBeOnTheScreen();
  });

  it("opens the viewer's own order", async () => {
    const viewerOrder = { id: 'order-1', status: 'paid' };
    const { navigationActions } = await renderListing({ ...SALE, status: 'reserved', viewerOrder });
    await pressElement(screen.getByLabelText('View order'));
    expect(navigationActions).toMatchObject([{ name: 'Order', params: { orderId: 'order-1' } }]);
  });
});

describe('a rental', () => {
  it('shows the total of the selected dates', async () => {
    await renderListing(RENTAL);
    await pressMarchDays(13, 15);
    expect(screen.getByText('3 days × $10 + $50 deposit + $1.50 fee')).toBeOnTheScreen();
    expect(screen.getByText('$81.50')).toBeOnTheScreen();
  });

  it('disables past, booked and blocked days', async () => {
    await renderListing(RENTAL);
    for (const day of [1, 5, 7, 20]) expect(await findMarchDay(day)).toBeDisabled();
  });

  it('starts a new range instead of spanning a booking', async () => {
    await renderListing(RENTAL);
    await pressMarchDays(4, 8, 9);
    expect(screen.getByText('Mon 8 – Tue 9 March')).toBeOnTheScreen();
  });

  it('refuses a range that is too long', async () => {
    await renderListing(RENTAL);
    await pressMarchDays(10, 16);
    expect(screen.getByText('Book at most 5 days.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Request rental')).toBeDisabled();
  });

  it('takes no bookings while it is overdue', async () => {
    await renderListing({ ...RENTAL, isOverdue: true });
    await findMarchDay(10);
    expect(screen.getByLabelText('Request rental')).toBeDisabled();
  });

  it('lets the owner open a booking from the calendar', async () => {
    const bookings = [{ ...BOOKED_RANGE, orderId: 'order-1', renter: buildMember() }];
    getAvailability.mockResolvedValue({ ...AVAILABILITY, bookings });
    const { navigationActions } = await renderListing(RENTAL, buildAccount(RENTAL.owner));
    await pressMarchDays(6);
    expect(navigationActions).toMatchObject([{ name: 'Order', params: { orderId: 'order-1' } }]);
  });
});
