import { reviewEndpoints } from '@quadside/core/reviews';
import { createApi } from '../apiClient';

export const reviewsApi = createApi(reviewEndpoints);
