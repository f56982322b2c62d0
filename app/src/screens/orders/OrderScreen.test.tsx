import { HOUR_MS } from '@quadside/core/common';
import { computeRefundedFunds } from '@quadside/core/orders';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { buildAccount } from '../../../../test/app/builders';
import { pressButton } from '../../../../test/app/interactions';
import {
  buildOrder,
  getTimestampIn,
  ORDER_ID,
  RENTAL_FIELDS,
} from '../../../../test/app/orderBuilders';
import { renderScreen } from '../../../../test/app/renderScreen';
import { OrderSubscriber } from '../../components/orders/OrderSubscriber';
import { chatApi } from '../../services/api/chatApi';
import { ordersApi } from '../../services/api/ordersApi';
import { reviewsApi } from '../../services/api/reviewsApi';
import { RequestError } from '../../services/requestError';
import { OrderScreen } from './OrderScreen';
import { ReceiptScreen } from './ReceiptScreen';
import { ReportDamageScreen } from './ReportDamageScreen';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const PARAMS = { id: ORDER_ID };
const PICKED_UP_SALE = { status: 'completed', pickedUpAt: getTimestampIn(0) };

const getOrder = jest.spyOn(ordersApi, 'getOrder');
const confirmPickup = jest.spyOn(ordersApi, 'confirmPickup');
jest.spyOn(chatApi, 'getOrderMeetupPlan').mockResolvedValue({ meetupPlan: null });
jest.spyOn(reviewsApi, 'getOrderReviews').mockResolvedValue({ closesAt: null });

function LiveOrderScreen(props) {
  return (
    <>
      <OrderScreen {...props} />
      <OrderSubscriber />
    </>
  );
}

function renderOrder(orderOverrides = {}, account = buildAccount()) {
  getOrder.mockResolvedValue(buildOrder(orderOverrides));
  return renderScreen(LiveOrderScreen, { params: { orderId: ORDER_ID }, account });
}

async function submitCode(code) {
  await pressButton('Confirm pickup');
  fireEvent.changeText(screen.getByLabelText('Pickup code'), code);
  await pressButton('I have the item');
}

describe('pickup', () => {
  it('accepts the code as it is displayed, with a space', async () => {
    confirmPickup.mockResolvedValue(buildOrder(PICKED_UP_SALE));
    await renderOrder({ actions: ['confirm_pickup'] });
    await submitCode('482 913');
    await waitFor(() =>
      expect(confirmPickup).toHaveBeenCalledWith({ params: PARAMS, body: { code: '482913' } }),
    );
  });

  it('does not send an incomplete code', async () => {
    await renderOrder({ actions: ['confirm_pickup'] });
    await submitCode('482');
    expect(await screen.findByText('Enter the 6 digits of the code.')).toBeOnTheScreen();
    expect(confirmPickup).not.toHaveBeenCalled();
  });

  it('shows the refusal of a wrong code', async () => {
    confirmPickup.mockRejectedValue(
      new RequestError(400, { code: 'invalid_input', message: '4 tries left.' }),
    );
    await renderOrder({ actions: ['confirm_pickup'] });
    await submitCode('000000');
    expect(await screen.findByText('4 tries left.')).toBeOnTheScreen();
  });

  it('is disabled while offline', async () => {
    await renderOrder({ actions: ['confirm_pickup'] });
    const button = await screen.findByLabelText('Confirm pickup');
    act(() => onlineManager.setOnline(false));
    expect(button).toBeDisabled();
  });

  it("vibrates the seller's phone when the buyer confirms", async () => {
    const { emitServerEvent } = await renderOrder({ role: 'seller', pickupCode: '482913' });
    await screen.findByText('482 913');
    getOrder.mockResolvedValue(buildOrder({ ...PICKED_UP_SALE, role: 'seller' }));
    await emitServerEvent('order.update', { orderId: ORDER_ID });
    await waitFor(() => expect(notificationAsync.mock.calls).toEqual([['success']]));
  });

  it('says "Picked up" to the seller when a dispute was withdrawn before pickup', async () => {
    await renderOrder({
      ...PICKED_UP_SALE,
      role: 'seller',
      disputes: [
        {
          id: 'dispute-1',
          reason: 'no_show',
          outcome: 'withdrawn',
          claimCents: null,
          statements: [],
        },
      ],
      timeline: [{ action: 'complete_sale', actor: 'system', createdAt: getTimestampIn(0) }],
    });
    expect(await screen.findByText('Picked up')).toBeOnTheScreen();
  });

  it('generates six new digits on the phone for a locked code', async () => {
    const renewCode = jest.spyOn(ordersApi, 'renewCode').mockResolvedValue(buildOrder());
    await renderOrder({
      role: 'seller',
      pickupCode: '482913',
      pickupAttemptsLeft: 0,
      actions: ['renew_code'],
    });
    await pressButton('New code');
    const body = { code: expect.stringMatching(/^\d{6}$/) };
    await waitFor(() => expect(renewCode).toHaveBeenCalledWith({ params: PARAMS, body }));
  });
});

