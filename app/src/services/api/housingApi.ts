import { geocodingEndpoints } from '@quadside/core/geocoding';
import { housingEndpoints } from '@quadside/core/housing';
import { createApi } from '../apiClient';

export const housingApi = createApi({ ...housingEndpoints, ...geocodingEndpoints });
