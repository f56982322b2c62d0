import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/app/interactions';
import { renderScreen } from '../../../../test/app/renderScreen';
import {
  buildFeedPage,
  buildListingCard,
  buildSavedSearch,
} from '../../../../test/app/searchBuilders';
import { searchApi } from '../../services/api/searchApi';
import { RequestError } from '../../services/requestError';
import { SavedSearchesScreen } from './SavedSearchesScreen';
import { SavedSearchScreen } from './SavedSearchScreen';

const SEARCH = buildSavedSearch();
const params = { id: SEARCH.id };

const listSavedSearches = jest.spyOn(searchApi, 'listSavedSearches');
const searchListings = jest.spyOn(searchApi, 'searchListings');
const markViewed = jest.spyOn(searchApi, 'markSavedSearchViewed').mockResolvedValue(undefined);
jest.spyOn(searchApi, 'listFavouriteIds').mockResolvedValue([]);

beforeEach(() => {
  listSavedSearches.mockResolvedValue([SEARCH]);
});

const renderResults = () =>
  renderScreen(SavedSearchScreen, { params: { savedSearchId: SEARCH.id } });

it('turns an alert off', async () => {
  const setAlert = jest.spyOn(searchApi, 'setSavedSearchAlert').mockResolvedValue(undefined);
  await renderScreen(SavedSearchesScreen);
  fireEvent(await screen.findByLabelText('Alerts for desk'), 'valueChange', false);
  await waitFor(() => expect(setAlert).toHaveBeenCalledWith({ params, body: { hasAlert: false } }));
});

it('deletes a search after a confirmation', async () => {
  jest.spyOn(searchApi, 'deleteSavedSearch').mockImplementation(async () => {
    listSavedSearches.mockResolvedValue([]);
  });
  await renderScreen(SavedSearchesScreen);
  await pressButton('Delete desk');
  await pressButton('Delete');
  expect(await screen.findByText('No saved searches yet')).toBeOnTheScreen();
});

it('resets the count of new matches once the results have loaded', async () => {
  searchListings.mockResolvedValue(buildFeedPage([buildListingCard()]));
  await renderResults();
  await waitFor(() => expect(markViewed).toHaveBeenCalledWith({ params }));
});

it('keeps the count of new matches when the results fail to load', async () => {
  searchListings.mockRejectedValue(
    new RequestError(400, { code: 'failed', message: 'The request failed.' }),
  );
  await renderResults();
  await screen.findByText('The request failed.');
  expect(markViewed).not.toHaveBeenCalled();
});

it('explains a notification that opens a deleted search', async () => {
  listSavedSearches.mockResolvedValue([]);
  await renderResults();
  expect(await screen.findByText('This search is no longer saved')).toBeOnTheScreen();
});
