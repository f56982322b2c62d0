import { safetyEndpoints } from '@quadside/core/moderation';
import { createApi } from '../apiClient';

export const safetyApi = createApi(safetyEndpoints);
