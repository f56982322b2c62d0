import { requestEndpoints } from '@quadside/core/requests';
import { createApi } from '../apiClient';

export const requestsApi = createApi(requestEndpoints);
