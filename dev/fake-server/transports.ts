import { AxiosError, type AxiosAdapter } from 'axios';
import type { DeviceStore } from '../stand-ins/deviceStore';
import type { FakeServer } from './fakeServer';

function parseUrl(
  url: string,
  server: FakeServer,
): { path: string; query: Record<string, string> } {
  const { pathname, searchParams } = new URL(url, server.url);
  return { path: pathname, query: Object.fromEntries(searchParams) };
}

/** Connects axios to `server` while the network switch in `store` is on. */
export function createAxiosAdapter(
  server: FakeServer,
  store: DeviceStore,
): AxiosAdapter {
  return async config => {
    if (!store.getState().switches.isOnline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const { path, query } = parseUrl(config.url ?? '', server);
    const { status, headers, data } = await server.handleRequest({
      method: config.method ?? 'get',
      path,
      query: { ...query, ...config.params },
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    });
    const response = {
      status,
      headers,
      data: JSON.stringify(data),
      statusText: '',
      config,
    };
    if (config.validateStatus?.(status) === false) {
      const message = `Request failed with status code ${status}`;
      throw new AxiosError(
        message,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        undefined,
        response,
      );
    }
    return response;
  };
}

/** Connects file downloads to `server` while the network switch in `store` is on. */
export function createFetch(
  server: FakeServer,
  store: DeviceStore,
): (url: string) => Promise<Response> {
  return async url => {
    if (!store.getState().switches.isOnline) {
      throw new TypeError('Network request failed');
    }
    const { status, data } = await server.handleRequest({
      method: 'get',
      ...parseUrl(url, server),
      body: undefined,
    });
    return new Response(data instanceof Blob ? data : JSON.stringify(data), {
      status,
    });
  };
}
