import { legalEndpoints } from '@quadside/core/legal';
import { createApi } from '../apiClient';

export const legalApi = createApi(legalEndpoints);
