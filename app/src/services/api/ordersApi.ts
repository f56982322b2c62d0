import { orderEndpoints } from '@quadside/core/orders';
import { createApi } from '../apiClient';

export const ordersApi = createApi(orderEndpoints);
