import { randomUUID } from 'node:crypto';
import type { Payments, SavedCard } from '@quadside/server/payments/payments';
import { describe, expect, it } from 'vitest';

/** A `Payments` implementation, with the steps that a member would take on the processor's pages. */
interface PaymentsFixture {
  payments: Payments;
  addCard(userId: string, behavior: 'succeeds' | 'declines'): Promise<SavedCard>;
  enablePayouts(sellerId: string): Promise<unknown>;
}

const CENTS = 8150;
const CURRENCY = 'CAD';
const RETURN_URL = 'quadside://payments';

/** Registers the tests of what the server requires from every `Payments` implementation. */
export function describePaymentsContract(name: string, getFixture: () => PaymentsFixture) {
  /** Creates an intent for a new order and buyer, and returns the calls that apply to it. */
  async function createOrder() {
    const { payments, addCard } = getFixture();
    const [orderId, buyerId, intentKey] = [randomUUID(), randomUUID(), randomUUID()];
    const details = { buyerId, cents: CENTS, currency: CURRENCY, idempotencyKey: intentKey };
    const createIntent = () => payments.createIntent(orderId, details);
    const card = await addCard(buyerId, 'succeeds');
    const intentId = (await createIntent()).id;
    return {
      orderId,
      buyerId,
      card,
      intentId,
      createIntent,
      getIntent: () => payments.getIntent(intentId),
      cancelIntent: () => payments.cancelIntent(intentId),
      confirm: (cardId = card.id, idempotencyKey = randomUUID()) =>
        payments.confirm(intentId, { cardId, idempotencyKey }),
      refund: (cents: number, idempotencyKey = randomUUID()) =>
        payments.refund(orderId, cents, { intentId, currency: CURRENCY, idempotencyKey }),
    };
  }

  async function createPaidOrder() {
    const order = await createOrder();
    await order.confirm();
    await expect.poll(order.getIntent).toMatchObject({ status: 'succeeded' });
    return order;
  }

  async function createDeclinedOrder() {
    const order = await createOrder();
    const card = await getFixture().addCard(order.buyerId, 'declines');
    await order.confirm(card.id);
    await expect.poll(order.getIntent).toMatchObject({ status: 'open' });
    return order;
  }

  async function createPayout() {
    const { payments, enablePayouts } = getFixture();
    const { orderId } = await createPaidOrder();
    const [sellerId, idempotencyKey] = [randomUUID(), randomUUID()];
    await enablePayouts(sellerId);
    const sendPayout = () =>
      payments.payout(sellerId, { orderId, cents: 3000, currency: CURRENCY, idempotencyKey });
    return { transfer: await sendPayout(), sendPayout, idempotencyKey };
  }

  describe(`${name}: charges`, () => {
    it('creates an open intent for the amount', async () => {
      const order = await createOrder();
      expect(await order.getIntent()).toMatchObject({ status: 'open', cents: CENTS, card: null });
    });

    it('returns the same intent for a repeated key', async () => {
      const order = await createOrder();
      expect(await order.createIntent()).toMatchObject({ id: order.intentId });
    });

    it('reports the card that was charged', async () => {
      const order = await createPaidOrder();
      expect(await order.getIntent()).toMatchObject({ card: order.card, declineMessage: null });
    });

    it('reports a decline as a message on the open intent', async () => {
      const order = await createDeclinedOrder();
      expect((await order.getIntent()).declineMessage).toMatch(/\w/);
    });

    it('charges another card after a decline', async () => {
      const order = await createDeclinedOrder();
      await order.confirm();
      await expect
        .poll(order.getIntent)
        .toMatchObject({ status: 'succeeded', declineMessage: null });
    });

    it('returns a paid intent unchanged when it is confirmed again', async () => {
      const order = await createPaidOrder();
      const paidIntent = await order.getIntent();
      expect(await order.confirm()).toEqual(paidIntent);
    });

    it('never charges a cancelled intent', async () => {
      const order = await createOrder();
      await order.cancelIntent();
      expect(await order.confirm()).toMatchObject({ status: 'cancelled' });
    });

    it('does not cancel a paid intent', async () => {
      const order = await createPaidOrder();
      expect(await order.cancelIntent()).toMatchObject({ status: 'succeeded' });
    });
  });

  describe(`${name}: refunds and payouts`, () => {
    it('refunds a charge in parts', async () => {
      const order = await createPaidOrder();
      const transfers = [await order.refund(5000), await order.refund(CENTS - 5000)];
      expect(transfers).toMatchObject([{ cents: 5000 }, { cents: CENTS - 5000 }]);
    });

    it('refunds once for a repeated key', async () => {
      const [order, idempotencyKey] = [await createPaidOrder(), randomUUID()];
      const transfer = await order.refund(5000, idempotencyKey);
      expect(await order.refund(5000, idempotencyKey)).toEqual(transfer);
    });

    it('rejects a refund of more than remains', async () => {
      const order = await createPaidOrder();
      await order.refund(CENTS);
      await expect(order.refund(1)).rejects.toThrow();
    });

    it('rejects a refund of an unpaid intent', async () => {
      const order = await createOrder();
      await expect(order.refund(1)).rejects.toThrow();
    });

    it('finds a refund by its key', async () => {
      const [order, idempotencyKey] = [await createPaidOrder(), randomUUID()];
      const transfer = await order.refund(5000, idempotencyKey);
      expect(await getFixture().payments.findTransfer(idempotencyKey)).toEqual(transfer);
    });

    it('pays out once for a repeated key', async () => {
      const { transfer, sendPayout } = await createPayout();
      expect(await sendPayout()).toEqual({ id: transfer.id, cents: 3000 });
    });

    it('finds a payout by its key', async () => {
      const { transfer, idempotencyKey } = await createPayout();
      expect(await getFixture().payments.findTransfer(idempotencyKey)).toEqual(transfer);
    });

    it('finds no transfer for an unused key', async () => {
      expect(await getFixture().payments.findTransfer(randomUUID())).toBeNull();
    });
  });

  describe(`${name}: cards and payout accounts`, () => {
    it('lists only the token, brand and last four digits of a card', async () => {
      const { buyerId, card } = await createOrder();
      expect(await getFixture().payments.listCards(buyerId)).toEqual([
        { id: card.id, brand: expect.any(String), last4: expect.stringMatching(/^\d{4}$/) },
      ]);
    });

    it('removes a card', async () => {
      const { payments } = getFixture();
      const { buyerId, card } = await createOrder();
      await payments.removeCard(buyerId, card.id);
      expect(await payments.listCards(buyerId)).toEqual([]);
    });

    it("does not remove another user's card", async () => {
      const { payments } = getFixture();
      const { buyerId, card } = await createOrder();
      await payments.removeCard(randomUUID(), card.id);
      expect(await payments.listCards(buyerId)).toEqual([card]);
    });

    it("declines another user's card", async () => {
      const [order, otherOrder] = [await createOrder(), await createOrder()];
      expect(await order.confirm(otherOrder.card.id)).toMatchObject({
        status: 'open',
        declineMessage: expect.any(String),
      });
    });

    it('has no payout account for a new seller', async () => {
      expect(await getFixture().payments.findPayoutAccount(randomUUID())).toBeNull();
    });

    it('enables payouts after onboarding', async () => {
      const { payments, enablePayouts } = getFixture();
      const sellerId = randomUUID();
      await enablePayouts(sellerId);
      expect(await payments.findPayoutAccount(sellerId)).toMatchObject({ payoutsEnabled: true });
    });

    it.each(['createCardSetupLink', 'createPayoutSetupLink'] as const)(
      'returns a web address from %s',
      async (method) => {
        expect(await getFixture().payments[method](randomUUID(), RETURN_URL)).toMatch(/^https?:/);
      },
    );
  });
}
