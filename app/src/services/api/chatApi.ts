import { chatEndpoints } from '@quadside/core/chat';
import { createApi } from '../apiClient';

export const chatApi = createApi(chatEndpoints);