it('keeps the order when cancelling is not confirmed', async () => {
  const cancelOrder = jest.spyOn(ordersApi, 'cancelOrder');
  await renderOrder({ actions: ['cancel'] });
  await pressButton('Cancel order');
  await pressButton('Keep order');
  await waitFor(() => expect(screen.queryByText('Cancel this order?')).toBeNull());
  expect(cancelOrder).not.toHaveBeenCalled();
});

it('does not invite a pickup while the previous renter is late', async () => {
  await renderOrder({ ...RENTAL_FIELDS, isItemOverdueElsewhere: true });
  expect(
    await screen.findByRole('heading', { name: 'The previous renter is late' }),
  ).toBeOnTheScreen();
});

it('shows a refund that the processor has not confirmed as pending', async () => {
  await renderOrder({
    status: 'cancelled',
    funds: computeRefundedFunds(buildOrder()),
    transfers: [{ kind: 'refund', cents: 4200, isPending: true }],
  });
  expect(await screen.findByText('$42.00 refund pending')).toBeOnTheScreen();
  expect(screen.queryByText(/was refunded/)).toBeNull();
});

it('counts down to the refund of a deposit', async () => {
  await renderOrder({
    ...RENTAL_FIELDS,
    status: 'returned',
    deadlineAt: getTimestampIn(47.9 * HOUR_MS),
  });
  expect(await screen.findByText(/^47 h \d+ min until your refund$/)).toBeOnTheScreen();
});

it('shows a deadline at midnight as 11:59 pm of the day before', async () => {
  await renderOrder({ deadlineAt: '2027-03-15T04:00:00.000Z' });
  expect(
    await screen.findByText('Refunded if not picked up by Sun 14 March, 11:59 pm'),
  ).toBeOnTheScreen();
});

it('hides Message from a suspended user', async () => {
  await renderOrder({}, buildAccount({ suspended: true }));
  await screen.findByText('Order Q-100042');
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it('refuses a damage claim above the deposit at its field', async () => {
  await renderScreen(ReportDamageScreen, { params: { orderId: ORDER_ID, depositCents: 5000 } });
  fireEvent.changeText(screen.getByLabelText('Amount to claim'), '50,01');
  await pressButton('Send claim');
  expect(await screen.findByText("A claim can't be more than the deposit.")).toBeOnTheScreen();
});

it("shares a receipt's printable document as a PDF", async () => {
  const receipt = {
    kind: 'paid',
    heading: 'Paid',
    paragraphs: [],
    tables: [],
    html: '<p>Q-100042</p>',
  };
  jest.spyOn(ordersApi, 'getReceipt').mockResolvedValue(receipt);
  const { services } = await renderScreen(ReceiptScreen, {
    params: { orderId: ORDER_ID, receiptId: 'receipt-1' },
  });
  await pressButton('Share as PDF');
  await waitFor(() => expect(services.sharePdf).toHaveBeenCalledWith(receipt.html));
});
