import { notificationEndpoints } from '@quadside/core/notifications';
import { createApi } from '../apiClient';

export const notificationsApi = createApi(notificationEndpoints);
