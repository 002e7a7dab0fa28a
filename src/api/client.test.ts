import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { type ApiClientOptions, createApiClient, REQUEST_TIMEOUT_MS } from './client';

function createAdapter(status: number, data?: unknown) {
  return jest.fn((config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const response = { status, statusText: '', headers: {}, config, data };
    return status < 400
      ? Promise.resolve(response)
      : Promise.reject(new AxiosError('Request failed', undefined, config, undefined, response));
  });
}

function createClient(options: Omit<ApiClientOptions, 'baseUrl'>) {
  return createApiClient({ baseUrl: 'https://api.test', ...options });
}

test('sends the session token and the language', async () => {
  const adapter = createAdapter(200, {});

  await createClient({ adapter, token: 'token', getLanguage: () => 'ja' }).get('/me');

  expect(adapter.mock.lastCall?.[0].headers).toMatchObject({
    Authorization: 'Bearer token',
    'Accept-Language': 'ja',
  });
});

test('encodes path parameters', async () => {
  const adapter = createAdapter(200, {});

  await createClient({ adapter }).get('/campaigns/{id}', { path: { id: '../me' } });

  expect(adapter.mock.lastCall?.[0].url).toBe('/campaigns/..%2Fme');
});

test('reports an error response as a refusal with its code, message and fields', async () => {
  const body = {
    code: 'validation_failed',
    message: 'Check the form.',
    fields: { title: 'Short' },
  };

  const request = createClient({ adapter: createAdapter(422, body) }).get('/me');

  await expect(request).rejects.toMatchObject({ kind: 'refusal', status: 422, ...body });
});

test('reports the error page of a proxy as unreachable', async () => {
  const request = createClient({ adapter: createAdapter(502, '<h1>Bad Gateway</h1>') }).get('/me');

  await expect(request).rejects.toMatchObject({ kind: 'unreachable' });
});

test('reports a network error as unreachable', async () => {
  const adapter = () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));

  await expect(createClient({ adapter }).get('/me')).rejects.toMatchObject({ kind: 'unreachable' });
});

test('reports a timeout even when the transport calls it a network error', async () => {
  jest.useFakeTimers();
  const adapter = ({ signal }: InternalAxiosRequestConfig) =>
    new Promise<AxiosResponse>((_, reject) => {
      signal?.addEventListener?.('abort', () =>
        reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
      );
    });
  const result = createClient({ adapter })
    .get('/me')
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ kind: 'timeout' });
});

describe('a 401 response', () => {
  const adapter = createAdapter(401, { code: 'unauthorized', message: 'Sign in again.' });

  test('calls onUnauthorized', async () => {
    const onUnauthorized = jest.fn();
    const client = createClient({ adapter, onUnauthorized, token: 'token' });

    await Promise.allSettled([client.get('/me')]);

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  test('does not call onUnauthorized while signed out', async () => {
    const onUnauthorized = jest.fn();

    await Promise.allSettled([createClient({ adapter, onUnauthorized }).get('/me')]);

    expect(onUnauthorized).not.toHaveBeenCalled();
  });
});
