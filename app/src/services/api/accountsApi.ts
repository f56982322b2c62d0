import { accountEndpoints } from '@quadside/core/accounts';
import { createApi } from '../apiClient';

export const accountsApi = createApi(accountEndpoints);
