import { computeSplitFunds } from '@quadside/core/orders';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/app/interactions';
import { buildOrder } from '../../../../test/app/orderBuilders';
import { renderScreen } from '../../../../test/app/renderScreen';
import { moderationApi } from '../../services/api/moderationApi';
import { RequestError } from '../../services/requestError';
import { DisputeCaseScreen } from './DisputeCaseScreen';

const HELD_ORDER = buildOrder({ status: 'disputed' });
const PAID_OUT_ORDER = { ...HELD_ORDER, funds: computeSplitFunds(HELD_ORDER, 0) };

const getDisputedOrder = jest.spyOn(moderationApi, 'getDisputedOrder');
const decideDispute = jest.spyOn(moderationApi, 'decideDispute').mockResolvedValue(undefined);
jest.spyOn(moderationApi, 'listDisputeMessages').mockResolvedValue({ items: [], nextCursor: null });

async function openDecision(name, order = HELD_ORDER) {
  getDisputedOrder.mockResolvedValue(order);
  const rendered = await renderScreen(DisputeCaseScreen, { params: { disputeId: 'dispute-1' } });
  await pressButton(name);
  return rendered;
}

async function confirmSplit(refundText, reason = 'Half each.') {
  fireEvent.changeText(screen.getByLabelText('Refund to Priya Nair'), refundText);
  fireEvent.changeText(screen.getByLabelText('Reason'), reason);
  await pressButton('Confirm split');
}

it('sends a typed refund in cents', async () => {
  await openDecision('Split');
  await confirmSplit('12,50');
  await screen.findByText('Decision saved');
  expect(decideDispute).toHaveBeenLastCalledWith({
    params: { id: 'dispute-1' },
    body: { decision: { type: 'split', refundCents: 1250 }, reason: 'Half each.' },
  });
});

it('refuses a split that refunds more than the price', async () => {
  await openDecision('Split');
  await confirmSplit('40.01');
  expect(await screen.findByText(/can't refund more than/)).toBeOnTheScreen();
});

it('asks for a reason', async () => {
  await openDecision('Split');
  await confirmSplit('20', '');
  expect(await screen.findByText('Give a reason for your decision.')).toBeOnTheScreen();
});

it('warns that a refund after payout leaves a negative balance', async () => {
  await openDecision('Refund', PAID_OUT_ORDER);
  expect(screen.getByText(/balance goes \$40\.00 negative/)).toBeOnTheScreen();
});

it('gives no balance warning while the money is held', async () => {
  await openDecision('Refund');
  expect(screen.queryByText(/negative/)).toBeNull();
});

it('goes back to the queue when another moderator decided first', async () => {
  decideDispute.mockRejectedValueOnce(
    new RequestError(409, { code: 'already_decided', message: 'This has already been decided.' }),
  );
  const { navigationActions } = await openDecision('Split');
  await confirmSplit('20');
  await screen.findAllByText('This has already been decided.');
  expect(navigationActions).toEqual([{ type: 'GO_BACK' }]);
});
