import { campusEndpoints } from '@quadside/core/campuses';
import { createApi } from '../apiClient';

export const campusesApi = createApi(campusEndpoints);
