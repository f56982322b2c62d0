import { moderationEndpoints } from '@quadside/core/moderation';
import { createApi } from '../apiClient';

export const moderationApi = createApi(moderationEndpoints);
