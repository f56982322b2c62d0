import type { Area } from '../types';

export type RequestParams = {
  RequestDetail: { requestId: string };
  RequestForm: { requestId?: string };
};

export const requestArea: Area = { screens: {} };
