import {
  apiErrorSchema,
  buildEndpointPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  SERVER_TIME_HEADER,
} from '@quadside/core/common';
import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import { createConnectionError, RequestError } from './requestError';
import { recordServerTime } from './serverClock';

const REQUEST_TIMEOUT_MS = 20_000;

// `indexes: null` serializes an array parameter as `a=1&a=2`.
const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
});

type RequestOptions = Pick<AxiosRequestConfig, 'signal' | 'timeout'>;

type ApiFunction<E extends Endpoint> = keyof EndpointInput<E> extends never
  ? () => Promise<EndpointResponse<E>>
  : (input: EndpointInput<E> & RequestOptions) => Promise<EndpointResponse<E>>;

type Api<Endpoints extends Record<string, Endpoint>> = {
  [Name in keyof Endpoints]: ApiFunction<Endpoints[Name]>;
};

interface UntypedInput extends RequestOptions {
  params?: Record<string, unknown>;
  query?: unknown;
  body?: unknown;
}

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

export function setApiToken(token: string | null): void {
  httpClient.defaults.headers.common.Authorization = token && `Bearer ${token}`;
}

/** Sends one request and returns the response body. Rejects with a `RequestError`. */
export async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  try {
    const response = await httpClient.request<Body>(config);
    recordServerTime(Number(response.headers[SERVER_TIME_HEADER]));
    return response.data;
  } catch (error) {
    const response = isAxiosError(error) ? error.response : undefined;
    const body = apiErrorSchema.safeParse(response?.data);
    throw body.success ? new RequestError(response?.status, body.data) : createConnectionError();
  }
}

function callEndpoint(
  endpoint: Endpoint,
  { params, query, body, signal, timeout }: UntypedInput = {},
) {
  const url = buildEndpointPath(endpoint, params);
  return sendRequest({ method: endpoint.method, url, params: query, data: body, signal, timeout });
}

/** Returns one typed function for each of `endpoints`. */
export function createApi<Endpoints extends Record<string, Endpoint>>(
  endpoints: Endpoints,
): Api<Endpoints> {
  const entries = Object.entries(endpoints).map(([name, endpoint]) => [
    name,
    (input?: UntypedInput) => callEndpoint(endpoint, input),
  ]);
  return Object.fromEntries(entries) as Api<Endpoints>;
}
