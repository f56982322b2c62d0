import { listingEndpoints } from '@quadside/core/listings';
import { createApi } from '../apiClient';

export const listingsApi = createApi(listingEndpoints);
