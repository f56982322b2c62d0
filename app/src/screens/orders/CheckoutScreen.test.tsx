import { computeOrderAmounts } from '@quadside/core/orders';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { buildAccount } from '../../../../test/app/builders';
import { pressButton } from '../../../../test/app/interactions';
import {
  buildOrder,
  buildUnpaidOrder,
  getTimestampIn,
  ORDER_ID,
  RENTAL_FIELDS,
} from '../../../../test/app/orderBuilders';
import { renderScreen } from '../../../../test/app/renderScreen';
import { ordersApi } from '../../services/api/ordersApi';
import { paymentsApi } from '../../services/api/paymentsApi';
import { createConnectionError, RequestError } from '../../services/requestError';
import { CheckoutScreen } from './CheckoutScreen';

jest.mock('expo-linking', () => ({ createURL: (path) => `quadside://${path}` }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const VISA = { id: 'card-1', brand: 'Visa', last4: '4242' };
const MASTERCARD = { id: 'card-2', brand: 'Mastercard', last4: '4444' };
const OPEN_ORDER_ACTION = { type: 'REPLACE', name: 'Order', params: { orderId: ORDER_ID } };

const getOrder = jest.spyOn(ordersApi, 'getOrder');
const payOrder = jest.spyOn(ordersApi, 'payOrder');
const listCards = jest.spyOn(paymentsApi, 'listCards');

async function markOrderPaid() {
  getOrder.mockResolvedValue(buildOrder());
  return buildOrder();
}

function renderCheckout(orderOverrides = {}, account = buildAccount()) {
  getOrder.mockResolvedValue(buildUnpaidOrder(orderOverrides));
  return renderScreen(CheckoutScreen, { params: { orderId: ORDER_ID }, account });
}

function waitForCharge(cardId) {
  return waitFor(() =>
    expect(payOrder).toHaveBeenCalledWith({ params: { id: ORDER_ID }, body: { cardId } }),
  );
}

beforeEach(() => {
  listCards.mockResolvedValue([VISA, MASTERCARD]);
  payOrder.mockReset().mockImplementation(markOrderPaid);
});

it('Acceptance check 4: Rental total', async () => {
  await renderCheckout(RENTAL_FIELDS);
  expect(await screen.findByRole('button', { name: 'Pay $81.50' })).toBeOnTheScreen();
  for (const text of ['3 days × $10.00', '$30.00', '$50.00', '$1.50', '$81.50'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

it('opens the order after paying', async () => {
  const { navigationActions } = await renderCheckout();
  await pressButton('Pay $42.00');
  await waitFor(() => expect(navigationActions).toMatchObject([OPEN_ORDER_ACTION]));
});

it('charges the chosen card', async () => {
  await renderCheckout();
  await pressButton(/Visa ending 4242/);
  fireEvent.press(screen.getByText('Mastercard ending 4444'));
  await pressButton('Pay $42.00');
  await waitForCharge(MASTERCARD.id);
});

it('shows an error toast inside the open card sheet, which covers the screen', async () => {
  jest.spyOn(paymentsApi, 'removeCard').mockRejectedValue(createConnectionError());
  await renderCheckout();
  await pressButton(/Visa ending 4242/);
  await pressButton('Remove Visa ending 4242');
  await pressButton('Remove card');
  const sheet = screen.getByLabelText('Pay with');
  expect(await within(sheet).findByText(/couldn't reach Quadside/)).toBeOnTheScreen();
});

it('charges a card that was added during checkout', async () => {
  listCards.mockResolvedValue([]);
  jest
    .spyOn(paymentsApi, 'createCardSetupLink')
    .mockResolvedValue({ url: 'https://processor.test' });
  openAuthSessionAsync.mockImplementation(async () => void listCards.mockResolvedValue([VISA]));
  await renderCheckout();
  await pressButton('Add a card to pay');
  await pressButton('Pay $42.00');
  await waitForCharge(VISA.id);
});

it("shows the processor's message after a decline, and allows a retry", async () => {
  payOrder.mockRejectedValueOnce(
    new RequestError(402, { code: 'card_declined', message: 'Insufficient funds.' }),
  );
  await renderCheckout();
  await pressButton('Pay $42.00');
  expect(await screen.findByText('Insufficient funds.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay $42.00' })).toBeEnabled();
});

it('shows a decline that ends a slow payment', async () => {
  const declinedOrder = buildUnpaidOrder({ declineMessage: 'Your bank said no.' });
  jest.spyOn(ordersApi, 'checkPayment').mockImplementation(async () => {
    getOrder.mockResolvedValue(declinedOrder);
    return declinedOrder;
  });
  await renderCheckout({ isPaymentProcessing: true });
  expect(await screen.findByText('Your bank said no.')).toBeOnTheScreen();
});

it('opens the order when a slow payment succeeds without a socket event', async () => {
  jest.spyOn(ordersApi, 'checkPayment').mockImplementation(markOrderPaid);
  const { navigationActions } = await renderCheckout({ isPaymentProcessing: true });
  await waitFor(() => expect(navigationActions).toMatchObject([OPEN_ORDER_ACTION]));
});

it('disables paying while offline', async () => {
  await renderCheckout();
  await screen.findByText('Visa ending 4242');
  act(() => onlineManager.setOnline(false));
  expect(screen.getByRole('button', { name: 'Pay $42.00' })).toBeDisabled();
});

it('says that payments are off when the server has no processor', async () => {
  await renderCheckout({}, buildAccount({ paymentsAvailable: false }));
  expect(await screen.findByText('Payments are turned off')).toBeOnTheScreen();
});

it('reserves a free item without a card while payments are off', async () => {
  await renderCheckout(
    computeOrderAmounts({ unitPriceCents: 0 }),
    buildAccount({ paymentsAvailable: false }),
  );
  await pressButton('Reserve for free');
  await waitForCharge(undefined);
});

it('holds the same dates again after the hold has ended', async () => {
  const createOrder = jest.spyOn(ordersApi, 'createOrder').mockResolvedValue(buildUnpaidOrder());
  await renderCheckout({ ...RENTAL_FIELDS, deadlineAt: getTimestampIn(-1000) });
  await pressButton('Start again');
  const body = { listingId: 'listing-1', startDate: '2027-03-12', endDate: '2027-03-14' };
  await waitFor(() => expect(createOrder).toHaveBeenCalledWith({ body }));
});
