// Imports nothing from React Native, so that Node scripts and tests can use it.
import { create, isAxiosError, type AxiosError, type AxiosRequestConfig } from 'axios';

import { ApiError } from './ApiError';
import type { HttpMethod, RequestFunction } from './operations';
import type { ErrorResponse } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiClientOptions {
  baseUrl: string;
  /** The transport; axios chooses the platform's own by default. */
  adapter?: AxiosRequestConfig['adapter'];
  /** The session token; a client without one is signed out. */
  token?: string;
  getLanguage?: () => string;
  /** Called when the server answers 401 to `token`. */
  onUnauthorized?: () => void;
}

export type ApiClient = { [Method in HttpMethod]: RequestFunction<Method> };

interface UntypedOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

function expandPath(template: string, parameters: Record<string, string> = {}): string {
  return Object.entries(parameters).reduce(
    (path, [name, value]) => path.replace(`{${name}}`, encodeURIComponent(value)),
    template,
  );
}

function toApiError(error: AxiosError<Partial<ErrorResponse> | null>): ApiError {
  const { response } = error;
  // A proxy or a captive portal can answer with a body that is not the API's error format.
  if (response?.data?.code && response.data.message) {
    const { code, message, fields } = response.data;
    return new ApiError('refusal', message, { status: response.status, code, fields });
  }
  // The timeout is the only cause of a cancellation.
  return error.code === 'ERR_CANCELED'
    ? new ApiError('timeout', `no response within ${REQUEST_TIMEOUT_MS} ms`)
    : new ApiError('unreachable', error.message);
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, adapter, token, getLanguage, onUnauthorized } = options;
  const http = create({ baseURL: baseUrl, adapter });

  async function sendRequest(
    method: HttpMethod,
    template: string,
    { path, query, body }: UntypedOptions = {},
  ): Promise<unknown> {
    // Not axios's `timeout`: React Native on Android reports its expiry as a network error.
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await http.request<unknown>({
        method,
        url: expandPath(template, path),
        params: query,
        data: body,
        signal: controller.signal,
        headers: {
          Authorization: token ? `Bearer ${token}` : undefined,
          'Accept-Language': getLanguage?.(),
        },
      });
      return response.status === 204 ? undefined : response.data;
    } catch (error) {
      if (!isAxiosError(error)) {
        throw error;
      }
      if (error.response?.status === 401 && token) {
        onUnauthorized?.();
      }
      throw toApiError(error);
    } finally {
      clearTimeout(timeout);
    }
  }

  function bindMethod<Method extends HttpMethod>(method: Method): RequestFunction<Method> {
    return sendRequest.bind(undefined, method) as RequestFunction<Method>;
  }

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  };
}
