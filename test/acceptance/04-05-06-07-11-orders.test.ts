import { DAY_MS, HOUR_MS } from '@quadside/core/common';
import { reviewEndpoints } from '@quadside/core/reviews';
import { expect, it } from 'vitest';
import { confirmPickup, readListingStatus, readOrder } from '../support/orders';
import { setUpOrderTests } from '../support/orderTestServer';

const { payments, driver, advanceAndSweep, listEmails } = await setUpOrderTests();

it('Acceptance check 4: Rental total', async () => {
  const { order } = await driver.createHeldRental({
    listingOverrides: { unitPriceCents: 1000, depositCents: 5000 },
    startDate: '2027-03-05',
    endDate: '2027-03-07',
  });
  expect(order).toMatchObject({
    itemCents: 3000,
    depositCents: 5000,
    feeCents: 150,
    totalCents: 8150,
  });
});

it('Acceptance check 5: Overlapping dates', async () => {
  const { listing } = await driver.createPaidRental({
    startDate: '2027-03-05',
    endDate: '2027-03-07',
  });
  await expect(
    driver.createHeldRental({ listing, startDate: '2027-03-06', endDate: '2027-03-08' }),
  ).rejects.toMatchObject({ status: 409, code: 'dates_taken' });
});

it('Acceptance check 6: Pickup confirmation', async () => {
  const { order, buyer, seller } = await confirmPickup(await driver.createPaidSale());

  expect(order.status).toBe('completed');
  expect(await listEmails(buyer, `Final receipt ${order.number}`)).toHaveLength(1);
  expect(await listEmails(seller, `Final receipt ${order.number}`)).toHaveLength(1);
  expect(
    await buyer.call(reviewEndpoints.getOrderReviews, { params: { id: order.id } }),
  ).toMatchObject({ canReview: true });
});

it('Acceptance check 7: Automatic deposit return', async () => {
  const trade = await driver.createReturnedRental();
  await advanceAndSweep(48 * HOUR_MS);

  expect((await readOrder(trade)).status).toBe('completed');
  expect(payments.getOrderRecord(trade.order.id).refundedCents).toBe(5000);
});

it('Acceptance check 11: Stale order', async () => {
  const trade = await driver.createPaidSale();
  await advanceAndSweep(7 * DAY_MS);

  expect((await readOrder(trade)).status).toBe('cancelled');
  expect(payments.getOrderRecord(trade.order.id).refundedCents).toBe(4200);
  expect(await readListingStatus(trade)).toBe('active');
});
