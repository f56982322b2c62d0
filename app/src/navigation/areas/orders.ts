import type { Area } from '../types';

export type OrderParams = {
  Checkout: { orderId: string };
  Order: { orderId: string };
  Orders: undefined;
  Money: undefined;
  Cards: undefined;
  PayoutSetup: undefined;
};

export const orderArea: Area = { screens: {} };
