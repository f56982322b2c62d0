import { paymentEndpoints } from '@quadside/core/payments';
import { createApi } from '../apiClient';

export const paymentsApi = createApi(paymentEndpoints);
