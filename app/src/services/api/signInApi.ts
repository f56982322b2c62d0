import { signInEndpoints } from '@quadside/core/signIn';
import { createApi } from '../apiClient';

export const signInApi = createApi(signInEndpoints);
