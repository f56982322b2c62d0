import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { pressButton, pressElement, pressText } from '../../../../test/app/interactions';
import { renderScreen } from '../../../../test/app/renderScreen';
import { buildFeedPage, buildListingCard } from '../../../../test/app/searchBuilders';
import { notificationsApi } from '../../services/api/notificationsApi';
import { searchApi } from '../../services/api/searchApi';
import { RequestError } from '../../services/requestError';
import { readSearchHistory, writeSearchHistory } from '../../services/searchHistory';
import { MarketplaceScreen, RentalsScreen } from './FeedScreen';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 44.24, longitude: -76.4962 } }),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const CARD = buildListingCard();

const searchListings = jest.spyOn(searchApi, 'searchListings');
jest.spyOn(searchApi, 'listFavouriteIds').mockResolvedValue([]);
jest.spyOn(searchApi, 'listSavedSearches').mockResolvedValue([]);
jest.spyOn(notificationsApi, 'countUnread').mockResolvedValue({ unreadCount: 0 });

beforeEach(() => searchListings.mockResolvedValue(buildFeedPage([CARD])));

const getLastQuery = () => searchListings.mock.lastCall[0].query;
const enterSearchText = (text) => userEvent.paste(screen.getByRole('searchbox'), text);

it('Acceptance check 2: Empty feed', async () => {
  searchListings.mockResolvedValue(buildFeedPage([]));
  const { navigationActions } = await renderScreen(MarketplaceScreen);
  expect(await screen.findByText('Nothing here yet — be the first to list')).toBeOnTheScreen();
  const [, emptyStateButton] = screen.getAllByRole('button', { name: 'Post' });
  await pressElement(emptyStateButton);
  expect(navigationActions).toMatchObject([{ name: 'ListingForm', params: { type: 'sale' } }]);
});

it('passes the card to the listing that it opens', async () => {
  const { navigationActions } = await renderScreen(MarketplaceScreen);
  await pressButton('Oak desk, $40, $42 with fee, Good, Trusted member');
  expect(navigationActions).toMatchObject([
    { name: 'ListingDetail', params: { listingId: CARD.id, card: CARD } },
  ]);
});

it('shows the daily rate of a rental', async () => {
  searchListings.mockResolvedValue(buildFeedPage([buildListingCard({ type: 'rental' })]));
  await renderScreen(RentalsScreen);
  expect(await screen.findByText('$40/day')).toBeOnTheScreen();
});

it('saves the corrected text of a search with a typo', async () => {
  const saveSearch = jest.spyOn(searchApi, 'saveSearch').mockResolvedValue({ id: 'search-1' });
  await renderScreen(MarketplaceScreen);
  searchListings.mockResolvedValue(buildFeedPage([CARD], { correctedText: 'desk' }));
  await enterSearchText('dsek');
  await screen.findByText('Showing results for desk');
  await pressButton('Save search');
  await screen.findByText('Search saved');
  expect(saveSearch).toHaveBeenCalledWith({
    body: { criteria: { type: 'sale', text: 'desk' }, hasAlert: true },
  });
});

it('does not present the cached feed as the results of an offline search', async () => {
  await renderScreen(MarketplaceScreen);
  await screen.findByText('Oak desk');
  await act(async () => onlineManager.setOnline(false));
  await enterSearchText('lamp');
  await screen.findByText("You're offline");
  expect(screen.queryByText('Oak desk')).toBeNull();
});

it('restores the heart when adding a favourite fails', async () => {
  const error = new RequestError(404, { code: 'not_found', message: 'It is gone.' });
  jest.spyOn(searchApi, 'addFavourite').mockRejectedValue(error);
  await renderScreen(MarketplaceScreen);
  await pressButton('Add to favourites');
  await screen.findByText('It is gone.');
  expect(screen.getByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
});

describe('filters', () => {
  async function submitPriceRange(minPrice, maxPrice) {
    await renderScreen(MarketplaceScreen);
    await pressButton('Filters');
    await userEvent.paste(screen.getByLabelText('Min price'), minPrice);
    await userEvent.paste(screen.getByLabelText('Max price'), maxPrice);
    await pressButton('Show results');
  }

  it('sends typed prices as cents', async () => {
    await submitPriceRange('12,50', '$1,200');
    await waitFor(() =>
      expect(getLastQuery()).toMatchObject({ minPriceCents: 1250, maxPriceCents: 120000 }),
    );
  });

  it('explains a maximum below the minimum', async () => {
    await submitPriceRange('50', '20');
    expect(await screen.findByText("The maximum can't be below the minimum.")).toBeOnTheScreen();
  });

  it('removes a filter by its chip', async () => {
    await submitPriceRange('', '20');
    await pressButton('Remove Up to $20');
    expect(screen.getByRole('button', { name: 'Filters' })).toBeOnTheScreen();
  });
});

describe('search history', () => {
  async function openHistory() {
    await writeSearchHistory('sale', [{ type: 'sale', text: 'lamp', maxPriceCents: 2000 }]);
    await renderScreen(MarketplaceScreen);
    fireEvent(screen.getByRole('searchbox'), 'focus');
  }

  it('stores a search when the field loses focus', async () => {
    await renderScreen(MarketplaceScreen);
    await enterSearchText('lamp');
    expect(await readSearchHistory('sale')).toEqual([{ type: 'sale', text: 'lamp' }]);
  });

  it('repeats a search with its filters', async () => {
    await openHistory();
    await pressText('lamp');
    await waitFor(() =>
      expect(getLastQuery()).toMatchObject({ text: 'lamp', maxPriceCents: 2000 }),
    );
  });

  it('is cleared after a confirmation', async () => {
    await openHistory();
    await pressButton('Clear recent searches');
    await pressButton('Clear history');
    expect(await readSearchHistory('sale')).toEqual([]);
  });
});

describe('distance bands', () => {
  async function answerLocationPrompt(status) {
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ status });
    await renderScreen(MarketplaceScreen);
    await pressButton('Turn on distances');
    await waitFor(() => expect(screen.queryByText('Turn on')).toBeNull());
  }

  it('appear when location is granted', async () => {
    await answerLocationPrompt('granted');
    expect(await screen.findByText('1–2 km')).toBeOnTheScreen();
  });

  it('stay hidden when location is denied', async () => {
    await answerLocationPrompt('denied');
    expect(screen.queryByText(/km$/)).toBeNull();
  });
});
