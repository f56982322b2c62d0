import type { ItemRequest } from '@quadside/core/requests';
import { RequestDetailScreen } from '../../screens/requests/RequestDetailScreen';
import { RequestFormScreen } from '../../screens/requests/RequestFormScreen';
import { RequestsScreen } from '../../screens/requests/RequestsScreen';
import type { Area } from '../types';

export type RequestParams = {
  /** `request` lets the screen render before the request has loaded. */
  RequestDetail: { requestId: string; request?: ItemRequest };
  /** Edits `request`, or posts a new one without it. */
  RequestForm: { request?: ItemRequest };
};

export const requestArea: Area = {
  tabs: { Requests: RequestsScreen },
  screens: { RequestDetail: RequestDetailScreen, RequestForm: RequestFormScreen },
};
