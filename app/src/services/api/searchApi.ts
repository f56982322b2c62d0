import { searchEndpoints } from '@quadside/core/search';
import { createApi } from '../apiClient';

export const searchApi = createApi(searchEndpoints);
