import {
  buildEndpointPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@quadside/core/common';
import { mediaEndpoints } from '@quadside/core/media';
import sharp from 'sharp';
import { io } from 'socket.io-client';

export function createJpeg(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
}

/** An HTTP and socket client for the user of `token`, or for a visitor. */
export function createApiClient(apiUrl: string, token?: string) {
  /** Returns the raw `Response`, whatever its status. */
  function send(endpoint: Endpoint, { params = {}, query = {}, body = undefined } = {}) {
    const url = new URL(apiUrl + buildEndpointPath(endpoint, params));
    for (const [name, value] of Object.entries(query)) {
      for (const item of [value ?? []].flat()) url.searchParams.append(name, String(item));
    }
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(url, {
      method: endpoint.method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  /** Returns the response body. Rejects with `{ status, code, message, fields }` on a refusal. */
  async function call<E extends Endpoint>(
    endpoint: E,
    input?: Partial<EndpointInput<E>>,
  ): Promise<EndpointResponse<E>> {
    const response = await send(endpoint, input);
    const body = response.status === 204 ? undefined : await response.json();
    if (!response.ok) throw Object.assign(new Error(), body, { status: response.status });
    return body;
  }

  async function uploadPhoto(visibility = 'public', content?: Buffer) {
    const body = new FormData();
    body.append(
      'file',
      new Blob([content ?? (await createJpeg())], { type: 'image/jpeg' }),
      'a.jpg',
    );
    return call(mediaEndpoints.uploadPhoto, { query: { visibility }, body });
  }

  /** Connects a socket. `listEvents(name)` returns the payloads that it has received. */
  async function connectSocket() {
    const socket = io(apiUrl, {
      transports: ['websocket'],
      auth: { token },
      reconnection: false,
      forceNew: true,
    });
    const events = [];
    socket.onAny((name, payload) => events.push({ name, payload }));
    await new Promise<void>((resolve, reject) =>
      socket.once('connect', resolve).once('connect_error', reject),
    );
    const listEvents = (name: string) =>
      events.filter((event) => event.name === name).map((event) => event.payload);
    return { socket, events, listEvents };
  }

  return { token, send, call, uploadPhoto, connectSocket };
}
