import type { ConditionStage } from '@quadside/core/orders';
import { OrderSubscriber } from '../../components/orders/OrderSubscriber';
import { AnswerDisputeScreen } from '../../screens/orders/AnswerDisputeScreen';
import { CheckoutScreen } from '../../screens/orders/CheckoutScreen';
import { ConditionPhotosScreen } from '../../screens/orders/ConditionPhotosScreen';
import { OpenDisputeScreen } from '../../screens/orders/OpenDisputeScreen';
import { OrderScreen } from '../../screens/orders/OrderScreen';
import { OrdersScreen } from '../../screens/orders/OrdersScreen';
import { ReceiptScreen } from '../../screens/orders/ReceiptScreen';
import { ReportDamageScreen } from '../../screens/orders/ReportDamageScreen';
import { CardsScreen } from '../../screens/payments/CardsScreen';
import { MoneyScreen } from '../../screens/payments/MoneyScreen';
import { PayoutSetupScreen } from '../../screens/payments/PayoutSetupScreen';
import type { Area } from '../types';

export type OrderParams = {
  Checkout: { orderId: string };
  Order: { orderId: string };
  Orders: undefined;
  Receipt: { orderId: string; receiptId: string };
  OpenDispute: { orderId: string };
  AnswerDispute: { orderId: string };
  ReportDamage: { orderId: string; depositCents: number };
  ConditionPhotos: { orderId: string; stage: ConditionStage };
  Money: undefined;
  Cards: undefined;
  PayoutSetup: undefined;
};

export const orderArea: Area = {
  screens: {
    Checkout: CheckoutScreen,
    Order: OrderScreen,
    Orders: OrdersScreen,
    Receipt: ReceiptScreen,
    OpenDispute: OpenDisputeScreen,
    AnswerDispute: AnswerDisputeScreen,
    ReportDamage: ReportDamageScreen,
    ConditionPhotos: ConditionPhotosScreen,
    Money: MoneyScreen,
    Cards: CardsScreen,
    PayoutSetup: PayoutSetupScreen,
  },
  Subscriber: OrderSubscriber,
};
