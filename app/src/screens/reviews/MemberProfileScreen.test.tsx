import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildAccount, buildMember } from '../../../../test/app/builders';
import { pressButton, pressElement, selectSheetAction } from '../../../../test/app/interactions';
import { renderScreen } from '../../../../test/app/renderScreen';
import { reviewsApi } from '../../services/api/reviewsApi';
import { safetyApi } from '../../services/api/safetyApi';
import { searchApi } from '../../services/api/searchApi';
import { createConnectionError } from '../../services/requestError';
import { MemberProfileScreen } from './MemberProfileScreen';

const EMPTY_PAGE = { items: [], nextCursor: null };
const PROFILE = buildMember({
  programme: 'Engineering',
  createdAt: '2026-09-01T12:00:00.000Z',
  partnerCount: 2,
  ratingBreakdown: [
    { stars: 5, reviewCount: 1 },
    { stars: 4, reviewCount: 1 },
  ],
});

jest.spyOn(reviewsApi, 'getMemberProfile').mockResolvedValue(PROFILE);
jest.spyOn(reviewsApi, 'listMemberReviews').mockResolvedValue(EMPTY_PAGE);
jest.spyOn(searchApi, 'listMemberListings').mockResolvedValue(EMPTY_PAGE);
const createReport = jest.spyOn(safetyApi, 'createReport').mockResolvedValue(undefined);
const blockMember = jest.spyOn(safetyApi, 'blockMember').mockResolvedValue(undefined);

afterEach(() => act(async () => onlineManager.setOnline(true)));

async function selectMenuAction(name) {
  await renderScreen(MemberProfileScreen, { params: { memberId: PROFILE.id } });
  await pressButton('Report or block');
  await selectSheetAction(name);
}

it("offers no Report or Block on the member's own profile", async () => {
  const account = buildAccount({ id: PROFILE.id });
  await renderScreen(MemberProfileScreen, { params: { memberId: PROFILE.id }, account });
  await screen.findByText('2 people');
  expect(screen.queryByRole('button', { name: 'Report or block' })).toBeNull();
});

it('does not block when the confirmation is cancelled', async () => {
  await selectMenuAction('Block Marcus Osei');
  await pressButton('Cancel');
  expect(blockMember).not.toHaveBeenCalled();
});

it('asks for a reason before it sends a report', async () => {
  await selectMenuAction('Report member');
  await pressButton('Send report');
  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

it('keeps the note when a report fails to send', async () => {
  createReport.mockRejectedValueOnce(createConnectionError());
  await selectMenuAction('Report member');
  await pressElement(screen.getByRole('radio', { name: 'Scam' }));
  fireEvent.changeText(screen.getByLabelText('What happened?'), 'Asked for gift cards');
  await pressButton('Send report');
  await screen.findByText(/couldn't reach Quadside/);
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('Asked for gift cards');
});

it('disables sending a report while offline', async () => {
  await selectMenuAction('Report member');
  await act(async () => onlineManager.setOnline(false));
  expect(screen.getByRole('button', { name: 'Reconnect to send' })).toBeDisabled();
});
